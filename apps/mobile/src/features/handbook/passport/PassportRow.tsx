import { t } from "i18next";
import type { ReactNode } from "react";

import { Icon, ListRow } from "@/components";
import { usePreference } from "@/data/preferences";
import { getCountryName } from "@/i18n";

import { useSelectPassport } from "./useSelectPassport";

export function PassportRow(): ReactNode {
  const [passportCountry] = usePreference("passportCountry");
  const selectPassport = useSelectPassport();
  return (
    <ListRow
      testID="passport"
      isPlain
      hasChevron
      title={t("handbook.passport.title")}
      leading={<Icon name="id-card-outline" color="textSecondary" />}
      trailing={passportCountry ? getCountryName(passportCountry) : t("handbook.passport.notSet")}
      onPress={selectPassport}
    />
  );
}
