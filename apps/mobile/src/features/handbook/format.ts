import { t } from "i18next";

import type { EntryRule, Source } from "@/data/content";
import { formatDate } from "@/i18n";

/** Returns a headline such as "45 days, no visa". */
export function formatEntryRule({ kind, maxStayDays }: Pick<EntryRule, "kind" | "maxStayDays">): string {
  if (maxStayDays === null) return t(`handbook.entryRule.kinds.${kind}`);
  return t(`handbook.entryRule.kindsWithStay.${kind}`, {
    stay: t("common.units.days", { count: maxStayDays }),
  });
}

/** `date` is `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export function formatSourceDate(date: string): string {
  const [year, month, day] = date.split("-");
  if (day) return formatDate(date, "dayMonthYear");
  return month ? formatDate(`${date}-01`, "monthYear") : year;
}

/** Names the source of a fact and its date, and says if the fact is an estimate. */
export function formatProvenance({
  source,
  isEstimate,
}: {
  source: Source | null;
  isEstimate?: boolean;
}): string {
  if (!source) return t("handbook.source.estimate");
  return t(isEstimate ? "handbook.source.estimateFrom" : "handbook.source.sourced", {
    source: source.date ? `${source.name}, ${formatSourceDate(source.date)}` : source.name,
  });
}
