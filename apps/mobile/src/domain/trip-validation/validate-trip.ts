import { compareStrings } from "../ordering";
import { createRuleContext, type RuleContext } from "./context";
import { findBorderProblems } from "./rules/borders";
import { findMissingDownloads } from "./rules/downloads";
import {
  findAdvanceVisas,
  findArrivalCards,
  findExpiringPassports,
  findMissingPassport,
  findOverstays,
  findUnknownRules,
} from "./rules/entry";
import { findHolidayTravel } from "./rules/holidays";
import { findMissingLodging } from "./rules/lodging";
import { findLegOverlaps, findMissingTransport } from "./rules/transport";
import type { Finding, MissingDownloads, Severity, ValidationInput } from "./types";
import type { VisaStay } from "./visa-days";

const RULES: ((context: RuleContext) => Finding[])[] = [
  findOverstays,
  findExpiringPassports,
  findAdvanceVisas,
  findMissingPassport,
  findUnknownRules,
  findArrivalCards,
  findBorderProblems,
  findMissingTransport,
  findLegOverlaps,
  findMissingLodging,
  findHolidayTravel,
  findMissingDownloads,
];

const SEVERITY_RANKS: Record<Severity, number> = { error: 0, warning: 1, info: 2 };

export interface TripValidation {
  visaStays: VisaStay[];
  /** Sorted by severity, then by date. */
  findings: Finding[];
  /** Null if the trip is ready for use offline. Set even when `findings` omits it. */
  missingDownloads: MissingDownloads | null;
  isPlanEmpty: boolean;
}

function compareFindings(first: Finding, second: Finding): number {
  return (
    SEVERITY_RANKS[first.severity] - SEVERITY_RANKS[second.severity] ||
    compareStrings(first.date, second.date)
  );
}

/** A finished trip has no findings, and an empty plan has none of severity `info`. */
export function validateTrip(input: ValidationInput): TripValidation {
  const context = createRuleContext(input);
  const isPlanEmpty = context.plan.isEmpty;
  const results = input.today > input.trip.endDate ? [] : RULES.flatMap((applyRule) => applyRule(context));
  // A day that alternates between two destinations yields the same finding more than once.
  const findings = [...new Map(results.map((finding) => [finding.id, finding])).values()];
  return {
    visaStays: context.visaStays,
    findings: findings.filter(({ severity }) => !isPlanEmpty || severity !== "info").sort(compareFindings),
    missingDownloads: findings.find((finding) => finding.type === "missingDownloads") ?? null,
    isPlanEmpty,
  };
}
