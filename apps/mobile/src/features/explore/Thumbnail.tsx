import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Badge, Cover } from "@/components";
import { usePhotoUrl, type Photo } from "@/data/content";

/** Shows the first photo with its credit, above the cover that stands in while it is unavailable. */
export function Thumbnail({
  cover,
  photos,
  className,
}: {
  cover: string;
  photos: Photo[];
  className: string;
}): ReactNode {
  const getPhotoUrl = usePhotoUrl();
  const photo = photos.at(0);
  return (
    <Cover name={cover} className={`flex-row items-end justify-end p-1 ${className}`}>
      {photo && (
        <Image source={getPhotoUrl(photo)} alt="" contentFit="cover" style={StyleSheet.absoluteFill} />
      )}
      {photo && <Badge tone="cover" label={photo.credit} />}
    </Cover>
  );
}
