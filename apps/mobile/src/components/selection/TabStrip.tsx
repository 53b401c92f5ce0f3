import { SCREEN_GUTTER } from "@slowboat/tokens";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { Pressable, ScrollView, View, type LayoutRectangle } from "react-native";

import { playHaptic } from "@/theme";

import { Text } from "../Text";
import type { SelectionProps } from "./SegmentedControl";
import { computeTabPadding, DEFAULT_TAB_PADDING } from "./tab-padding";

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
  const labelWidths = useRef(new Map<Value, number>());
  const stripWidth = useRef(0);
  const [padding, setPadding] = useState(DEFAULT_TAB_PADDING);

  function updatePadding(): void {
    const widths = options.flatMap((option) => labelWidths.current.get(option.value) ?? []);
    if (widths.length === options.length) setPadding(computeTabPadding(widths, stripWidth.current));
  }

  function recordTabLayout(tab: Value, { x, width }: LayoutRectangle): void {
    if (width === 0) return;
    tabOffsets.current.set(tab, x);
    // The first width is kept, so that a selected label's heavier weight cannot change the padding.
    if (!labelWidths.current.has(tab)) labelWidths.current.set(tab, width - 2 * padding);
    updatePadding();
    if (tab === value) scrollToTab(tab, false);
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
          stripWidth.current = nativeEvent.layout.width;
          updatePadding();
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
              onLayout={({ nativeEvent }) => recordTabLayout(option.value, nativeEvent.layout)}
              onPress={() => {
                playHaptic("selection");
                onChange(option.value);
              }}
              className="min-h-touch min-w-touch justify-end active:opacity-60"
            >
              <View
                className={`self-center border-b-[3px] py-2.5 ${isSelected ? "border-primary" : "border-surface"}`}
                style={{ marginHorizontal: padding }}
              >
                <Text
                  variant="subheading"
                  weight={isSelected ? 700 : 600}
                  color={isSelected ? "primary" : "textSecondary"}
                >
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}
