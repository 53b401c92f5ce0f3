import { buildItem, buildLeg as buildItemLeg } from "../../itinerary/testing/builders";
import { createRuleContext } from "../context";
import { buildPlan } from "../plan";

const COUNTRIES = {
  hanoi: "VN",
  hue: "VN",
  "hoi-an": "VN",
  bangkok: "TH",
  vientiane: "LA",
  "siem-reap": "KH",
  banyuwangi: "ID",
  gilimanuk: "ID",
};

export function buildDestination(id) {
  const zone =
    id === "gilimanuk"
      ? { timeZone: "Asia/Makassar", utcOffsetMinutes: 480 }
      : { timeZone: "Asia/Bangkok", utcOffsetMinutes: 420 };
  return { id, name: id, country: COUNTRIES[id], lat: 0, lon: 0, ...zone };
}

/** `destinationIds` maps a date to a destination id. */
function buildDays(destinationIds) {
  return Object.entries(destinationIds).map(([id, destinationId]) => ({
    id,
    title: null,
    destination: buildDestination(destinationId),
  }));
}

export function buildStay(dayId, nightCount) {
  return buildItem("stay", dayId, { kind: "stay", nightCount });
}

export function buildLeg(dayId, fromId, toId, { time = null, ...legFields } = {}) {
  const [from, to] = [fromId, toId].map((id) => id && { name: id, destination: buildDestination(id) });
  const leg = buildItemLeg({ mode: "bus", from, to, arrivalTime: null, ...legFields });
  return buildItem(`${fromId}-${toId}`, dayId, { kind: "transport", time, leg });
}

export function buildGuide(country, { rule = {}, entry = {}, holidays = [] } = {}) {
  const rules = [
    {
      passports: ["GB"],
      kind: "visaFree",
      maxStayDays: 30,
      note: null,
      officialUrl: null,
      isEstimate: false,
      ...rule,
    },
  ];
  return {
    country,
    holidays,
    entry: {
      officialUrl: "https://visa.example",
      passportValidityMonths: 6,
      arrivalCard: null,
      rules,
      ...entry,
    },
  };
}

/** `entrySide` describes entering the second of `countries`. */
export function buildCrossing(countries, { id = "bridge", status = "open", ...entrySide } = {}) {
  const [exit, entry] = countries.map((country) => ({
    country,
    eVisa: "accepted",
    visaOnArrival: "accepted",
  }));
  return { id, name: id, status, notes: null, sides: [exit, { ...entry, ...entrySide }] };
}

/** Defaults to an empty trip on 1-5 March, checked a month ahead for a UK passport. */
export function buildInput({ trip = {}, days = {}, items = [], ...fields } = {}) {
  const outline = { startDate: "2027-03-01", endDate: "2027-03-05", countries: [], ...trip };
  return {
    trip: outline,
    plan: buildPlan(outline, { days: buildDays(days), items }),
    today: "2027-02-01",
    passportCountry: "GB",
    guides: [],
    stampDates: {},
    passports: [],
    borderCrossings: [],
    packCountries: Object.values(COUNTRIES),
    missingMapAreaIds: [],
    documents: [],
    ...fields,
  };
}

export function buildContext(options) {
  return createRuleContext(buildInput(options));
}
