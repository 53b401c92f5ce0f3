import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";
import { MOTION_DURATION_MS } from "@slowboat/tokens";
import { useStore } from "zustand";

import { useServices } from "@/services";

import { DoubleTapGuard } from "./DoubleTapGuard";
import { getOverlayStore } from "./overlay-store";
import { ToastHost } from "./ToastHost";

/**
 * Draws sheets above `children` in the same view tree. They are not native modals, because iOS cannot
 * present a picker, a share sheet or another modal while one is being dismissed.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const store = getOverlayStore(useServices());
  const overlays = useStore(store, (state) => state.overlays);
  // A sheet that throws unmounts this host, and must not open again when the error boundary retries.
  useEffect(() => () => store.setState({ overlays: [] }), [store]);

  return (
    <>
      <View aria-hidden={overlays.length > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {overlays.map(({ id, element }, index) => (
        <Animated.View
          key={id}
          aria-hidden={index < overlays.length - 1}
          exiting={FadeOut.duration(MOTION_DURATION_MS.fast)}
          style={StyleSheet.absoluteFill}
        >
          {element}
        </Animated.View>
      ))}
      <ToastHost />
      <DoubleTapGuard />
    </>
  );
}
