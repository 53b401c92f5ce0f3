import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Skeleton, SkeletonBlock } from "@/components";

export function ResultsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-2.5 px-gutter">
        {[0, 1, 2, 3].map((index) => (
          <Card key={index} className="gap-4 p-3.5">
            <View className="flex-row items-center gap-3">
              <SkeletonBlock className="h-9 w-9" />
              <SkeletonBlock className="h-4 w-2/5" />
            </View>
            <SkeletonBlock className="h-4" />
            <SkeletonBlock className="h-5 w-1/4" />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}

export function SearchSkeleton(): ReactNode {
  return (
    <>
      <Skeleton>
        <View className="gap-2.5 px-gutter pb-2.5">
          <Card className="gap-6 p-4">
            <SkeletonBlock className="h-[18px] w-1/2" />
            <SkeletonBlock className="h-[18px] w-2/5" />
          </Card>
          <View className="flex-row gap-2">
            <SkeletonBlock className="h-9 w-28" />
            <SkeletonBlock className="h-9 w-24" />
          </View>
        </View>
      </Skeleton>
      <ResultsSkeleton />
    </>
  );
}
