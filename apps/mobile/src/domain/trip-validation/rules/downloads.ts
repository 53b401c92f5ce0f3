import type { RuleContext } from "../context";
import type { Finding } from "../types";

export function findMissingDownloads({
  plan,
  trip,
  packCountries,
  missingMapAreaIds,
  documents,
}: RuleContext): Finding<"missingDownloads">[] {
  const tripCountries = new Set(plan.countryStays.map(({ country }) => country));
  const countries = [...tripCountries].filter((country) => !packCountries.includes(country));
  const documentIds = documents.filter(({ localPath }) => localPath === null).map(({ id }) => id);
  const missingIds = [...countries, ...missingMapAreaIds, ...documentIds];
  if (missingIds.length === 0) return [];
  return [
    {
      type: "missingDownloads",
      id: `missingDownloads:${missingIds.sort().join()}`,
      severity: documentIds.length > 0 ? "warning" : "info",
      date: trip.startDate,
      countries,
      mapAreaIds: missingMapAreaIds,
      documentIds,
    },
  ];
}
