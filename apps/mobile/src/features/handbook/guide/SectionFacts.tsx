import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, IconTile, ListRow, Text } from "@/components";
import type { Guide } from "@/data/content";
import type { GuideSection } from "@/domain/guides";

import { EntryRuleCard } from "../passport/EntryRuleCard";
import { EmergencyNumbers } from "../tools/EmergencyNumbers";
import { EntryLinks } from "./EntryLinks";
import { QuickFacts } from "./QuickFacts";
import { UpcomingHolidays } from "./UpcomingHolidays";

/** The structured data that precedes a section's text. */
export function SectionFacts({ guide, section }: { guide: Guide; section: GuideSection }): ReactNode {
  const { t } = useTranslation();
  switch (section) {
    case "visa":
      // The summary opens the guide, because it carries a country's travel warning.
      return (
        <>
          <Text variant="caption" weight={600}>
            {guide.summary}
          </Text>
          <QuickFacts guide={guide} />
          <EntryRuleCard guide={guide} />
          <EntryLinks entry={guide.entry} />
        </>
      );
    case "safety":
      return <EmergencyNumbers numbers={guide.emergencyNumbers} />;
    case "plugs":
      return <QuickFacts guide={guide} />;
    case "food":
      return (
        <Card>
          <ListRow
            testID="open-phrases"
            hasChevron
            title={t("handbook.guide.phrasesLink", { language: guide.language })}
            subtitle={t("handbook.guide.phrasesLinkHint")}
            leading={<IconTile icon="chatbubbles" color="stay" />}
            onPress={() => router.push(`/tools/phrases?country=${guide.country}`)}
          />
        </Card>
      );
    case "holidays":
      return <UpcomingHolidays holidays={guide.holidays} />;
    default:
      return null;
  }
}
