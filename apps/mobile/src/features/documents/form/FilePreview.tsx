import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconTile, Text } from "@/components";

import { formatFileSummary, type FileSummary } from "../format";

const THUMBNAIL_SIZE = 48;

export type PreviewFile = FileSummary & { name: string; uri: string };

export function FilePreview({ file }: { file: PreviewFile }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      {file.mimeType === "application/pdf" ? (
        <IconTile icon="document-text" color="food" size={THUMBNAIL_SIZE} />
      ) : (
        <View className="overflow-hidden rounded-tile bg-inset">
          <Image
            source={{ uri: file.uri }}
            alt=""
            cachePolicy="none"
            style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}
          />
        </View>
      )}
      <View className="flex-1">
        <Text variant="subheading" numberOfLines={1} ellipsizeMode="middle">
          {file.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatFileSummary(file)}
        </Text>
      </View>
    </View>
  );
}
