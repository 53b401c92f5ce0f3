import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Badge, Banner, Button, RowGroup, SectionHeader, Text } from "@/components";
import type { Holiday } from "@/data/content";
import { listUpcomingHolidays, type HolidayPeriod } from "@/domain/holidays";
import { formatDate, formatDateRange } from "@/i18n";
import { useToday } from "@/services";

const COLLAPSED_ROW_COUNT = 4;

interface HolidayRowProps {
  period: HolidayPeriod;
  today: string;
  /** True if the row above has the same note, as a day off in lieu does. */
  isNoteRepeated: boolean;
}

function HolidayRow({ period, today, isNoteRepeated }: HolidayRowProps): ReactNode {
  const isMajor = period.note !== null;
  return (
    <View testID="holiday" accessible className="flex-row items-start gap-3 px-3.5 py-3">
      <View
        className={`min-w-touch items-center rounded-tile p-1 ${isMajor ? "bg-warning-subtle" : "bg-inset"}`}
      >
        <Text variant="label" color={isMajor ? "warning" : "textSecondary"}>
          {formatDate(period.startDate, "month")}
        </Text>
        <Text variant="subheading" weight={800}>
          {formatDate(period.startDate, "day")}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{period.name}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="caption" color="textSecondary">
            {period.startDate === period.endDate
              ? formatDate(period.startDate)
              : formatDateRange(period, today)}
          </Text>
          {period.startDate <= today && <Badge label={t("handbook.holidays.current")} tone="accent" />}
          {isMajor && <Badge label={t("handbook.holidays.affectsTravel")} tone="warning" />}
        </View>
        {isMajor && !isNoteRepeated && (
          <Text variant="caption" className="pt-1">
            {period.note}
          </Text>
        )}
      </View>
    </View>
  );
}

export function UpcomingHolidays({ holidays }: { holidays: Holiday[] }): ReactNode {
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const periods = listUpcomingHolidays(holidays, today);
  const visiblePeriods = isExpanded ? periods : periods.slice(0, COLLAPSED_ROW_COUNT);

  if (periods.length === 0)
    return (
      <Banner testID="no-holidays" tone="neutral" icon="calendar" message={t("handbook.holidays.none")} />
    );
  return (
    <View className="gap-1.5">
      <SectionHeader title={t("handbook.holidays.title")} />
      <RowGroup>
        {visiblePeriods.map((period, index) => (
          <HolidayRow
            key={period.startDate + period.name}
            period={period}
            today={today}
            isNoteRepeated={period.note === periods[index - 1]?.note}
          />
        ))}
        {visiblePeriods.length < periods.length && (
          <Button
            testID="show-all-holidays"
            variant="ghost"
            title={t("handbook.holidays.showAll", { count: periods.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </View>
  );
}
