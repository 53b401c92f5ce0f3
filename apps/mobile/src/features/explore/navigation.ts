import { router } from "expo-router";

import type { FeedItem } from "@/data/content";
import type { PlaceCategory } from "@/domain/itinerary";

export function openFeedItem({ kind, id }: FeedItem): void {
  router.push(kind === "story" ? `/stories/${id}` : `/articles/${id}`);
}

export function openCategorySearch(category: PlaceCategory, destinationId?: string): void {
  router.push({
    pathname: "/places/search",
    params: destinationId ? { category, destinationId } : { category },
  });
}
