import type { ReactNode } from "react";

import { formatDate } from "@/i18n";

import { useDialogs } from "../overlays/useDialogs";
import { SelectField, type SelectFieldProps } from "./SelectField";

const DEFAULT_TIME = "09:00";

interface PickerFieldProps extends Omit<SelectFieldProps, "onPress"> {
  onChange(value: string): void;
}

export function DateField({ value, onChange, ...props }: PickerFieldProps & { value: string }): ReactNode {
  const dialogs = useDialogs();
  async function pickDate(): Promise<void> {
    const date = await dialogs.pickDateTime({ mode: "date", title: props.label, value });
    if (date) onChange(date);
  }
  return <SelectField icon="calendar-outline" value={formatDate(value)} onPress={pickDate} {...props} />;
}

export function TimeField({ onChange, ...props }: PickerFieldProps): ReactNode {
  const dialogs = useDialogs();
  async function pickTime(): Promise<void> {
    const time = await dialogs.pickDateTime({
      mode: "time",
      title: props.label,
      value: props.value ?? DEFAULT_TIME,
    });
    if (time) onChange(time);
  }
  return <SelectField icon="time-outline" onPress={pickTime} {...props} />;
}
