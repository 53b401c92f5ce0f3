import { useState, type ComponentType, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import {
  computeBounds,
  fitCamera,
  getRectangleCenter,
  MAX_ZOOM,
  zoomCamera,
  type Camera,
  type Rectangle,
  type Size,
  type Viewport,
} from "@/domain/geo";
import type { MapViewProps } from "@/services";

import { getScaleBarBox, getZoomButtonsBox, ScaleBar, ZoomButtons } from "./MapControls";
import { MapMarker } from "./MapMarker";
import { createMarkers, type Marker } from "./markers";
import { useMapCamera } from "./useMapCamera";

const MAX_CLUSTER_ZOOM_STEP = 3;

export interface MapRendererProps extends MapViewProps {
  camera: Camera;
  viewport: Viewport;
  markers: Marker[];
  /** The areas of the scale bar and the zoom buttons. */
  controlBoxes: Rectangle[];
  renderMarker(marker: Marker): ReactElement;
  /** Reports the result of a gesture. */
  onCameraChange(camera: Camera): void;
}

type MapFrameProps = MapViewProps & { Renderer: ComponentType<MapRendererProps> };

function MeasuredMap({ Renderer, size, ...props }: MapFrameProps & { size: Size }): ReactNode {
  const { selectedPinId, padding, isStatic, onPinPress } = props;
  const visibleArea = {
    left: 0,
    top: padding?.top ?? 0,
    right: size.width,
    bottom: size.height - (padding?.bottom ?? 0),
  };
  const viewport = { ...size, visibleArea };
  const [camera, moveCamera] = useMapCamera(props, viewport);
  const scaleBarBox = getScaleBarBox(visibleArea);
  const zoomButtonsBox = getZoomButtonsBox(visibleArea);

  function getPressHandler({ members }: Marker): (() => void) | undefined {
    if (members.length > 1 && !isStatic && camera.zoom < MAX_ZOOM) {
      const maxZoom = Math.min(MAX_ZOOM, camera.zoom + MAX_CLUSTER_ZOOM_STEP);
      return () => moveCamera(fitCamera(computeBounds(members), viewport, { maxZoom }));
    }
    // Each press on a cluster that cannot expand selects its next pin.
    const memberIds = props.pins.filter((pin) => members.includes(pin)).map(({ id }) => id);
    const nextIndex = (memberIds.findIndex((id) => id === selectedPinId) + 1) % memberIds.length;
    return onPinPress && (() => onPinPress(memberIds[nextIndex]));
  }

  return (
    <>
      <Renderer
        {...props}
        camera={camera}
        viewport={viewport}
        markers={createMarkers(props, camera, size)}
        controlBoxes={isStatic ? [scaleBarBox] : [scaleBarBox, zoomButtonsBox]}
        renderMarker={(marker) => <MapMarker marker={marker} onPress={getPressHandler(marker)} />}
        onCameraChange={moveCamera}
      />
      <ScaleBar camera={camera} box={scaleBarBox} />
      {!isStatic && (
        <ZoomButtons
          zoom={camera.zoom}
          box={zoomButtonsBox}
          onZoom={(zoomDelta) =>
            moveCamera(zoomCamera(camera, zoomDelta, getRectangleCenter(visibleArea), size))
          }
        />
      )}
    </>
  );
}

/** The camera, clusters and controls that every map shares. `Renderer` draws the map and handles gestures. */
export function MapFrame(props: MapFrameProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID={props.testID}
      role="group"
      aria-label={props.label}
      className="flex-1 overflow-hidden bg-map-land"
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports an empty layout, which must not reset the camera.
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}
