import type { ReactNode } from "react";
import { View } from "react-native";

import { Flag, Text, type TextProps } from "@/components";
import { getCountryName } from "@/i18n";

const MAX_FLAGS = 3;

export function CountryFlags({
  countries,
  color = "textSecondary",
}: {
  countries: string[];
  color?: TextProps["color"];
}): ReactNode {
  if (countries.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={countries.map(getCountryName).join(", ")}
      className="flex-row items-center gap-1"
    >
      {countries.slice(0, MAX_FLAGS).map((country) => (
        <Flag key={country} country={country} />
      ))}
      {countries.length > MAX_FLAGS && (
        <Text variant="badge" color={color}>
          +{countries.length - MAX_FLAGS}
        </Text>
      )}
    </View>
  );
}
