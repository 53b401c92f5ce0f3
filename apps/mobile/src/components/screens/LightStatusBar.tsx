import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";

/** Applies only while its screen has focus. It is a leaf, so that a change of focus renders nothing else. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}
