import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";

import { Banner, Card, IconTile, ListRow, Text } from "@/components";
import type { Guide } from "@/data/content";
import type { GuideSection } from "@/domain/guides";

import { EntryRuleCard } from "../passport/EntryRuleCard";
import { EmergencyNumbers } from "../tools/EmergencyNumbers";
import { EntryLinks } from "./EntryLinks";
import { QuickFacts } from "./QuickFacts";
import { UpcomingHolidays } from "./UpcomingHolidays";

/** An editor starts a country's summary with these words to have it shown as a warning. */
const TRAVEL_WARNING_PREFIX = "Travel warning";

function GuideSummary({ summary }: { summary: string }): ReactNode {
  if (summary.startsWith(TRAVEL_WARNING_PREFIX))
    return <Banner testID="travel-warning" tone="danger" icon="warning" message={summary} />;
  return (
    <Text variant="caption" color="textSecondary">
      {summary}
    </Text>
  );
}

/** The structured data that precedes a section's text. */
export function SectionFacts({ guide, section }: { guide: Guide; section: GuideSection }): ReactNode {
  switch (section) {
    case "visa":
      return (
        <>
          <GuideSummary summary={guide.summary} />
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
