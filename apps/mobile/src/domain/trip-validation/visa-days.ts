import { addDays, countDays, getDayOffset, isDateInRange, type DateRange } from "../dates";
import { findEntryRule } from "../entry-rules";
import type { CountryStay } from "./country-stays";
import type { CountryRules, VisaInput, VisaRule } from "./types";

export interface StayLimit {
  lastPermittedDate: string;
  permittedDayCount: number;
  /** The planned days after `lastPermittedDate`. */
  excessDayCount: number;
  isStamped: boolean;
}

export interface VisaStay extends CountryStay {
  requirements: CountryRules["entry"] | null;
  rule: VisaRule | null;
  isCitizen: boolean;
  /** Null means unknown, unless `isCitizen` is set. */
  limit: StayLimit | null;
}

function createLimit(range: DateRange, lastPermittedDate: string, isStamped: boolean): StayLimit {
  return {
    lastPermittedDate,
    permittedDayCount: countDays({ startDate: range.startDate, endDate: lastPermittedDate }),
    excessDayCount: Math.max(0, getDayOffset(lastPermittedDate, range.endDate)),
    isStamped,
  };
}

function computeLimit(
  range: DateRange,
  rule: VisaRule | null,
  stampDate: string | undefined,
): StayLimit | null {
  // After the trip has moved, a stamp that ends before the entry day belongs to an earlier entry.
  if (stampDate !== undefined && stampDate >= range.startDate) return createLimit(range, stampDate, true);
  return rule?.maxStayDays ? createLimit(range, addDays(range.startDate, rule.maxStayDays - 1), false) : null;
}

export function computeVisaStays(
  stays: readonly CountryStay[],
  { passportCountry, guides, stampDates }: VisaInput,
): VisaStay[] {
  return stays.map((stay) => {
    const isCitizen = stay.country === passportCountry;
    const requirements = guides.find((guide) => guide.country === stay.country)?.entry ?? null;
    const rule = isCitizen ? null : findEntryRule(requirements?.rules ?? [], passportCountry);
    const limit = stay.range && !isCitizen ? computeLimit(stay.range, rule, stampDates[stay.id]) : null;
    return { ...stay, requirements, rule, isCitizen, limit };
  });
}

export function isLimitUnknown({ isCitizen, limit, rule }: VisaStay): boolean {
  return !isCitizen && !limit && !rule?.maxStayDays;
}

/** On the day of a border crossing, returns the stay that begins, unless the one that ends is at its limit. */
export function findCurrentStay(stays: readonly VisaStay[], today: string): VisaStay | null {
  const currentStays = stays.filter(({ range }) => range && isDateInRange(today, range));
  return (
    currentStays.find(({ limit }) => limit && limit.lastPermittedDate <= today) ?? currentStays.at(-1) ?? null
  );
}

/** Returns the stays abroad whose entry is still ahead. A stamp proves that the entry has happened. */
export function listPendingEntries(stays: readonly VisaStay[], today: string): VisaStay[] {
  return stays.filter(({ isCitizen, range, limit }) => {
    if (isCitizen) return false;
    return !range || range.startDate > today || (range.startDate === today && !limit?.isStamped);
  });
}
