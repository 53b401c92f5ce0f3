import { t } from "i18next";
import type { ReactNode } from "react";

import { Icon, ListRow, useDialogs } from "@/components";
import { useDefaultCurrency, usePreference } from "@/data/preferences";

const APPEARANCES = [
  { value: "system", icon: "phone-portrait-outline" },
  { value: "light", icon: "sunny-outline" },
  { value: "dark", icon: "moon-outline" },
] as const;

export function CurrencyRow(): ReactNode {
  const dialogs = useDialogs();
  const currency = useDefaultCurrency();
  const [, setDefaultCurrency] = usePreference("defaultCurrency");

  async function changeCurrency(): Promise<void> {
    const code = await dialogs.selectCurrency(currency);
    if (code) setDefaultCurrency(code);
  }

  return (
    <ListRow
      testID="default-currency"
      isPlain
      hasChevron
      title={t("profile.defaultCurrency")}
      leading={<Icon name="cash-outline" color="textSecondary" />}
      trailing={currency}
      onPress={changeCurrency}
    />
  );
}

export function AppearanceRow(): ReactNode {
  const dialogs = useDialogs();
  const [appearance, setAppearance] = usePreference("appearance");

  async function changeAppearance(): Promise<void> {
    const selection = await dialogs.selectOption({
      title: t("profile.appearance"),
      selectedValue: appearance,
      options: APPEARANCES.map(({ value, icon }) => ({
        value,
        label: t(`profile.appearances.${value}`),
        leading: <Icon name={icon} color="textSecondary" />,
      })),
    });
    if (selection) setAppearance(selection);
  }

  return (
    <ListRow
      testID="appearance"
      isPlain
      hasChevron
      title={t("profile.appearance")}
      leading={<Icon name="contrast" color="textSecondary" />}
      trailing={t(`profile.appearances.${appearance}`)}
      onPress={changeAppearance}
    />
  );
}
