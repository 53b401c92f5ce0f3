import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { NoteScreen } from "@/features/notes";

export default function NoteRoute(): ReactNode {
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  return <NoteScreen noteId={noteId} />;
}
