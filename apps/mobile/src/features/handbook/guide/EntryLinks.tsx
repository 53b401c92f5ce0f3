import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile, RowGroup } from "@/components";
import type { Guide } from "@/data/content";
import { usePreference } from "@/data/preferences";
import { findEntryRule } from "@/domain/entry-rules";

import { formatProvenance } from "../format";
import { LinkRow } from "../LinkRow";

type Entry = Guide["entry"];

function ArrivalCardRow({ card }: { card: NonNullable<Entry["arrivalCard"]> }): ReactNode {
  const { t } = useTranslation();
  const opening =
    card.opensDaysBefore && t("handbook.guide.arrivalCardOpens", { count: card.opensDaysBefore });
  return (
    <LinkRow
      testID="arrival-card"
      title={card.name}
      description={[opening, card.note, formatProvenance(card)].filter(Boolean).join(" ")}
      leading={<IconTile icon="reader" color="shopping" size={36} />}
      url={card.url}
    />
  );
}

export function EntryLinks({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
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
