import type Ionicons from "@expo/vector-icons/Ionicons";
import type { ColorName } from "@slowboat/tokens";

import type { ItemKind, ItineraryItem, PlaceCategory, TransportMode } from "@/domain/itinerary";

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Visual {
  icon: IconName;
  color: ColorName;
}

export const TRANSPORT_MODE_ICONS: Record<TransportMode, IconName> = {
  bus: "bus",
  sleeperBus: "bus",
  train: "train",
  van: "car",
  ferry: "boat",
  motorbike: "bicycle",
  flight: "airplane",
  taxi: "car-sport",
};

export const PLACE_CATEGORY_VISUALS: Record<PlaceCategory, Visual> = {
  food: { icon: "restaurant", color: "food" },
  thingsToDo: { icon: "bicycle", color: "activities" },
  attraction: { icon: "camera", color: "activities" },
  stay: { icon: "bed", color: "stay" },
  tour: { icon: "flag", color: "shopping" },
};

export const ITEM_KIND_VISUALS: Record<ItemKind, Visual> = {
  place: { icon: "location", color: "food" },
  activity: { icon: "walk", color: "activities" },
  transport: { icon: "bus", color: "transport" },
  stay: PLACE_CATEGORY_VISUALS.stay,
  text: { icon: "document-text", color: "other" },
};

export function getItemVisual({ kind, leg, place }: Pick<ItineraryItem, "kind" | "leg" | "place">): Visual {
  if (leg) return { icon: TRANSPORT_MODE_ICONS[leg.mode], color: "transport" };
  return kind === "place" && place?.category
    ? PLACE_CATEGORY_VISUALS[place.category]
    : ITEM_KIND_VISUALS[kind];
}
