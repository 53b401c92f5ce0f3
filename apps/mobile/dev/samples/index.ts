import { getDatabase, type WriteContext } from "@/data/database";
import { appendItems, saveDay } from "@/data/repositories/itinerary";
import { insertMember, listMembers } from "@/data/repositories/members";
import { createTrip, type Trip, type TripWithMembers } from "@/data/repositories/trips";
import { addDays, formatIsoDate } from "@/domain/dates";
import type { ItineraryDay, NewItem } from "@/domain/itinerary";
import type { Services } from "@/services";

import { addSampleDocuments } from "./documents";
import { addSampleExpenses } from "./expenses";
import { addSampleItinerary } from "./itinerary";
import { addSampleLists } from "./lists";
import { createRandom, SAMPLE_SIZES, type SampleKind } from "./sample";

const MEMBER_NAMES = [
  "Alex",
  "Mia",
  "Tom",
  "Linh",
  "Noor",
  "Sam",
  "Ines",
  "Kai",
  "Yuki",
  "Omar",
  "Bea",
  "Đức",
];
/** Today is day 4 of a sample trip. */
const ELAPSED_DAY_COUNT = 3;

export interface SampleOptions {
  kind?: SampleKind;
  seed?: number;
  /** Overrides columns of the trip. */
  trip?: Partial<Omit<Trip, "id" | "selfMemberId">>;
  /** The first name is the traveller's. */
  memberNames?: string[];
  days?: ItineraryDay[];
  items?: NewItem[];
}

async function insertTrip(
  context: WriteContext,
  kind: SampleKind,
  options: SampleOptions,
): Promise<TripWithMembers> {
  const { dayCount, memberCount } = SAMPLE_SIZES[kind];
  const [ownerName, ...companionNames] = options.memberNames ?? MEMBER_NAMES.slice(0, memberCount);
  const startDate = options.trip?.startDate ?? addDays(formatIsoDate(context.now), -ELAPSED_DAY_COUNT);
  const trip = await createTrip(context, {
    name: "Vietnam north to south",
    startDate,
    endDate: addDays(startDate, dayCount - 1),
    countries: ["VN"],
    baseCurrency: "USD",
    budgetMinor: kind === "blank" ? null : 150_000,
    cover: "karst-bay",
    ownerName,
    ...options.trip,
  });
  for (const [index, displayName] of companionNames.entries()) {
    await insertMember(
      { ...context, now: context.now + index + 1 },
      { tripId: trip.id, id: context.createId(), displayName, role: "member" },
    );
  }
  for (const { id, ...day } of options.days ?? []) await saveDay(context, { tripId: trip.id, id }, day);
  await appendItems(context, trip.id, options.items ?? []);
  return { trip, members: await listMembers(context.db, trip.id) };
}

export async function loadSampleTrip(services: Services, options: SampleOptions = {}): Promise<Trip> {
  const { kind = "blank", seed = 1 } = options;
  const { trip, members } = await getDatabase(services).write((context) =>
    insertTrip(context, kind, options),
  );
  if (kind === "blank") return trip;

  const context = { services, kind, trip, members, random: createRandom(seed) };
  await addSampleItinerary(context);
  await addSampleExpenses(context);
  await addSampleLists(context);
  await addSampleDocuments(context);
  return trip;
}
