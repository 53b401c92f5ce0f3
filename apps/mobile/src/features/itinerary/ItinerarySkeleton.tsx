import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Skeleton, SkeletonBlock } from "@/components";

const ROW_COUNT = 4;

export function ItinerarySkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-2 px-gutter pt-5">
        <SkeletonBlock className="h-4 w-2/5" />
        <SkeletonBlock className="mb-1 h-3 w-1/4" />
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <SkeletonBlock className="h-3 w-9" />
            <Card className="flex-1 flex-row items-center gap-3 p-3">
              <SkeletonBlock className="h-10 w-10" />
              <SkeletonBlock className="h-3.5 w-1/2" />
            </Card>
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
