import * as flags from "country-flag-icons/string/3x2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

const FLAG_SVGS: Partial<Record<string, string>> = flags;

/** `country` is an ISO 3166-1 alpha-2 code, or EU. */
export function Flag({ country, width = 21 }: { country: string; width?: number }): ReactNode {
  const height = (width * 2) / 3;
  return (
    <View aria-hidden className="overflow-hidden rounded-[2px] bg-inset" style={{ width, height }}>
      <SvgXml xml={FLAG_SVGS[country] ?? null} width={width} height={height} />
      {/* The outline separates a white stripe from a white surface. */}
      <View className="absolute inset-0 rounded-[2px] border border-scrim/10" />
    </View>
  );
}
