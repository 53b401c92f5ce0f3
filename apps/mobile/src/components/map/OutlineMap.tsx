import { MIN_TOUCH_TARGET } from "@slowboat/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { Svg } from "react-native-svg";

import { projectToScreen, type Coordinates } from "@/domain/geo";
import type { MapViewProps } from "@/services";

import { GestureLayer } from "./GestureLayer";
import { MapFrame, type MapRendererProps } from "./MapFrame";
import { UserLocationMarker } from "./MapMarker";
import { OVERSCAN } from "./markers";
import { OutlineAnnotations } from "./OutlineAnnotations";
import { OutlineTerrain } from "./OutlineTerrain";

const styles = StyleSheet.create({
  canvas: { position: "absolute", left: -OVERSCAN, top: -OVERSCAN, pointerEvents: "none" },
  userLocation: { zIndex: 2, pointerEvents: "none" },
});

export function OutlineRenderer(props: MapRendererProps): ReactNode {
  const { camera, viewport, markers, userLocation, isStatic, renderMarker } = props;
  const width = viewport.width + 2 * OVERSCAN;
  const height = viewport.height + 2 * OVERSCAN;

  function getMarkerStyle(coordinates: Coordinates): ViewStyle {
    const { x, y } = projectToScreen(coordinates, camera, viewport);
    return { position: "absolute", left: x - MIN_TOUCH_TARGET / 2, top: y - MIN_TOUCH_TARGET / 2 };
  }

  const content = (
    <>
      <View aria-hidden style={styles.canvas}>
        <Svg width={width} height={height} viewBox={`${-OVERSCAN} ${-OVERSCAN} ${width} ${height}`}>
          <OutlineTerrain {...props} />
          <OutlineAnnotations {...props} />
        </Svg>
      </View>
      {userLocation && (
        <View style={[getMarkerStyle(userLocation), styles.userLocation]}>
          <UserLocationMarker />
        </View>
      )}
      {markers.map((marker) => (
        <View
          key={marker.members[0].id}
          style={[getMarkerStyle(marker.pin), marker.isSelected && { zIndex: 1 }]}
        >
          {renderMarker(marker)}
        </View>
      ))}
    </>
  );
  return isStatic ? content : <GestureLayer {...props}>{content}</GestureLayer>;
}

/** A map of bundled Natural Earth outlines, which needs no token, tiles or network. */
export function OutlineMap(props: MapViewProps): ReactNode {
  return <MapFrame {...props} Renderer={OutlineRenderer} />;
}
