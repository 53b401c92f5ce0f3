import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ArticleScreen } from "@/features/explore";

export default function ArticleRoute(): ReactNode {
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  return <ArticleScreen articleId={articleId} />;
}
