import { Camera as MapboxCamera, MapView, MarkerView } from "@rnmapbox/maps";
import { MOTION_DURATION_MS } from "@slowboat/tokens";
import {
  Suspense,
  use,
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ComponentType,
  type ReactNode,
} from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { MapFrame, type MapRendererProps } from "@/components/map/MapFrame";
import { UserLocationMarker } from "@/components/map/MapMarker";
import { OutlineRenderer } from "@/components/map/OutlineMap";
import { MAX_ZOOM, MIN_ZOOM } from "@/domain/geo";
import { useIsOnline, type MapViewProps } from "@/services";
import { useTheme } from "@/theme";

import { createCameraTracker } from "./camera-tracker";
import { convertToPosition } from "./geojson";
import { STYLE_URLS } from "./mapbox-settings";
import { MapboxLayers } from "./MapboxLayers";

/** Mapbox's terms require its logo and attribution; they sit above the scale bar. */
const ORNAMENT_OFFSETS = { bottom: 36, logoLeft: 14, attributionLeft: 104 };

function MapboxRenderer(props: MapRendererProps): ReactNode {
  const { camera, markers, userLocation, padding, isStatic, renderMarker, onCameraChange, onMapPress } =
    props;
  const { scheme } = useTheme();
  const isOnline = useIsOnline();
  const [styleState, setStyleState] = useState<"loading" | "loaded" | "failed">("loading");
  const [tracker] = useState(createCameraTracker);
  const cameraRef = useRef<ComponentRef<typeof MapboxCamera>>(null);
  const animationDuration = useReducedMotion() ? 0 : MOTION_DURATION_MS.slow;
  const {
    center: { lat, lon },
    zoom,
  } = camera;
  const isGestureResult = tracker.isGestureResult(camera);
  const ornamentBottom = (padding?.bottom ?? 0) + ORNAMENT_OFFSETS.bottom;

  useEffect(() => tracker.cancel, [tracker]);
  useEffect(() => {
    if (!isGestureResult)
      cameraRef.current?.setCamera({ centerCoordinate: [lon, lat], zoomLevel: zoom, animationDuration });
  }, [lat, lon, zoom, isGestureResult, animationDuration]);

  // Without a cached style Mapbox draws nothing, not even the lines.
  if (styleState === "failed" && !isOnline) return <OutlineRenderer {...props} />;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={STYLE_URLS[scheme]}
      projection="mercator"
      // Android cannot clip a SurfaceView to a card's rounded corners.
      surfaceView={false}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ left: ORNAMENT_OFFSETS.logoLeft, bottom: ornamentBottom }}
      attributionPosition={{ left: ORNAMENT_OFFSETS.attributionLeft, bottom: ornamentBottom }}
      onDidFinishLoadingStyle={() => setStyleState("loaded")}
      onMapLoadingError={() => setStyleState((state) => (state === "loaded" ? state : "failed"))}
      onCameraChanged={(state) => tracker.handleCameraChange(state, onCameraChange)}
      onPress={({ geometry: { coordinates } }) => onMapPress?.({ lat: coordinates[1], lon: coordinates[0] })}
    >
      <MapboxCamera
        ref={cameraRef}
        defaultSettings={{ centerCoordinate: [lon, lat], zoomLevel: zoom }}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      <MapboxLayers {...props} />
      {userLocation && (
        <MarkerView coordinate={convertToPosition(userLocation)} allowOverlap pointerEvents="none">
          <UserLocationMarker />
        </MarkerView>
      )}
      {markers.map((marker) => (
        <MarkerView
          key={marker.members[0].id}
          coordinate={convertToPosition(marker.pin)}
          allowOverlap
          isSelected={marker.isSelected}
        >
          {renderMarker(marker)}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** The map mounts only after `configuration` has set the access token. */
export function createMapboxMap(configuration: Promise<void>): ComponentType<MapViewProps> {
  function ConfiguredMap(props: MapViewProps): ReactNode {
    use(configuration);
    return <MapFrame {...props} Renderer={MapboxRenderer} />;
  }
  return function MapboxMap(props) {
    return (
      <Suspense>
        <ConfiguredMap {...props} />
      </Suspense>
    );
  };
}
