import { t } from "i18next";

import { Flag, Icon, useDialogs } from "@/components";
import { usePreference } from "@/data/preferences";
import { compareStrings } from "@/domain/ordering";
import { normalizeSearchText } from "@/domain/text";
import { useServices } from "@/services";

const NO_PASSPORT = "none";

/** Returns a function that asks for the passport's country and stores it in the preferences. */
export function useSelectPassport(): () => Promise<void> {
  const { selectOption } = useDialogs();
  const { getRegionCode } = useServices();
  const [passportCountry, setPassportCountry] = usePreference("passportCountry");

  return async () => {
    const firstCode = passportCountry ?? getRegionCode();
    const aliases: Partial<Record<string, string>> = t("handbook.passport.aliases", { returnObjects: true });
    const options = Object.entries<string>(t("countries", { returnObjects: true }))
      .map(([value, label]) => ({
        value,
        label,
        description: aliases[value],
        leading: <Flag country={value} width={30} />,
      }))
      .sort(
        (first, second) =>
          Number(second.value === firstCode) - Number(first.value === firstCode) ||
          compareStrings(normalizeSearchText(first.label), normalizeSearchText(second.label)),
      );
    const clearOption = {
      value: NO_PASSPORT,
      label: t("handbook.passport.notSet"),
      leading: <Icon name="close-circle-outline" size={30} color="textSecondary" />,
    };

    const selection = await selectOption({
      title: t("handbook.passport.title"),
      searchLabel: t("handbook.passport.search"),
      selectedValue: passportCountry,
      options: passportCountry === null ? options : [clearOption, ...options],
    });
    if (selection) setPassportCountry(selection === NO_PASSPORT ? null : selection);
  };
}
