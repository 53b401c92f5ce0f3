import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { fitContainer, ResumableZoom } from "react-native-zoom-toolkit";

import { FileProblem } from "./FileProblem";

const MAX_SCALE = 5;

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
          // A downscaled bitmap blurs a QR code when zoomed, and a cached one would outlive its document.
          allowDownscaling={false}
          cachePolicy="none"
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasError(true)}
          style={fitContainer(aspectRatio, containerSize)}
        />
      </ResumableZoom>
    </View>
  );
}
