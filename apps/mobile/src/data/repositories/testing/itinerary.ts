import { loadSampleTrip } from "@dev/samples";
import { createTestServices } from "@dev/testing/services";
import { getDatabase } from "@/data/database";
import { groupByKey } from "@/domain/collections";

import { getItinerary } from "../itinerary";
import { getTripRange } from "../trip-dates";

/** Stores a trip, by default from 1 to 5 March 2027, and returns accessors for its plan. */
export async function createPlan(options) {
  const services = await createTestServices();
  const { id: tripId } = await loadSampleTrip(services, options);
  const { read, write } = getDatabase(services);
  const readItinerary = () => read((db) => getItinerary(db, tripId));
  return {
    tripId,
    write,
    readItinerary,
    readRange: () => read((db) => getTripRange(db, tripId)),
    readItem: async (title) => (await readItinerary()).items.find((item) => item.title === title),
    async readTitlesByDay() {
      const groups = groupByKey((await readItinerary()).items, (item) => item.dayId);
      return Object.fromEntries(
        [...groups].map(([dayId, items]) => [dayId, items.map((item) => item.title)]),
      );
    },
  };
}
