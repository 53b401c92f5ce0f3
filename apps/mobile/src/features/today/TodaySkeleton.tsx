import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Divider, Skeleton, SkeletonBlock } from "@/components";

function RowSkeleton(): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-3.5 py-3">
      <SkeletonBlock className="h-10 w-10" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-2.5 w-1/4" />
        <SkeletonBlock className="h-3.5 w-3/5" />
      </View>
    </View>
  );
}

/** Memoized, because its parent renders for each query that finishes. */
export const TodaySkeleton = memo(function TodaySkeleton(): ReactNode {
  return (
    <Skeleton>
      <RowSkeleton />
      <Divider />
      <RowSkeleton />
    </Skeleton>
  );
});
