import { SCREEN_GUTTER } from "@slowboat/tokens";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { playHaptic } from "@/theme";

import { Text } from "../Text";
import type { SelectionProps } from "./SegmentedControl";
import { computeTabPadding } from "./tab-padding";

/** Keeps the previous tab partly visible beside the selected one. */
const LEADING_OFFSET = 130;

export function TabStrip<Value extends string>({
  testID,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<Value, number>());
  const [stripWidth, setStripWidth] = useState(0);
  const [labelWidths, setLabelWidths] = useState<Partial<Record<Value, number>>>({});
  const padding = computeTabPadding(
    options.map((option) => labelWidths[option.value] ?? 0),
    stripWidth,
  );

  /** Keeps the first width, so that a selected label's heavier weight cannot change the padding. */
  function recordLabelWidth(tab: Value, width: number): void {
    if (!labelWidths[tab]) setLabelWidths((widths) => ({ ...widths, [tab]: width }));
  }

  function scrollToTab(tab: Value, animated: boolean): void {
    scrollView.current?.scrollTo({
      x: Math.max(0, (tabOffsets.current.get(tab) ?? 0) - LEADING_OFFSET),
      animated,
    });
  }
  const scrollToSelection = useEffectEvent((tab: Value) => scrollToTab(tab, true));
  useEffect(() => scrollToSelection(value), [value]);

  return (
    <View className="border-b border-border bg-surface">
      <ScrollView
        ref={scrollView}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER - padding }}
        onLayout={({ nativeEvent }) => {
          // A navigator collapses a screen that another one covers.
          if (nativeEvent.layout.width === 0) return;
          setStripWidth(nativeEvent.layout.width);
          scrollToTab(value, false);
        }}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              testID={`${testID}-${option.value}`}
              role="tab"
              aria-selected={isSelected}
              onLayout={({ nativeEvent }) => {
                tabOffsets.current.set(option.value, nativeEvent.layout.x);
                if (isSelected) scrollToTab(value, false);
              }}
              onPress={() => {
                playHaptic("selection");
                onChange(option.value);
              }}
              className="min-h-touch min-w-touch justify-end active:opacity-60"
            >
              <View
                className="self-center"
                style={{ marginHorizontal: padding }}
                onLayout={({ nativeEvent }) => recordLabelWidth(option.value, nativeEvent.layout.width)}
              >
                <Text
                  variant="subheading"
                  weight={isSelected ? 700 : 600}
                  color={isSelected ? "primary" : "textSecondary"}
                  className="py-2.5"
                >
                  {option.label}
                </Text>
                <View className={`h-[3px] ${isSelected ? "bg-primary" : "bg-surface"}`} />
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
