import { useState } from "react";

import { usePlaceSearch, type PagedContentQuery, type PlaceResult } from "@/data/content";
import type { PlaceCategory } from "@/domain/itinerary";
import type { NamedLocation } from "@/domain/trip-route";
import { useUserLocation, type UserLocation } from "@/features/maps";

import { getAreaParams, type SearchArea } from "./search-area";

/** The list and the map share one request, so a page is large enough to fill a map. */
const PAGE_SIZE = 100;

export interface CategorySearch {
  text: string;
  /** Null searches every category. */
  category: PlaceCategory | null;
  area: SearchArea;
  /** Increases each time the traveller chooses an area that the map must move to. */
  cameraKey: number;
  results: PagedContentQuery<PlaceResult>;
  userLocation: UserLocation;
  setText(text: string): void;
  setCategory(category: PlaceCategory | null): void;
  selectArea(area: SearchArea): void;
}

export function useCategorySearch(
  initialCategory: PlaceCategory | null,
  initialLocation: NamedLocation,
): CategorySearch {
  const [text, setText] = useState("");
  const [category, setCategory] = useState(initialCategory);
  const [area, setArea] = useState<SearchArea>({ kind: "location", center: initialLocation });
  const [cameraKey, setCameraKey] = useState(0);

  function selectArea(newArea: SearchArea): void {
    setArea(newArea);
    if (newArea.kind !== "bounds") setCameraKey((key) => key + 1);
  }

  const results = usePlaceSearch({ ...getAreaParams(area), query: text, category, limit: PAGE_SIZE });
  const userLocation = useUserLocation((center) => selectArea({ kind: "userLocation", center }));
  return { text, category, area, cameraKey, results, userLocation, setText, setCategory, selectArea };
}
