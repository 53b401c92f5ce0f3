import { isDateInRange } from "../../dates";
import { getArrivalDate } from "../../itinerary";
import { findMajorHoliday } from "../../holidays";
import type { RuleContext } from "../context";
import type { Plan } from "../plan";
import type { Finding, LegItem } from "../types";

function listLegCountries({ countryStays }: Plan, { leg, dayId }: LegItem): string[] {
  const countries = [leg.from, leg.to].flatMap((endpoint) => endpoint?.destination?.country ?? []);
  if (countries.length > 0) return countries;
  return countryStays
    .filter(({ range }) => range && isDateInRange(dayId, range))
    .map(({ country }) => country);
}

export function findHolidayTravel({ plan, guides, today }: RuleContext): Finding<"holidayTravel">[] {
  return plan.legItems.flatMap((item) => {
    if (item.dayId < today) return [];
    const holiday = findMajorHoliday(guides, listLegCountries(plan, item), {
      startDate: item.dayId,
      endDate: getArrivalDate(item),
    });
    if (!holiday) return [];
    return {
      type: "holidayTravel",
      id: `holidayTravel:${item.id}:${holiday.name}`,
      severity: "warning",
      date: item.dayId,
      item,
      holiday,
    };
  });
}
