import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

const styles = StyleSheet.create({ overlay: { pointerEvents: "box-none" } });

/** A container above a map. Touches between its children reach the map. */
export function MapOverlay({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.overlay, style]} {...props} />;
}
