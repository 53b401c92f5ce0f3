import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../buttons/Button";
import { Banner } from "../display/Banner";
import { NotFoundScreen } from "../screens/NotFoundScreen";
import { Screen } from "../screens/Screen";
import { DelayedSkeleton } from "./DelayedSkeleton";
import { EmptyState, ErrorState } from "./EmptyState";
import { SkeletonRows } from "./Skeleton";

/** The part of a content hook's result that selects a state. */
interface ContentState<Data> {
  data: Data | undefined;
  status: "loading" | "ready" | "saved" | "offline" | "error" | "notFound";
  refetch(): unknown;
}

/** Renders only while `query` has data from the phone because the server is unreachable. */
export function SavedResultsBanner({
  query,
  className,
}: {
  query: Pick<ContentState<unknown>, "status" | "data">;
  className?: string;
}): ReactNode {
  if (query.status !== "saved") return null;
  const isEmpty = Array.isArray(query.data) && query.data.length === 0;
  return (
    <View className={className}>
      <Banner
        testID="saved-results-banner"
        icon="cloud-offline"
        message={t(isEmpty ? "handbook.offline.noSavedResults" : "handbook.offline.savedResults")}
      />
    </View>
  );
}

const OFFLINE_TEST_IDS = { search: "connect-to-search", page: "not-saved", guide: "guide-not-saved" };

/** The state of content that needs a connection because it is not on the phone. */
export function OfflineState({
  subject,
  onRetry,
}: {
  subject: keyof typeof OFFLINE_TEST_IDS;
  onRetry(): unknown;
}): ReactNode {
  return (
    <EmptyState
      testID={OFFLINE_TEST_IDS[subject]}
      illustration="offline"
      title={t(`handbook.offline.${subject}.title`)}
      message={t(`handbook.offline.${subject}.message`)}
    >
      <Button testID="retry" title={t("common.retry")} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

interface ContentViewProps<Data> {
  query: ContentState<Data>;
  skeleton?: ReactNode;
  /** Replaces the default offline state. */
  offline?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loading, offline and error states of `query`, and `children` once it has data. */
export function ContentView<Data>({
  query,
  skeleton = <SkeletonRows />,
  offline = <OfflineState subject="search" onRetry={query.refetch} />,
  children,
}: ContentViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.status === "loading") return <DelayedSkeleton>{skeleton}</DelayedSkeleton>;
  if (query.status === "offline") return offline;
  return <ErrorState message={t("common.errors.server")} onRetry={query.refetch} />;
}

/** `ContentView` for children that are a whole screen. */
export function ContentScreen<Data>({
  query,
  title = "",
  offline = <OfflineState subject="page" onRetry={query.refetch} />,
  ...props
}: ContentViewProps<Data> & { title?: string }): ReactNode {
  if (query.data !== undefined) return props.children(query.data);
  if (query.status === "notFound") return <NotFoundScreen />;
  return (
    <Screen testID="loading-screen" title={title}>
      <ContentView query={query} offline={offline} {...props} />
    </Screen>
  );
}
