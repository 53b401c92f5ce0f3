import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { ContentScreen, OfflineState, QueryScreen } from "@/components";
import { useDestination } from "@/data/content";
import { PLACE_CATEGORIES, type PlaceCategory } from "@/domain/itinerary";
import type { NamedLocation } from "@/domain/trip-route";
import { useFirstLocation } from "@/features/maps";

import { ResultList } from "./ResultList";
import { ResultMap } from "./ResultMap";
import { useCategorySearch } from "./useCategorySearch";

function PlaceSearch({
  category,
  location,
}: {
  category: PlaceCategory | null;
  location: NamedLocation;
}): ReactNode {
  const search = useCategorySearch(category, location);
  const [isMapShown, setIsMapShown] = useState(false);
  return (
    <View testID="category-search-screen" className="flex-1 bg-screen">
      {isMapShown ? (
        <ResultMap search={search} onShowList={() => setIsMapShown(false)} />
      ) : (
        <ResultList search={search} onShowMap={() => setIsMapShown(true)} />
      )}
    </View>
  );
}

/** An unknown `category` searches all of them. Without `destinationId`, the trip's first destination is used. */
export function PlaceSearchScreen({
  category,
  destinationId,
}: {
  category?: string;
  destinationId?: string;
}): ReactNode {
  const destinationQuery = useDestination(destinationId || null);
  const firstLocationQuery = useFirstLocation();
  const renderSearch = (location: NamedLocation): ReactNode => (
    <PlaceSearch
      category={PLACE_CATEGORIES.find((value) => value === category) ?? null}
      location={location}
    />
  );

  if (!destinationId) return <QueryScreen query={firstLocationQuery}>{renderSearch}</QueryScreen>;
  return (
    <ContentScreen
      query={destinationQuery}
      offline={<OfflineState subject="search" onRetry={destinationQuery.refetch} />}
    >
      {({ destination }) => renderSearch(destination)}
    </ContentScreen>
  );
}
