import { MIN_TOUCH_TARGET, SCREEN_GUTTER } from "@slowboat/tokens";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { computeScaleBar, MAX_ZOOM, MIN_ZOOM, type Camera, type Rectangle } from "@/domain/geo";
import { formatDistance } from "@/i18n";

import { IconButton } from "../buttons/IconButton";
import { Text } from "../Text";

const MARGIN = 8;
const SCALE_BAR_SIZE = { width: 72, height: 21 };

export function getScaleBarBox({ left, bottom }: Rectangle): Rectangle {
  return {
    left: left + SCREEN_GUTTER,
    top: bottom - MARGIN - SCALE_BAR_SIZE.height,
    right: left + SCREEN_GUTTER + SCALE_BAR_SIZE.width,
    bottom,
  };
}

export function getZoomButtonsBox({ right, bottom }: Rectangle): Rectangle {
  return {
    left: right - SCREEN_GUTTER - MIN_TOUCH_TARGET + 2,
    top: bottom - MARGIN / 2 - 2 * MIN_TOUCH_TARGET,
    right,
    bottom,
  };
}

export function ScaleBar({ camera, box: { left, top } }: { camera: Camera; box: Rectangle }): ReactNode {
  const { meters, width } = computeScaleBar(camera, SCALE_BAR_SIZE.width);
  return (
    <View className="absolute" style={{ left, top, pointerEvents: "none" }}>
      <Text testID="map-scale" variant="badge" weight={600} color="textSecondary" allowFontScaling={false}>
        {formatDistance(meters)}
      </Text>
      <View className="h-[5px] border-x-[1.5px] border-b-[1.5px] border-text-secondary" style={{ width }} />
    </View>
  );
}

export function ZoomButtons({
  zoom,
  box: { left, top },
  onZoom,
}: {
  zoom: number;
  box: Rectangle;
  onZoom(zoomDelta: number): void;
}): ReactNode {
  return (
    <View className="absolute" style={{ left, top }}>
      <IconButton
        testID="map-zoom-in"
        icon="add"
        label={t("maps.zoomIn")}
        isDisabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(1)}
      />
      <IconButton
        testID="map-zoom-out"
        icon="remove"
        label={t("maps.zoomOut")}
        isDisabled={zoom <= MIN_ZOOM}
        onPress={() => onZoom(-1)}
      />
    </View>
  );
}
