import type { BorderProblem, CrossingRules, EntryKind } from "../borders";
import type { DateRange } from "../dates";
import type { DestinationRef, ItemLeg, ItineraryItem } from "../itinerary";
import type { HolidayCalendar, MajorHoliday } from "../holidays";
import type { Plan } from "./plan";

export interface TripOutline extends DateRange {
  countries: string[];
}

export type LegItem = ItineraryItem & { leg: ItemLeg };

export interface VisaRule {
  passports: string[];
  kind: EntryKind;
  maxStayDays: number | null;
  note: string | null;
  officialUrl: string | null;
  isEstimate: boolean;
}

interface ArrivalCard {
  name: string;
  url: string;
  opensDaysBefore: number | null;
  note: string | null;
}

/** The fields of a country guide that the rules read. */
export interface CountryRules extends HolidayCalendar {
  entry: {
    officialUrl: string;
    passportValidityMonths: number | null;
    arrivalCard: ArrivalCard | null;
    rules: VisaRule[];
  };
}

export interface Passport {
  id: string;
  title: string;
  expiryDate: string;
}

export interface VisaInput {
  passportCountry: string | null;
  /** The guides that are on the device. */
  guides: readonly CountryRules[];
  /** The last permitted date stamped in the passport, by stay id. */
  stampDates: Partial<Record<string, string>>;
}

export interface ValidationInput extends VisaInput {
  trip: TripOutline;
  plan: Plan;
  today: string;
  passports: readonly Passport[];
  borderCrossings: readonly CrossingRules[];
  packCountries: readonly string[];
  missingMapAreaIds: string[];
  documents: readonly { id: string; localPath: string | null }[];
}

export interface MissingDownloads {
  countries: string[];
  mapAreaIds: string[];
  documentIds: string[];
}

export type Severity = "error" | "warning" | "info";

interface FindingDetails {
  overstay: { country: string; excessDayCount: number; lastPermittedDate: string; isStamped: boolean };
  advanceVisa: { country: string; entryDate: string | null; rule: VisaRule; url: string };
  arrivalCard: { country: string; entryDate: string; card: ArrivalCard; pendingOpenDate: string | null };
  missingPassport: object;
  unknownRule: { country: string; url: string };
  passportValidity: { country: string; passport: Passport; requiredMonthCount: number; requiredDate: string };
  /** `crossing` is null if the leg does not name one. */
  border: {
    item: LegItem;
    from: DestinationRef;
    to: DestinationRef;
    crossing: CrossingRules | null;
    reason: BorderProblem["reason"];
  };
  missingTransport: { from: DestinationRef; to: DestinationRef };
  legOverlap: { item: LegItem; previousItem: LegItem };
  /** `nightDestinations` has one element for each night, starting at `date`. */
  missingLodging: { nightDestinations: (DestinationRef | null)[] };
  holidayTravel: { item: LegItem; holiday: MajorHoliday };
  missingDownloads: MissingDownloads;
}

export type FindingType = keyof FindingDetails;

export type Finding<Type extends FindingType = FindingType> = {
  [Key in Type]: FindingDetails[Key] & {
    type: Key;
    /** Identifies a dismissal, so it changes when the problem changes. */
    id: string;
    severity: Severity;
    /** The day that the finding concerns. */
    date: string;
  };
}[Type];
