import type { ScheduleDay } from "./schedule";
import type { DestinationRef, ItineraryItem } from "./types";

/** No zone of the region has daylight saving time, so one offset describes it. */
export type TimeZone = Pick<DestinationRef, "timeZone" | "utcOffsetMinutes">;

export interface ZonedItem {
  item: ItineraryItem;
  /** Null if the plan does not say where the traveller is. */
  startZone: TimeZone | null;
  endZone: TimeZone | null;
}

/** Indonesia is absent, because it spans three zones. */
const COUNTRY_ZONES: Record<string, TimeZone | undefined> = {
  VN: { timeZone: "Asia/Ho_Chi_Minh", utcOffsetMinutes: 420 },
  TH: { timeZone: "Asia/Bangkok", utcOffsetMinutes: 420 },
  LA: { timeZone: "Asia/Vientiane", utcOffsetMinutes: 420 },
  KH: { timeZone: "Asia/Phnom_Penh", utcOffsetMinutes: 420 },
  MY: { timeZone: "Asia/Kuala_Lumpur", utcOffsetMinutes: 480 },
  SG: { timeZone: "Asia/Singapore", utcOffsetMinutes: 480 },
  PH: { timeZone: "Asia/Manila", utcOffsetMinutes: 480 },
  BN: { timeZone: "Asia/Brunei", utcOffsetMinutes: 480 },
  MM: { timeZone: "Asia/Yangon", utcOffsetMinutes: 390 },
  TL: { timeZone: "Asia/Dili", utcOffsetMinutes: 540 },
};

function findCommonZone(countries: string[]): TimeZone | null {
  const zones = countries.map((country) => COUNTRY_ZONES[country]);
  return (zones.every((zone) => zone?.utcOffsetMinutes === zones[0]?.utcOffsetMinutes) && zones[0]) || null;
}

/** Follows the traveller through the plan, and returns each item with the zones in which it starts and ends. */
export function resolveItemZones(days: ScheduleDay[], countries: string[]): ZonedItem[] {
  let currentZone = findCommonZone(countries);
  return days.flatMap(({ items, destination }) => {
    // A day's destination is where it ends, so before a leg the previous day's zone still applies.
    const hasLeg = items.some((item) => item.leg !== null);
    currentZone = hasLeg ? (currentZone ?? destination) : (destination ?? currentZone);

    return items.map((item, index) => {
      const nextLeg = items.slice(index).find(({ leg }) => leg !== null)?.leg;
      const startZone = item.place?.destination ?? nextLeg?.from?.destination ?? currentZone;
      const { leg } = item;
      currentZone = leg ? (leg.to?.destination ?? destination ?? startZone) : startZone;
      // A flight's typed endpoint can be anywhere in the world.
      if (leg?.mode === "flight")
        return { item, startZone: leg.from?.destination ?? null, endZone: leg.to?.destination ?? null };
      return { item, startZone, endZone: currentZone };
    });
  });
}
