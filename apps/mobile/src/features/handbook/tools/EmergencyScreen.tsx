import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile, ListRow, RowGroup, ScrollBody, Text } from "@/components";

import { CountryToolScreen } from "./CountryToolScreen";
import { EmergencyNumbers } from "./EmergencyNumbers";

export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CountryToolScreen testID="emergency-screen" title={t("handbook.emergency.title")}>
      {({ country, name, emergencyNumbers }) => (
        <ScrollBody>
          <Text variant="caption" color="textSecondary" className="pt-1">
            {t("handbook.emergency.hint")}
          </Text>
          <EmergencyNumbers numbers={emergencyNumbers} />
          <RowGroup>
            <ListRow
              testID="open-phrases"
              hasChevron
              title={t("handbook.emergency.phrasesLink")}
              subtitle={t("handbook.emergency.phrasesLinkHint")}
              leading={<IconTile icon="chatbubbles" color="stay" />}
              onPress={() => router.push(`/tools/phrases?country=${country}`)}
            />
            <ListRow
              testID="open-safety"
              hasChevron
              title={t("handbook.emergency.safetyLink", { country: name })}
              leading={<IconTile icon="book" color="primary" />}
              onPress={() => router.push(`/guides/${country}?section=safety`)}
            />
          </RowGroup>
        </ScrollBody>
      )}
    </CountryToolScreen>
  );
}
