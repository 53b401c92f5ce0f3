import type { ReactNode } from "react";
import { FlatList, Pressable, View } from "react-native";

import { Icon, Text } from "@/components";
import type { Place } from "@/data/content";
import { formatPlaceKind, getPlaceCover, openPlace } from "@/features/places";
import { PLACE_CATEGORY_VISUALS, useTheme } from "@/theme";

import { Thumbnail } from "../Thumbnail";

const MAX_TOP_PLACES = 10;
const PICTURE_CLASS_NAME = "mb-1.5 h-[104px] rounded-control";

function CategoryPicture({ category }: Pick<Place, "category">): ReactNode {
  const { colors } = useTheme();
  const { icon, color } = PLACE_CATEGORY_VISUALS[category];
  return (
    <View className={`items-center justify-center overflow-hidden ${PICTURE_CLASS_NAME}`}>
      <View className="absolute inset-0 opacity-15" style={{ backgroundColor: colors[color] }} />
      <Icon name={icon} color={color} size={36} />
    </View>
  );
}

export function TopPlaces({ places }: { places: Place[] }): ReactNode {
  // A cover illustrates only the first place that has it; places with a picture come first.
  const illustratedPlaces = places.filter(
    (place) =>
      place.photos.length > 0 ||
      (place.cover !== null && places.find(({ cover }) => cover === place.cover) === place),
  );
  const topPlaces = [...new Set([...illustratedPlaces, ...places])].slice(0, MAX_TOP_PLACES);
  return (
    <FlatList
      horizontal
      data={topPlaces}
      initialNumToRender={3}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="gap-3 px-gutter"
      renderItem={({ item }) => (
        <Pressable
          testID="top-place"
          role="button"
          onPress={() => openPlace(item.id)}
          className="w-[150px] active:opacity-70"
        >
          {illustratedPlaces.includes(item) ? (
            <Thumbnail cover={getPlaceCover(item)} photos={item.photos} className={PICTURE_CLASS_NAME} />
          ) : (
            <CategoryPicture category={item.category} />
          )}
          <Text variant="subheading" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatPlaceKind(item, item.priceHint)}
          </Text>
        </Pressable>
      )}
    />
  );
}
