import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";

export interface Viewport {
  width: number;
  height: number;
  fontScale: number;
}

/** Returns the size of the view that takes the layout handler, which is the window's until that view lays out. */
export function useViewport(): [Viewport, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const [height, setHeight] = useState(window.height);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A navigator collapses a screen that another one covers.
    if (layout.width === 0 || layout.height === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }
  return [{ width: Math.round(width), height, fontScale: window.fontScale }, handleLayout];
}
