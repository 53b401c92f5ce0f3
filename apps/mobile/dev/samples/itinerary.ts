import { getDatabase } from "@/data/database";
import { appendItems, saveDay } from "@/data/repositories/itinerary";
import { listDates } from "@/domain/dates";
import type { DestinationRef, NewItem } from "@/domain/itinerary";

import type { SampleContext } from "./sample";

const VIETNAM = { country: "VN", timeZone: "Asia/Ho_Chi_Minh", utcOffsetMinutes: 420 };
const HANOI: DestinationRef = { id: "hanoi", name: "Hanoi", lat: 21.0283, lon: 105.8542, ...VIETNAM };
const SA_PA: DestinationRef = { id: "sa-pa", name: "Sa Pa", lat: 22.3356, lon: 103.8419, ...VIETNAM };

export async function addSampleItinerary({ services, trip }: SampleContext): Promise<void> {
  const dates = listDates(trip);
  const items: NewItem[] = [
    { dayId: dates[0], kind: "stay", title: "Old Quarter hostel", nightCount: 3 },
    {
      dayId: dates[3],
      kind: "place",
      title: "Temple of Literature",
      time: "09:00",
      note: "Go early, before the groups",
    },
    {
      dayId: dates[3],
      kind: "transport",
      title: "Sleeper bus to Sa Pa",
      time: "22:00",
      leg: {
        mode: "sleeperBus",
        from: { name: "Hanoi", destination: HANOI },
        to: { name: "Sa Pa", destination: SA_PA },
        arrivalTime: "04:00",
        arrivalDayOffset: 1,
        routeId: null,
        borderCrossingId: null,
      },
    },
  ];
  await getDatabase(services).write(async (context) => {
    await appendItems(context, trip.id, items);
    for (const [index, destination] of [HANOI, HANOI, HANOI, HANOI, SA_PA].entries())
      await saveDay(context, { tripId: trip.id, id: dates[index] }, { destination });
  });
}
