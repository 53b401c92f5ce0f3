import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useServices } from "@/services";

import { getOverlayStore } from "./overlay-store";

/** About as long as a screen transition. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** Ignores taps briefly after the caller mounts or unmounts, so that a double tap cannot act on the next screen. */
export function useDoubleTapGuard(): void {
  const store = getOverlayStore(useServices());
  useEffect(() => {
    const blockTaps = (): void => store.setState({ areTapsBlocked: true });
    blockTaps();
    return blockTaps;
  }, [store]);
}

export function DoubleTapGuard(): ReactNode {
  const store = getOverlayStore(useServices());
  const areTapsBlocked = useStore(store, (state) => state.areTapsBlocked);
  useEffect(() => {
    if (!areTapsBlocked) return;
    const timeout = setTimeout(() => store.setState({ areTapsBlocked: false }), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [store, areTapsBlocked]);
  return (
    areTapsBlocked && <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
