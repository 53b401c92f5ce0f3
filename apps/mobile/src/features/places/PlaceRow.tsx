import type { ReactNode } from "react";

import { IconTile, ListRow, type ListRowProps } from "@/components";
import type { Place } from "@/data/content";
import { PLACE_CATEGORY_VISUALS } from "@/theme";

import { formatPlaceKind, openPlace } from "./presentation";

export function PlaceRow({
  place,
  subtitle = formatPlaceKind(place),
  trailing,
  onPress = () => openPlace(place.id),
}: { place: Place } & Pick<ListRowProps, "subtitle" | "trailing" | "onPress">): ReactNode {
  return (
    <ListRow
      testID={`place-${place.id}`}
      title={place.name}
      subtitle={subtitle}
      leading={<IconTile {...PLACE_CATEGORY_VISUALS[place.category]} />}
      trailing={trailing}
      hasChevron={trailing === undefined}
      onPress={onPress}
    />
  );
}
