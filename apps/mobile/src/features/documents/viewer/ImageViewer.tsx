import { Image, type ImageProps } from "expo-image";
import { useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";

import { FileProblem } from "./FileProblem";

const MAX_SCALE = 5;
/**
 * A bitmap downscaled to the view blurs a QR code when zoomed. Android crashes on a bitmap over 100 MB, and with
 * `fill` it downscales only to that limit.
 */
const FULL_RESOLUTION_PROPS: ImageProps =
  Platform.OS === "android" ? { contentFit: "fill" } : { contentFit: "contain", allowDownscaling: false };

export function ImageViewer({ uri, title }: { uri: string; title: string }): ReactNode {
  const [containerSize, setContainerSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasError, setHasError] = useState(false);

  if (hasError) return <FileProblem code="unreadableImage" />;
  return (
    <View
      className="flex-1 overflow-hidden bg-inset"
      onLayout={({ nativeEvent }) => setContainerSize(nativeEvent.layout)}
    >
      <ResumableZoom extendGestures maxScale={MAX_SCALE}>
        <Image
          testID="document-image"
          source={{ uri }}
          accessible
          alt={title}
          {...FULL_RESOLUTION_PROPS}
          // A cached bitmap would outlive its document.
          cachePolicy="none"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasError(true)}
          style={fitContainer(aspectRatio, containerSize)}
        />
      </ResumableZoom>
    </View>
  );
}
