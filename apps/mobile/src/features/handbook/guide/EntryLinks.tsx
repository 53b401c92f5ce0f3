import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconTile, RowGroup, Text } from "@/components";
import type { Guide } from "@/data/content";
import { usePreference } from "@/data/preferences";
import { findEntryRule } from "@/domain/entry-rules";

import { formatProvenance } from "../format";
import { LinkRow } from "../LinkRow";

type Entry = Guide["entry"];

function ArrivalCardRow({ card }: { card: NonNullable<Entry["arrivalCard"]> }): ReactNode {
  const dayCount = card.opensDaysBefore;
  return (
    <>
      <LinkRow
        testID="arrival-card"
        title={card.name}
        description={dayCount ? t("handbook.guide.arrivalCardOpens", { count: dayCount }) : null}
        leading={<IconTile icon="reader" color="shopping" size={36} />}
        url={card.url}
      />
      <View className="gap-1.5 px-3.5 pb-3">
        {card.note !== null && <Text variant="caption">{card.note}</Text>}
        <Text variant="badge" weight={500} color="textSecondary">
          {formatProvenance(card)}
        </Text>
      </View>
    </>
  );
}

export function EntryLinks({ entry }: { entry: Entry }): ReactNode {
  const [passportCountry] = usePreference("passportCountry");
  const monthCount = entry.passportValidityMonths;
  return (
    <RowGroup>
      <LinkRow
        testID="official-site"
        title={t("handbook.guide.officialSite")}
        description={monthCount ? t("handbook.guide.passportValidity", { count: monthCount }) : null}
        leading={<IconTile icon="globe-outline" color="primary" size={36} />}
        url={findEntryRule(entry.rules, passportCountry)?.officialUrl ?? entry.officialUrl}
      />
      {entry.arrivalCard && <ArrivalCardRow card={entry.arrivalCard} />}
    </RowGroup>
  );
}
