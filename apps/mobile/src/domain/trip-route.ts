import { groupByKey } from "./collections";
import { computeDistanceMeters, type Coordinates } from "./geo";
import {
  getArrivalDate,
  type DestinationRef,
  type Itinerary,
  type ItineraryItem,
  type TransportMode,
} from "./itinerary";
import { REGION_COUNTRIES, type RegionCountry } from "./trips";

export interface TripStop {
  destination: DestinationRef;
  startDate: string;
  endDate: string;
  /** Null if the plan has no leg to this stop. */
  arrivalMode: TransportMode | null;
}

export interface CountryArrival {
  country: string;
  date: string;
}

export interface NamedLocation extends Coordinates {
  /** A catalog destination's id, or null for any other location. */
  id: string | null;
  name: string;
}

/** The catalog's main destinations, for a phone that has never reached the server. */
export const MAIN_DESTINATIONS: Record<RegionCountry, NamedLocation> = {
  VN: { id: "hanoi", name: "Hanoi", lat: 21.0328, lon: 105.8492 },
  TH: { id: "bangkok", name: "Bangkok", lat: 13.7522, lon: 100.4939 },
  LA: { id: "luang-prabang", name: "Luang Prabang", lat: 19.8891, lon: 102.1367 },
  KH: { id: "phnom-penh", name: "Phnom Penh", lat: 11.5652, lon: 104.9212 },
  MY: { id: "kuala-lumpur", name: "Kuala Lumpur", lat: 3.1441, lon: 101.6967 },
  SG: { id: "singapore", name: "Singapore", lat: 1.2905, lon: 103.851 },
  ID: { id: "ubud", name: "Ubud", lat: -8.5069, lon: 115.2624 },
  PH: { id: "el-nido", name: "El Nido", lat: 11.1795, lon: 119.3914 },
  MM: { id: "yangon", name: "Yangon", lat: 16.8, lon: 96.15 },
  BN: { id: "bandar-seri-begawan", name: "Bandar Seri Begawan", lat: 4.8903, lon: 114.9422 },
  TL: { id: "dili", name: "Dili", lat: -8.5586, lon: 125.5736 },
};

function createStops(
  destination: DestinationRef | null | undefined,
  date: string,
  arrivalMode: TransportMode | null = null,
): TripStop[] {
  return destination ? [{ destination, startDate: date, endDate: date, arrivalMode }] : [];
}

function listLegStops(item: ItineraryItem): TripStop[] {
  if (!item.leg) return [];
  const { from, to, mode } = item.leg;
  return [
    ...createStops(from?.destination, item.dayId),
    ...createStops(to?.destination, getArrivalDate(item), mode),
  ];
}

/** A travel day can be named after its origin or its arrival, so its legs decide the order. */
function listDayStops(
  date: string,
  destination: DestinationRef | null | undefined,
  items: ItineraryItem[],
  previousStop?: TripStop,
): TripStop[] {
  const legStops = items.flatMap(listLegStops);
  if (!destination)
    return legStops.length > 0
      ? legStops
      : items.flatMap(({ place }) => createStops(place?.destination, date));
  if (legStops.some((stop) => stop.destination.id === destination.id)) return legStops;
  const isOrigin =
    !previousStop ||
    previousStop.destination.id === destination.id ||
    legStops.some((stop) => stop.startDate > date);
  const dayStops = createStops(destination, date);
  return isOrigin ? [...dayStops, ...legStops] : [...legStops, ...dayStops];
}

/** Returns the destinations in travel order. A destination that is visited again has another stop. */
export function listTripStops({ days, items }: Itinerary): TripStop[] {
  const destinationsByDate = new Map(days.map((day) => [day.id, day.destination]));
  const itemsByDate = groupByKey(items, (item) => item.dayId);
  const stops: TripStop[] = [];
  for (const date of [...new Set([...destinationsByDate.keys(), ...itemsByDate.keys()])].sort()) {
    for (const stop of listDayStops(
      date,
      destinationsByDate.get(date),
      itemsByDate.get(date) ?? [],
      stops.at(-1),
    )) {
      const lastStop = stops.at(-1);
      if (lastStop?.destination.id !== stop.destination.id) stops.push(stop);
      else if (stop.endDate > lastStop.endDate) lastStop.endDate = stop.endDate;
    }
  }
  return stops;
}

/** Returns each destination once, in the order of its first visit. */
export function listStopDestinations(stops: readonly TripStop[]): DestinationRef[] {
  return [...new Map(stops.map(({ destination }) => [destination.id, destination])).values()];
}

/** Returns the plan's last arrival in a country on or before `date`. */
export function findCountryArrival(stops: readonly TripStop[], date: string): CountryArrival | null {
  const stop = stops.findLast(
    ({ destination, startDate }, index) =>
      startDate <= date && destination.country !== stops[index - 1]?.destination.country,
  );
  return stop ? { country: stop.destination.country, date: stop.startDate } : null;
}

/** Sums the straight lines between consecutive stops. */
export function computeRouteMeters(stops: readonly TripStop[]): number {
  return stops
    .slice(1)
    .reduce(
      (total, stop, index) => total + computeDistanceMeters(stops[index].destination, stop.destination),
      0,
    );
}

/** Returns the first located day or item, else the main destination of the first country, else Hanoi. */
export function findFirstLocation(itinerary: Itinerary, countries: readonly string[]): NamedLocation {
  const firstStop = listTripStops(itinerary).at(0);
  const firstItem = itinerary.items.find((item) => item.place);
  if (firstItem?.place && (!firstStop || firstItem.dayId < firstStop.startDate)) {
    const { name, lat, lon } = firstItem.place;
    return { id: null, name, lat, lon };
  }
  return (
    firstStop?.destination ??
    MAIN_DESTINATIONS[REGION_COUNTRIES.find((code) => code === countries[0]) ?? "VN"]
  );
}
