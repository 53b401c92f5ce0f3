import { t } from "i18next";
import type { ReactNode } from "react";

import { IconTile, SelectField, useDialogs } from "@/components";
import { TRANSPORT_MODES, type TransportMode } from "@/domain/itinerary";
import { TRANSPORT_MODE_ICONS } from "@/theme";

export function ModeField({
  value,
  onChange,
}: {
  value: TransportMode;
  onChange(mode: TransportMode): void;
}): ReactNode {
  const dialogs = useDialogs();
  const label = t("itinerary.form.mode");

  async function selectMode(): Promise<void> {
    const selectedMode = await dialogs.selectOption({
      title: label,
      selectedValue: value,
      options: TRANSPORT_MODES.map((mode) => ({
        value: mode,
        label: t(`common.modes.${mode}`),
        leading: <IconTile icon={TRANSPORT_MODE_ICONS[mode]} color="transport" size={32} />,
      })),
    });
    if (selectedMode) onChange(selectedMode);
  }

  return (
    <SelectField
      testID="leg-mode"
      icon={TRANSPORT_MODE_ICONS[value]}
      label={label}
      value={t(`common.modes.${value}`)}
      onPress={selectMode}
      className="min-w-[150px] flex-1"
    />
  );
}
