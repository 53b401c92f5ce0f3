import { router } from "expo-router";
import { t } from "i18next";

import type { Place } from "@/data/content";
import { joinParts } from "@/i18n";
import type { MapPin } from "@/services";
import { PLACE_CATEGORY_VISUALS, type CoverName } from "@/theme";

/** None of these shows a specific landmark. */
const CATEGORY_COVERS: Record<Place["category"], CoverName> = {
  food: "noodle-bowl",
  thingsToDo: "kayak",
  attraction: "museum",
  stay: "guesthouse",
  tour: "river-slowboat",
};

export function getPlaceCover({ cover, category }: Place): string {
  return cover ?? CATEGORY_COVERS[category];
}

export function openPlace(placeId: string): void {
  router.push(`/places/${encodeURIComponent(placeId)}`);
}

/** Returns the kind of place and `detail`, as in "Hostel · Hanoi". */
export function formatPlaceKind(
  place: Place,
  detail: string | null | undefined = place.destination?.name,
): string {
  return joinParts([place.kind ?? t(`places.kinds.${place.category}`), detail]);
}

export function createPlacePin({ id, name, lat, lon, category }: Place): MapPin {
  return { id, label: name, lat, lon, ...PLACE_CATEGORY_VISUALS[category] };
}

/** The link opens on any phone, with or without a map app. */
export function formatShareText({ name, address, lat, lon }: Place): string {
  return [name, address, `https://www.google.com/maps/search/?api=1&query=${lat}%2C${lon}`]
    .filter(Boolean)
    .join("\n");
}
