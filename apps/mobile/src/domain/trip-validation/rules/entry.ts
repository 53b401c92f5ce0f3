import { addMonths } from "date-fns/addMonths";

import { addDays, clampDate, formatIsoDate, parseLocalDateTime } from "../../dates";
import type { RuleContext } from "../context";
import type { Finding } from "../types";
import { isLimitUnknown, listPendingEntries } from "../visa-days";

const DEFAULT_PASSPORT_VALIDITY_MONTHS = 6;

export function findOverstays({ visaStays, today }: RuleContext): Finding<"overstay">[] {
  return visaStays.flatMap(({ id, country, range, limit }) => {
    if (!range || !limit || limit.excessDayCount === 0 || range.endDate < today) return [];
    const { excessDayCount, lastPermittedDate, isStamped } = limit;
    return {
      type: "overstay",
      id: `overstay:${id}:${excessDayCount}`,
      severity: "error",
      date: lastPermittedDate,
      country,
      excessDayCount,
      lastPermittedDate,
      isStamped,
    };
  });
}

export function findAdvanceVisas({ visaStays, trip, today }: RuleContext): Finding<"advanceVisa">[] {
  return listPendingEntries(visaStays, today).flatMap(({ id, country, range, rule, requirements }) => {
    if (!requirements || (rule?.kind !== "eVisa" && rule?.kind !== "visaRequired")) return [];
    return {
      type: "advanceVisa",
      id: `advanceVisa:${id}:${rule.kind}`,
      severity: "warning",
      date: (range ?? trip).startDate,
      country,
      entryDate: range?.startDate ?? null,
      rule,
      url: rule.officialUrl ?? requirements.officialUrl,
    };
  });
}

export function findArrivalCards({ visaStays, today }: RuleContext): Finding<"arrivalCard">[] {
  return listPendingEntries(visaStays, today).flatMap(({ id, country, range, requirements }) => {
    const card = requirements?.arrivalCard;
    if (!card || !range) return [];
    const openDate = card.opensDaysBefore === null ? today : addDays(range.startDate, -card.opensDaysBefore);
    const isOpen = openDate <= today;
    return {
      type: "arrivalCard",
      // A finding dismissed before the form opens returns when it can be filled in.
      id: `arrivalCard:${id}:${isOpen ? "open" : "pending"}`,
      severity: isOpen ? "warning" : "info",
      date: range.startDate,
      country,
      entryDate: range.startDate,
      card,
      pendingOpenDate: isOpen ? null : openDate,
    };
  });
}

export function findMissingPassport({
  passportCountry,
  visaStays,
  trip,
}: RuleContext): Finding<"missingPassport">[] {
  if (passportCountry !== null || !visaStays.some(isLimitUnknown)) return [];
  return [{ type: "missingPassport", id: "missingPassport", severity: "info", date: trip.startDate }];
}

/** Reports each country once. A missing guide is reported by `findMissingDownloads`. */
export function findUnknownRules({
  passportCountry,
  visaStays,
  trip,
  today,
}: RuleContext): Finding<"unknownRule">[] {
  if (passportCountry === null) return [];
  const findings = new Map<string, Finding<"unknownRule">>();
  for (const { country, range, requirements, rule } of visaStays.filter(isLimitUnknown)) {
    const { startDate, endDate } = range ?? trip;
    if (!requirements || endDate < today || findings.has(country)) continue;
    findings.set(country, {
      type: "unknownRule",
      id: `unknownRule:${country}`,
      severity: "info",
      date: startDate,
      country,
      url: rule?.officialUrl ?? requirements.officialUrl,
    });
  }
  return [...findings.values()];
}

/** Reports each passport once, at the first entry that it is not valid for. */
export function findExpiringPassports({
  passports,
  visaStays,
  trip,
  today,
}: RuleContext): Finding<"passportValidity">[] {
  const entries = listPendingEntries(visaStays, today).map(({ country, range, requirements }) => {
    const date = range?.startDate ?? clampDate(today, trip);
    const requiredMonthCount = requirements?.passportValidityMonths ?? DEFAULT_PASSPORT_VALIDITY_MONTHS;
    const requiredDate = formatIsoDate(addMonths(parseLocalDateTime(date), requiredMonthCount));
    return { country, date, requiredMonthCount, requiredDate };
  });
  return passports.flatMap((passport) => {
    const entry = entries.find(({ requiredDate }) => passport.expiryDate < requiredDate);
    if (!entry) return [];
    return {
      type: "passportValidity",
      id: `passportValidity:${passport.id}:${entry.country}`,
      severity: "error",
      passport,
      ...entry,
    };
  });
}
