import { t } from "i18next";
import type { ReactNode } from "react";

import { Banner, useDialogs } from "@/components";
import type { BorderCrossing, Guide } from "@/data/content";
import { usePreference } from "@/data/preferences";
import { findBorderProblem } from "@/domain/borders";
import { findEntryRule } from "@/domain/entry-rules";
import { formatEntryRule, formatProvenance, openVisaGuide, useSelectPassport } from "@/features/handbook";
import { getCountryName } from "@/i18n";

/** Says what the traveller's passport needs to enter `country` at `crossing`. */
export function BorderNotice({
  crossing,
  country,
  guide,
}: {
  crossing: BorderCrossing;
  country: string;
  guide: Guide | undefined;
}): ReactNode {
  const dialogs = useDialogs();
  const selectPassport = useSelectPassport();
  const [passport] = usePreference("passportCountry");
  const rule = findEntryRule(guide?.entry.rules ?? [], passport);
  const problem = findBorderProblem(crossing, country, rule?.kind ?? null);
  const names = { country: getCountryName(country), crossing: crossing.name };
  const title = t("transport.detail.border", names);

  function describeRule(): string | null {
    if (rule) return t("transport.detail.entryRule", { ...names, rule: formatEntryRule(rule) });
    if (passport === country) return null;
    return t(passport ? "transport.detail.unknownRule" : "transport.detail.noPassport", names);
  }

  const showDetails = (): Promise<void> =>
    dialogs.showMenu({
      title,
      message: [crossing.hours, crossing.notes, rule?.note, formatProvenance(crossing)]
        .filter(Boolean)
        .join("\n\n"),
      actions: [
        {
          id: "guide",
          label: t("transport.detail.guide", names),
          icon: "book-outline",
          onPress: () => openVisaGuide(country),
        },
        {
          id: "passport",
          label: t("transport.detail.choosePassport"),
          icon: "id-card-outline",
          onPress: selectPassport,
        },
      ],
    });

  const message = [
    `${title}.`,
    describeRule(),
    problem && t(`tripCheck.border.${problem.reason}.message`, names),
  ]
    .filter(Boolean)
    .join(" ");
  return (
    <Banner
      testID="border-notice"
      icon="id-card-outline"
      tone={problem?.isBlocking ? "danger" : "warning"}
      message={message}
      onPress={showDetails}
    />
  );
}
