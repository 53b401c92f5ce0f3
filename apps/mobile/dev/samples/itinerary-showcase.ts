import type { ItemLeg } from "@/domain/itinerary";

import { getSampleDestination, getSamplePlace } from "./itinerary-catalog";
import { buildPlaceEntry, buildSampleLeg, type SampleDay, type SampleEntry } from "./itinerary-entries";

function buildDay(destinationId: string, entries: SampleEntry[], title: string | null = null): SampleDay {
  return { destination: getSampleDestination(destinationId), title, entries };
}

function buildVisit(placeId: string, time: string | null = null, fields?: Partial<SampleEntry>): SampleEntry {
  return buildPlaceEntry(getSamplePlace(placeId), { time, ...fields });
}

function buildStay(placeId: string, nightCount: number): SampleEntry {
  return buildPlaceEntry(getSamplePlace(placeId), { nightCount });
}

function buildRide(title: string, time: string, leg: ItemLeg): SampleEntry {
  return { kind: "transport", title, time, leg };
}

/** Da Lat has neither a stay nor a ride to it, so that the trip check has findings. */
export const SHOWCASE_DAYS: SampleDay[] = [
  buildDay("hanoi", [
    buildStay("hanoi-old-quarter-view-hanoi-hostel", 3),
    { kind: "text", title: "Buy a SIM card and take out cash" },
    buildVisit("hanoi-hoan-kiem-lake", "17:00", { note: "Walk the loop at sunset" }),
  ]),
  buildDay("hanoi", [
    buildVisit("hanoi-pho-10-ly-quoc-su", "08:00"),
    buildVisit("hanoi-hoa-lo-prison", "10:00"),
    buildVisit("hanoi-street-food-tour", "18:00"),
  ]),
  buildDay("hanoi", [
    buildVisit("hanoi-ho-chi-minh-mausoleum", "08:00", { note: "Cover knees and shoulders" }),
    buildVisit("hanoi-thang-long-citadel", "10:30"),
    buildVisit("hanoi-banh-mi-25", "13:00"),
    buildVisit("hanoi-train-street"),
  ]),
  buildDay("hanoi", [
    buildVisit("hanoi-temple-of-literature", "09:00", { note: "Go early, before the groups" }),
    buildVisit("hanoi-bun-cha-74-hang-quat", "12:30", { title: "Bún chả lunch" }),
    buildRide(
      "Sleeper bus to Sa Pa",
      "22:00",
      buildSampleLeg("hanoi", "sa-pa", {
        mode: "sleeperBus",
        arrivalTime: "04:15",
        arrivalDayOffset: 1,
        routeId: "hanoi-sa-pa-sleeper-bus",
      }),
    ),
  ]),
  buildDay("sa-pa", [
    buildStay("sa-pa-venus-sapa-hostel", 2),
    buildVisit("sa-pa-cat-cat-village", "10:00"),
    buildVisit("sa-pa-market", "17:30"),
  ]),
  buildDay(
    "sa-pa",
    [
      buildVisit("sa-pa-sapa-sisters", "08:30", { title: "Meet the guide", note: "Bring a rain jacket" }),
      buildVisit("sa-pa-muong-hoa-valley", "10:00", { kind: "activity" }),
    ],
    "Rice terraces and villages with a local guide",
  ),
  buildDay("sa-pa", [
    buildVisit("sa-pa-silver-waterfall", "10:00"),
    buildVisit("sa-pa-o-quy-ho-pass", "12:00"),
    buildRide(
      "Sleeper bus to Ninh Binh",
      "21:30",
      buildSampleLeg("sa-pa", "ninh-binh", {
        mode: "sleeperBus",
        arrivalTime: "06:00",
        arrivalDayOffset: 1,
        routeId: "sa-pa-ninh-binh-sleeper-bus",
      }),
    ),
  ]),
  buildDay("ninh-binh", [
    buildStay("ninh-binh-the-banana-tree-hostel", 2),
    buildVisit("ninh-binh-mua-cave", "16:00"),
  ]),
  buildDay("ninh-binh", [
    buildVisit("ninh-binh-trang-an", "08:00", { kind: "activity", title: "Trang An by boat" }),
    buildVisit("ninh-binh-hoa-lu-ancient-capital", "13:00"),
  ]),
  buildDay("ninh-binh", [
    buildVisit("ninh-binh-bich-dong-pagoda"),
    buildRide(
      "Night train to Hue",
      "21:36",
      buildSampleLeg("ninh-binh", "hue", {
        mode: "train",
        arrivalTime: "08:24",
        arrivalDayOffset: 1,
        routeId: "ninh-binh-hue-train",
      }),
    ),
  ]),
  buildDay("hue", [buildStay("hue-amy-2-hostel", 2), buildVisit("hue-imperial-city", "14:00")]),
  buildDay("hue", [buildVisit("hue-thien-mu-pagoda", "09:00"), buildVisit("hue-hanh", "18:30")]),
  buildDay(
    "hoi-an",
    [
      buildRide(
        "Motorbike to Hoi An",
        "08:30",
        buildSampleLeg("hue", "hoi-an", { mode: "motorbike", arrivalTime: "16:00" }),
      ),
      buildStay("hoi-an-tribee-hostel", 4),
    ],
    "Hai Van Pass",
  ),
  buildDay("hoi-an", [
    buildVisit("hoi-an-japanese-covered-bridge", "08:00"),
    buildVisit("hoi-an-tan-ky-house", "09:00"),
    buildVisit("hoi-an-banh-mi-phuong", "12:00"),
  ]),
  buildDay("hoi-an", [buildVisit("hoi-an-an-bang-beach"), { kind: "text", title: "Pick up the laundry" }]),
  buildDay("hoi-an", []),
  buildDay("da-lat", [buildVisit("da-lat-night-market", "19:00")]),
  buildDay("da-lat", [
    buildVisit("da-lat-crazy-house", "10:00"),
    buildRide(
      "Sleeper bus to Saigon",
      "22:30",
      buildSampleLeg("da-lat", "ho-chi-minh-city", {
        mode: "sleeperBus",
        arrivalTime: "06:00",
        arrivalDayOffset: 1,
        routeId: "da-lat-ho-chi-minh-city-sleeper-bus",
      }),
    ),
  ]),
  buildDay("ho-chi-minh-city", [
    buildStay("ho-chi-minh-city-base-backpacker", 2),
    buildVisit("ho-chi-minh-city-war-remnants-museum", "14:00"),
  ]),
  buildDay("ho-chi-minh-city", [buildVisit("ho-chi-minh-city-cu-chi-tunnels", "08:00")]),
  buildDay("ho-chi-minh-city", [
    buildVisit("ho-chi-minh-city-central-post-office", null, { note: "Send the postcards" }),
  ]),
];
