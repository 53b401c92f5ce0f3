import * as flags from "country-flag-icons/string/3x2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

const FLAG_SVGS: Partial<Record<string, string>> = flags;

/** `country` is an ISO 3166-1 alpha-2 code, or EU. */
export function Flag({ country, width = 21 }: { country: string; width?: number }): ReactNode {
  const height = (width * 2) / 3;
  return (
    <View aria-hidden className="overflow-hidden rounded-[3px] bg-inset" style={{ width, height }}>
      <SvgXml xml={FLAG_SVGS[country] ?? null} width={width} height={height} />
    </View>
  );
}
