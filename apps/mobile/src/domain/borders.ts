export type EntryKind = "visaFree" | "visaOnArrival" | "eVisa" | "eVisaOrVisaOnArrival" | "visaRequired";

type VisaType = "eVisa" | "visaOnArrival";
type VisaAcceptance = "accepted" | "refused" | "unknown" | "notRequired";

/** The fields of a catalog border crossing that the rules read. */
export interface CrossingRules {
  id: string;
  name: string;
  status: "open" | "closed" | "restricted";
  notes: string | null;
  /** Each side describes entering its country. */
  sides: ({ country: string } & Record<VisaType, VisaAcceptance>)[];
}

export interface BorderProblem {
  reason: "closed" | "restricted" | `${VisaType}Refused` | "bothRefused" | "acceptanceUnknown";
  /** False if the traveller may still be able to cross, for example with the other type of visa. */
  isBlocking: boolean;
}

const VISA_TYPES: Record<EntryKind, VisaType[]> = {
  visaFree: [],
  visaRequired: [],
  eVisa: ["eVisa"],
  visaOnArrival: ["visaOnArrival"],
  eVisaOrVisaOnArrival: ["eVisa", "visaOnArrival"],
};

/** Checks entering `country` at `crossing`. A null `entryKind` is an unknown rule, for which only the status is checked. */
export function findBorderProblem(
  crossing: CrossingRules,
  country: string,
  entryKind: EntryKind | null,
): BorderProblem | null {
  if (crossing.status === "closed") return { reason: "closed", isBlocking: true };

  const side = crossing.sides.find((candidate) => candidate.country === country);
  const visaTypes = entryKind ? VISA_TYPES[entryKind] : [];
  const refusedTypes = visaTypes.filter((type) => side?.[type] === "refused");
  if (refusedTypes.length > 0) {
    return {
      reason: refusedTypes.length > 1 ? "bothRefused" : `${refusedTypes[0]}Refused`,
      isBlocking: refusedTypes.length === visaTypes.length,
    };
  }
  if (crossing.status === "restricted") return { reason: "restricted", isBlocking: false };
  if (visaTypes.some((type) => side?.[type] === "unknown"))
    return { reason: "acceptanceUnknown", isBlocking: false };
  return null;
}

export function listCrossingsBetween<Crossing extends CrossingRules>(
  crossings: readonly Crossing[],
  countries: [string, string],
): Crossing[] {
  return crossings.filter(({ sides }) =>
    countries.every((country) => sides.some((side) => side.country === country)),
  );
}
