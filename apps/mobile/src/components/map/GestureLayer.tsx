import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createStore, useStore } from "zustand";

import {
  clampCoordinates,
  computeBounds,
  getCorners,
  panCamera,
  projectToScreen,
  REGION_BOUNDS,
  unprojectFromScreen,
  zoomCamera,
  type Camera,
} from "@/domain/geo";

import type { MapRendererProps } from "./MapFrame";
import { MapOverlay } from "./MapOverlay";
import { OVERSCAN } from "./markers";

const MAX_ZOOM_DRIFT = 0.35;

/**
 * Pans and pinches `children`, which are drawn for `camera`. A gesture only transforms them, and asks for
 * a redraw when it ends or exceeds `OVERSCAN`.
 */
export function GestureLayer({
  camera,
  viewport,
  onCameraChange,
  onMapPress,
  children,
}: MapRendererProps & { children: ReactNode }): ReactNode {
  const [gestureStore] = useState(() => createStore<Camera | null>(() => null));
  const gestureCamera = useStore(gestureStore);

  function computeTransform(target: Camera): { translateX: number; translateY: number; scale: number } {
    const { x, y } = projectToScreen(camera.center, target, viewport);
    return {
      translateX: x - viewport.width / 2,
      translateY: y - viewport.height / 2,
      scale: 2 ** (target.zoom - camera.zoom),
    };
  }

  function updateGesture(moveCamera: (current: Camera) => Camera): void {
    const { center, zoom } = moveCamera(gestureStore.getState() ?? camera);
    const panBounds = computeBounds([...getCorners(REGION_BOUNDS), camera.center]);
    const target = { center: clampCoordinates(center, panBounds), zoom };
    gestureStore.setState(target, true);
    const { translateX, translateY } = computeTransform(target);
    if (Math.hypot(translateX, translateY) > OVERSCAN || Math.abs(zoom - camera.zoom) > MAX_ZOOM_DRIFT)
      onCameraChange(target);
  }

  function endGesture(): void {
    const target = gestureStore.getState();
    if (target) onCameraChange(target);
    gestureStore.setState(null, true);
  }

  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      updateGesture((current) => panCamera(current, { x: changeX, y: changeY })),
    )
    .onEnd(endGesture);
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      updateGesture((current) =>
        zoomCamera(current, Math.log2(scaleChange), { x: focalX, y: focalY }, viewport),
      ),
    )
    .onEnd(endGesture);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onMapPress?.(unprojectFromScreen({ x, y }, camera, viewport)));

  const { translateX, translateY, scale } = computeTransform(gestureCamera ?? camera);
  return (
    <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <GestureDetector gesture={tapGesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
        <MapOverlay style={{ flex: 1, transform: [{ translateX }, { translateY }, { scale }] }}>
          {children}
        </MapOverlay>
      </View>
    </GestureDetector>
  );
}
