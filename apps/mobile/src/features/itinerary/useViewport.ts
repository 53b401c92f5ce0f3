import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";

export interface Viewport {
  width: number;
  height: number;
  fontScale: number;
}

/** The trip's header, tabs and day strip take the rest of the window. */
const ESTIMATED_HEIGHT_RATIO = 0.6;

/** Returns the size of the view that takes the layout handler, which is an estimate until that view lays out. */
export function useViewport(): [Viewport, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [height, setHeight] = useState(window.height * ESTIMATED_HEIGHT_RATIO);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A navigator collapses a screen that another one covers.
    if (layout.width === 0 || layout.height === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }
  return [{ width: Math.round(width), height, fontScale: window.fontScale }, handleLayout];
}
