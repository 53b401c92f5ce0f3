import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { playHaptic } from "@/theme";

import { Text } from "../Text";

/** A larger label breaks inside a word. */
const MAX_FONT_SCALE = 1.5;

export interface SelectionProps<Value extends string> {
  /** Each option's test id is `${testID}-${value}`. */
  testID: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  testID,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  // A third of a 320 pt screen is narrower than a two-word label.
  const widthClassName = options.length > 2 ? "shrink grow" : "flex-1";
  return (
    <View role="radiogroup" className="flex-row rounded-control bg-inset px-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            testID={`${testID}-${option.value}`}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic("selection");
              onChange(option.value);
            }}
            className={`min-h-touch py-[3px] active:opacity-70 ${widthClassName}`}
          >
            <View
              className={`grow items-center justify-center rounded-tile px-1 ${isSelected ? "bg-surface-raised" : "bg-inset"}`}
            >
              <Text
                variant="caption"
                weight={600}
                color={isSelected ? "text" : "textSecondary"}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
