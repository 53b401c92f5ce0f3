import ICAL from "ical.js";

import type { Trip } from "@/data/repositories/trips";
import { addDays, parseZonedDateTime } from "@/domain/dates";
import {
  buildSchedule,
  getArrivalDate,
  getCheckOutDate,
  resolveItemZones,
  type Itinerary,
  type TimeZone,
  type ZonedItem,
} from "@/domain/itinerary";
import { listItemFacts } from "@/features/itinerary";

// The calendar is built as jCal (RFC 7265), which ical.js escapes, folds and writes as iCalendar.
type Property = [name: string, parameters: Record<string, string>, type: string, value: unknown];
type Component = [name: string, properties: Property[], components: Component[]];

const SECONDS_PER_MINUTE = 60;
const DEFAULT_DURATION: Property = ["duration", {}, "duration", "PT1H"];

function createText(name: string, text: string): Property {
  // iCalendar text has an escape for a line feed, and allows no other control character but a tab.
  return [name, {}, "text", text.replace(/\r\n?/g, "\n").replace(/[^\P{Cc}\n\t]/gu, "")];
}

function createDateTime(name: string, date: string, time: string, zone: TimeZone | null): Property {
  return [name, zone ? { tzid: zone.timeZone } : {}, "date-time", `${date}T${time}:00`];
}

function createEnd({ item, startZone, endZone }: ZonedItem, startTime: string): Property {
  const arrivalTime = item.leg?.arrivalTime;
  // An event must end after it starts, and either both of its times have a zone or neither has.
  if (!arrivalTime || (startZone === null) !== (endZone === null)) return DEFAULT_DURATION;
  const arrivalDate = getArrivalDate(item);
  const isAfterStart =
    parseZonedDateTime(arrivalDate, arrivalTime, endZone?.utcOffsetMinutes ?? 0) >
    parseZonedDateTime(item.dayId, startTime, startZone?.utcOffsetMinutes ?? 0);
  return isAfterStart ? createDateTime("dtend", arrivalDate, arrivalTime, endZone) : DEFAULT_DURATION;
}

function createPeriod(zonedItem: ZonedItem): Property[] {
  const { item, startZone } = zonedItem;
  if (item.time !== null && item.kind !== "stay")
    return [createDateTime("dtstart", item.dayId, item.time, startZone), createEnd(zonedItem, item.time)];
  const exclusiveEndDate = item.kind === "stay" ? getCheckOutDate(item) : addDays(getArrivalDate(item), 1);
  return [
    ["dtstart", {}, "date", item.dayId],
    ["dtend", {}, "date", exclusiveEndDate],
  ];
}

function createEvent(tripId: string, zonedItem: ZonedItem, now: Date): Component {
  const { item } = zonedItem;
  const { place, leg } = item;
  const description = listItemFacts(item).join("\n");
  const location = place ? [place.name, place.address].filter(Boolean).join(", ") : leg?.from?.name;
  const properties: Property[] = [
    // A duplicated trip keeps its item ids.
    createText("uid", `${item.id}@${tripId}`),
    ["dtstamp", {}, "date-time", ICAL.Time.fromJSDate(now, true).toString()],
    createText("summary", item.title),
    ...createPeriod(zonedItem),
  ];
  if (description) properties.push(createText("description", description));
  if (location) properties.push(createText("location", location));
  if (place) properties.push(["geo", {}, "float", [place.lat, place.lon]]);
  return ["vevent", properties, []];
}

function createTimeZone({ timeZone, utcOffsetMinutes }: TimeZone): Component {
  const offset = ICAL.UtcOffset.fromSeconds(utcOffsetMinutes * SECONDS_PER_MINUTE).toString();
  const observance: Property[] = [
    createDateTime("dtstart", "1970-01-01", "00:00", null),
    ["tzoffsetfrom", {}, "utc-offset", offset],
    ["tzoffsetto", {}, "utc-offset", offset],
  ];
  return ["vtimezone", [createText("tzid", timeZone)], [["standard", observance, []]]];
}

/** Returns an iCalendar file. A time whose zone is unknown is floating, so a calendar shows it unchanged. */
export function formatPlanCalendar(
  trip: Pick<Trip, "id" | "name" | "startDate" | "endDate" | "countries">,
  itinerary: Itinerary,
  now: Date,
): string {
  const zonedItems = resolveItemZones(buildSchedule(trip, itinerary).days, trip.countries);
  const zones = zonedItems
    .flatMap(({ startZone, endZone }) => [startZone, endZone])
    .filter((zone) => zone !== null);
  const uniqueZones = [...new Map(zones.map((zone) => [zone.timeZone, zone])).values()];
  const calendar: Component = [
    "vcalendar",
    [
      createText("version", "2.0"),
      createText("prodid", "-//Slowboat//Trip plan//EN"),
      createText("x-wr-calname", trip.name),
    ],
    [
      ...uniqueZones.map(createTimeZone),
      ...zonedItems.map((zonedItem) => createEvent(trip.id, zonedItem, now)),
    ],
  ];
  return ICAL.stringify(calendar);
}
