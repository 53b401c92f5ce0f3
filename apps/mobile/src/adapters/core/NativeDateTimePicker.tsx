import DateTimePicker from "@react-native-community/datetimepicker";
import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { Platform, View } from "react-native";

import { Button, Sheet } from "@/components";
import { formatIsoDate, formatIsoTime, parseLocalDateTime } from "@/domain/dates";
import type { DateTimePickerProps } from "@/services";
import { useTheme } from "@/theme";

/** A date without a daylight saving transition, on which every clock time exists. */
const TIME_REFERENCE_DATE = "2024-01-15";

export function NativeDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const [selection, setSelection] = useState(() =>
    mode === "date" ? parseLocalDateTime(value) : parseLocalDateTime(TIME_REFERENCE_DATE, value),
  );
  const formatValue = mode === "date" ? formatIsoDate : formatIsoTime;

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        mode={mode}
        value={selection}
        is24Hour
        onValueChange={(_event, date) => onConfirm(formatValue(date))}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          testID="picker-done"
          title={t("common.done")}
          onPress={() => onConfirm(formatValue(selection))}
        />
      }
    >
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          value={selection}
          display={mode === "date" ? "inline" : "spinner"}
          locale="en-GB"
          themeVariant={scheme}
          accentColor={colors.primary}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </View>
    </Sheet>
  );
}
