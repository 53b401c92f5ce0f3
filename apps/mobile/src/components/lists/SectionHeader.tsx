import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../Text";

interface SectionHeaderProps {
  title: string;
  variant?: "heading" | "label";
  trailing?: ReactNode;
}

export function SectionHeader({ title, variant = "heading", trailing }: SectionHeaderProps): ReactNode {
  return (
    <View
      className={`flex-row items-center justify-between gap-3 ${variant === "heading" ? "min-h-9" : "min-h-5"}`}
    >
      <Text
        role="heading"
        variant={variant}
        color={variant === "label" ? "textSecondary" : "text"}
        className="shrink"
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}
