export const TRIP = {
  id: "trip",
  name: "Hanoi loop",
  startDate: "2027-03-01",
  endDate: "2027-03-05",
  countries: ["VN"],
};

const buildDestination = (name, timeZone, utcOffsetMinutes) => ({
  id: name.toLowerCase(),
  name,
  country: "ID",
  lat: -8.16,
  lon: 114.4,
  timeZone,
  utcOffsetMinutes,
});

export const BALI = buildDestination("Gilimanuk", "Asia/Makassar", 480);
export const JAVA = buildDestination("Banyuwangi", "Asia/Jakarta", 420);

/** Defaults to the ferry from Bali to Java, which crosses into an earlier time zone. */
export const buildLeg = (fields = {}) => ({
  mode: "ferry" as const,
  from: { name: BALI.name, destination: BALI },
  to: { name: JAVA.name, destination: JAVA },
  arrivalTime: "09:45",
  arrivalDayOffset: 0,
  routeId: null,
  borderCrossingId: null,
  ...fields,
});

/** The title is also the id. */
export const buildItem = (title, dayId = TRIP.startDate, fields = {}) => ({
  id: title,
  dayId,
  orderKey: "a0",
  kind: "activity" as const,
  title,
  time: null,
  note: null,
  documentId: null,
  place: null,
  nightCount: null,
  leg: null,
  ...fields,
});
