import { MOTION_DURATION_MS } from "@slowboat/tokens";
import { Image } from "expo-image";
import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Badge, Cover } from "@/components";
import { usePhotoUrl, type Photo } from "@/data/content";

/** Pages through `photos`. `cover` shows wherever there is no photo or one cannot load. */
export function PhotoGallery({
  cover,
  photos,
  height,
}: {
  cover: string;
  photos: Photo[];
  height: number;
}): ReactNode {
  const getPhotoUrl = usePhotoUrl();
  const [width, setWidth] = useState(0);
  const total = photos.length;
  return (
    <Cover name={cover} style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {total > 0 && (
        <FlatList
          data={photos}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          keyExtractor={({ url }) => url}
          renderItem={({ item, index }) => (
            <View className="flex-row items-end justify-end p-3" style={{ width, height }}>
              <Image
                source={getPhotoUrl(item)}
                accessible
                accessibilityLabel={t("places.detail.photo", { number: index + 1, total })}
                contentFit="cover"
                transition={MOTION_DURATION_MS.base}
                style={StyleSheet.absoluteFill}
              />
              <Badge
                tone="cover"
                icon="camera"
                label={t("places.detail.photoCredit", { number: index + 1, total, credit: item.credit })}
              />
            </View>
          )}
        />
      )}
    </Cover>
  );
}
