import { isMatch } from "date-fns/isMatch";
import { useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Button, Card, IconButton, Sheet, Text, TextField } from "@/components";
import { addDays, listDates, parseLocalDateTime } from "@/domain/dates";
import { formatDate } from "@/i18n";
import type { DateTimePickerProps } from "@/services";

const VALUE_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };
const GRID_DAY_COUNT = 42;

const getMonthStart = (date: string): string => `${date.slice(0, 7)}-01`;

function Calendar({ value, onSelect }: { value: string; onSelect(date: string): void }): ReactNode {
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const startDate = addDays(monthStart, -((parseLocalDateTime(monthStart).getDay() + 6) % 7));
  const dates = listDates({ startDate, endDate: addDays(startDate, GRID_DAY_COUNT - 1) });
  return (
    <Card className="p-2">
      <View className="flex-row items-center justify-between">
        <IconButton
          testID="previous-month"
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, -1)))}
        />
        <Text variant="subheading">{formatDate(monthStart, "monthYear")}</Text>
        <IconButton
          testID="next-month"
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          onPress={() => setMonthStart(getMonthStart(addDays(monthStart, 31)))}
        />
      </View>
      <View className="flex-row flex-wrap">
        {dates.slice(0, 7).map((date) => (
          <Text key={date} variant="label" color="textSecondary" className="w-[14.28%] text-center">
            {formatDate(date, "weekday")}
          </Text>
        ))}
        {dates.map((date) => {
          const idleColor = getMonthStart(date) === monthStart ? "text" : "borderStrong";
          return (
            <Pressable
              key={date}
              role="button"
              aria-label={date}
              onPress={() => onSelect(date)}
              className={`h-touch w-[14.28%] items-center justify-center rounded-tile ${date === value ? "bg-primary" : ""}`}
            >
              <Text color={date === value ? "onPrimary" : idleColor}>{formatDate(date, "day")}</Text>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}

export function DateTimePickerStandIn({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(value);
  const pattern = VALUE_PATTERNS[mode];
  const isValid = text.length === pattern.length && isMatch(text, pattern);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button testID="picker-done" title="Done" isDisabled={!isValid} onPress={() => onConfirm(text)} />
      }
    >
      {mode === "date" && <Calendar value={value} onSelect={onConfirm} />}
      <TextField testID="picker-input" label={pattern.toUpperCase()} value={text} onChangeText={setText} />
    </Sheet>
  );
}
