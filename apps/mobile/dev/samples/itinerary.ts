import { getDatabase } from "@/data/database";
import { appendItems, saveDay } from "@/data/repositories/itinerary";
import { listDates } from "@/domain/dates";
import type { DestinationRef, ItemPlace } from "@/domain/itinerary";

import { SAMPLE_DESTINATIONS, SAMPLE_PLACES } from "./itinerary-catalog";
import { buildPlaceEntry, buildSampleLeg, type SampleDay, type SampleEntry } from "./itinerary-entries";
import { SHOWCASE_DAYS } from "./itinerary-showcase";
import { SAMPLE_SIZES, type Random, type SampleContext } from "./sample";

const ACTIVITY_TITLES = [
  "Cooking class",
  "Rent bicycles",
  "Sunrise hike",
  "Massage",
  "Free walking tour from the hostel",
];
const TEXT_TITLES = [
  "Laundry",
  "Top up the SIM card",
  "Call home",
  "Ask reception to keep the big bags until the evening",
];
const NOTES = [
  null,
  null,
  null,
  "Cash only",
  "Book the day before",
  "Closed over lunch, so go in the morning and bring water",
];
const RIDES = [
  { name: "Bus", mode: "bus", time: "17:00", arrivalTime: "21:30", arrivalDayOffset: 0 },
  { name: "Van", mode: "van", time: "18:00", arrivalTime: null, arrivalDayOffset: 0 },
  { name: "Sleeper bus", mode: "sleeperBus", time: "22:00", arrivalTime: "05:30", arrivalDayOffset: 1 },
  { name: "Train", mode: "train", time: "20:15", arrivalTime: "08:40", arrivalDayOffset: 1 },
] as const;

function generateRide(random: Random, from: DestinationRef, to: DestinationRef): SampleEntry {
  const { name, time, ...fields } = random.drawElement(RIDES);
  return {
    kind: "transport",
    title: `${name} to ${to.name}`,
    time,
    leg: buildSampleLeg(from.id, to.id, fields),
  };
}

function drawPlace(random: Random, destination: DestinationRef | null, isStay: boolean): ItemPlace {
  return random.drawElement(
    SAMPLE_PLACES.filter(
      (place) => place.destination === destination && (place.category === "stay") === isStay,
    ),
  );
}

/** Returns an entry that precedes the day's other entries. */
function generateEntry(random: Random, { destination, entries }: SampleDay): SampleEntry {
  const kind = random.drawElement(["place", "place", "place", "activity", "text"] as const);
  if (kind === "text") return { kind, title: random.drawElement(TEXT_TITLES) };
  const hour = 16 - entries.length;
  const time =
    hour >= 6 && random.drawInteger(0, 3) > 0
      ? `${String(hour).padStart(2, "0")}:${random.drawElement(["00", "15", "30"])}`
      : null;
  const fields = { time, note: random.drawElement(NOTES) };
  if (kind === "activity") return { kind, title: random.drawElement(ACTIVITY_TITLES), ...fields };
  return buildPlaceEntry(drawPlace(random, destination, false), fields);
}

/** Each destination gets a few days, a stay on the first and a ride onward on the last. */
function generateDays(random: Random, dayCount: number, itemCount: number): SampleDay[] {
  const days: SampleDay[] = [];
  for (let index = 0; days.length < dayCount; index++) {
    const [destination, nextDestination] = [index, index + 1].map(
      (value) => SAMPLE_DESTINATIONS[value % SAMPLE_DESTINATIONS.length],
    );
    const length = Math.min(random.drawInteger(2, 5), dayCount - days.length);
    const visit = Array.from({ length }, (): SampleDay => ({ destination, title: null, entries: [] }));
    visit[0].entries.push(
      buildPlaceEntry(drawPlace(random, destination, true), { nightCount: Math.max(1, length - 1) }),
    );
    days.push(...visit);
    if (days.length < dayCount)
      visit[length - 1].entries.push(generateRide(random, destination, nextDestination));
  }
  for (let count = days.flatMap((day) => day.entries).length; count < itemCount; count++) {
    const day = random.drawElement(days);
    day.entries.unshift(generateEntry(random, day));
  }
  return days;
}

export async function addSampleItinerary({ services, kind, trip, random }: SampleContext): Promise<void> {
  const dates = listDates(trip);
  const days =
    kind === "showcase"
      ? SHOWCASE_DAYS.slice(0, dates.length)
      : generateDays(random, dates.length, SAMPLE_SIZES[kind].itemCount);
  await getDatabase(services).write(async (context) => {
    await appendItems(
      context,
      trip.id,
      days.flatMap(({ entries }, index) => entries.map((entry) => ({ ...entry, dayId: dates[index] }))),
    );
    for (const [index, { title, destination }] of days.entries())
      await saveDay(context, { tripId: trip.id, id: dates[index] }, { title, destination });
  });
}
