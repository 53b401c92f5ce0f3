import { t } from "i18next";
import { useRef, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  BackButton,
  Button,
  Chip,
  Icon,
  MapOverlay,
  SavedResultsBanner,
  SearchField,
  useDialogs,
} from "@/components";
import { PLACE_CATEGORIES } from "@/domain/itinerary";
import { useFeaturedTrip } from "@/features/trips";

import { DestinationSheet } from "../pickers/DestinationSheet";
import type { SearchArea } from "./search-area";
import type { CategorySearch } from "./useCategorySearch";

/** Keeps part of the previous chip visible, which shows that the row scrolls. */
const SELECTED_CHIP_OFFSET = 96;

function CategoryChips({ search }: { search: CategorySearch }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {[null, ...PLACE_CATEGORIES].map((category) => (
          <View
            key={category}
            onLayout={({ nativeEvent: { layout } }) => {
              if (category === search.category)
                scrollRef.current?.scrollTo({
                  x: Math.max(0, layout.x - SELECTED_CHIP_OFFSET),
                  animated: false,
                });
            }}
          >
            <Chip
              testID={`category-${category ?? "all"}`}
              label={t(`places.categories.${category ?? "all"}`)}
              isSelected={category === search.category}
              onPress={() => search.setCategory(category)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function AreaChip({ search: { area, selectArea } }: { search: CategorySearch }): ReactNode {
  const { openOverlay } = useDialogs();
  const countries = useFeaturedTrip().data?.trip.countries;

  async function pickArea(): Promise<void> {
    const newArea = await openOverlay<SearchArea>((close) => (
      <DestinationSheet
        title={t("places.search.chooseArea")}
        countries={countries}
        footer={
          <Button
            testID="search-everywhere"
            variant="secondary"
            icon="earth"
            title={t("places.search.searchEverywhere")}
            onPress={() => close({ kind: "everywhere" })}
          />
        }
        onClose={(center) => close(center && { kind: "location", center })}
      />
    ));
    if (newArea) selectArea(newArea);
  }

  return (
    <Chip
      testID="search-area"
      label={area.kind === "location" ? area.center.name : t(`places.search.areas.${area.kind}`)}
      leading={<Icon name="location" size={16} color="primary" />}
      trailingIcon="chevron-down"
      onPress={() => void pickArea()}
    />
  );
}

/** `children` go beside the area chip. */
export function SearchHeader({
  search,
  children,
}: {
  search: CategorySearch;
  children: ReactNode;
}): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <>
      <View className="flex-row items-center gap-1.5 pb-1 pl-3.5 pr-gutter pt-1.5" style={{ marginTop: top }}>
        <BackButton />
        <SearchField
          testID="search-query"
          label={t(`places.search.fields.${search.category ?? "all"}`)}
          value={search.text}
          onChangeText={search.setText}
          className="flex-1"
        />
      </View>
      <CategoryChips search={search} />
      <MapOverlay className="flex-row justify-between gap-2 px-gutter">
        <View className="shrink">
          <AreaChip search={search} />
        </View>
        {children}
      </MapOverlay>
      <SavedResultsBanner query={search.results} className="px-gutter py-1" />
    </>
  );
}
