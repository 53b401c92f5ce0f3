import { t } from "i18next";

import type { VisaStay } from "@/domain/trip-validation";
import { formatDate } from "@/i18n";

/** Says what the stay's limit is based on, or why it is unknown. */
export function formatLimitBasis(
  { isCitizen, limit, rule, requirements }: VisaStay,
  passportCountry: string | null,
): string {
  if (isCitizen) return t("tripCheck.visa.citizen");
  if (limit?.isStamped)
    return t("tripCheck.visa.stamped", { date: formatDate(limit.lastPermittedDate, "dayMonth") });
  if (passportCountry === null) return t("tripCheck.visa.noPassport");
  if (!requirements) return t("tripCheck.visa.noGuide");
  if (!rule) return t("tripCheck.visa.noRule");

  const ruleText =
    rule.kind === "visaFree" ? t("tripCheck.visa.visaFree") : t(`handbook.entryRule.kinds.${rule.kind}`);
  if (rule.maxStayDays === null) return t("tripCheck.visa.noLimit", { rule: ruleText });
  return rule.isEstimate ? t("tripCheck.visa.estimate", { rule: ruleText }) : ruleText;
}
