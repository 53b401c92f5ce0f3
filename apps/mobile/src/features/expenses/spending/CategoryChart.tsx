import { t } from "i18next";
import { memo, useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { Text } from "@/components";
import { formatAmount, groupDigits, sumAmounts, type CategoryTotal } from "@/domain/money";
import { useTheme } from "@/theme";

import { CATEGORY_VISUALS, getCategoryLabel } from "../labels";

const DONUT_SIZE = 122;
const COMPACT_DONUT_SIZE = 96;
/** Below this width, the legend does not fit beside a donut of `DONUT_SIZE`. */
const COMPACT_CHART_WIDTH = 285;
const RING_WIDTH = 15;
const SEGMENT_GAP = 2.5;
const MIN_SEGMENT_LENGTH = 1;
const RADIUS = (DONUT_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = {
  cx: DONUT_SIZE / 2,
  cy: DONUT_SIZE / 2,
  r: RADIUS,
  strokeWidth: RING_WIDTH,
  fill: "none",
};

/** A category whose refunds exceed its spending has no segment. */
function Donut({ totals, size }: { totals: CategoryTotal[]; size: number }): ReactNode {
  const { colors } = useTheme();
  const segments = totals.filter(({ amountMinor }) => amountMinor > 0);
  const totalMinor = sumAmounts(segments.map(({ amountMinor }) => amountMinor));
  const arcLengths = segments.map(({ amountMinor }) => (amountMinor / totalMinor) * CIRCUMFERENCE);
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;

  return (
    // An SVG circle's stroke starts at three o'clock.
    <View aria-hidden style={{ transform: [{ rotate: "-90deg" }] }}>
      <Svg width={size} height={size} viewBox={`0 0 ${DONUT_SIZE} ${DONUT_SIZE}`}>
        {segments.length === 0 && <Circle {...RING_PROPS} stroke={colors.inset} />}
        {segments.map(({ category }, index) => (
          <Circle
            key={category}
            {...RING_PROPS}
            stroke={colors[CATEGORY_VISUALS[category].color]}
            strokeDasharray={[Math.max(arcLengths[index] - gap, MIN_SEGMENT_LENGTH), CIRCUMFERENCE]}
            strokeDashoffset={-sumAmounts(arcLengths.slice(0, index))}
          />
        ))}
      </Svg>
    </View>
  );
}

const LegendRow = memo(function LegendRow({
  category,
  amountMinor,
  currency,
}: CategoryTotal & { currency: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible className="flex-row items-center justify-between gap-2">
      <View className="shrink flex-row items-center gap-2">
        <View
          className="h-2.5 w-2.5 rounded-pill"
          style={{ backgroundColor: colors[CATEGORY_VISUALS[category].color] }}
        />
        <Text variant="caption" className="shrink">
          {getCategoryLabel(category)}
        </Text>
      </View>
      <Text variant="caption" weight={700} tabular>
        {formatAmount(amountMinor, currency)}
      </Text>
    </View>
  );
});

interface CategoryChartProps {
  totals: CategoryTotal[];
  currency: string;
  expenseCount: number;
}

export function CategoryChart({ totals, currency, expenseCount }: CategoryChartProps): ReactNode {
  const [isCompact, setIsCompact] = useState(false);
  return (
    <View
      className={`flex-row flex-wrap items-center justify-center gap-y-3 ${isCompact ? "gap-x-3" : "gap-x-5"}`}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setIsCompact(layout.width < COMPACT_CHART_WIDTH);
      }}
    >
      <View>
        <Donut totals={totals} size={isCompact ? COMPACT_DONUT_SIZE : DONUT_SIZE} />
        <View accessible className="absolute inset-0 items-center justify-center">
          <Text variant="heading" tabular maxFontSizeMultiplier={1.2}>
            {groupDigits(String(expenseCount))}
          </Text>
          <Text
            variant={isCompact ? "badge" : "caption"}
            weight={500}
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
          >
            {t("expenses.chart.unit", { count: expenseCount })}
          </Text>
        </View>
      </View>
      <View className="max-w-full grow gap-1.5">
        {totals.length === 0 && (
          <Text variant="caption" color="textSecondary" className="text-center">
            {t("expenses.chart.noShare")}
          </Text>
        )}
        {totals.map(({ category, amountMinor }) => (
          <LegendRow key={category} category={category} amountMinor={amountMinor} currency={currency} />
        ))}
      </View>
    </View>
  );
}
