import { t } from "i18next";
import type { ReactNode } from "react";

import { Chip, Icon } from "@/components";
import type { UserLocation } from "@/features/maps";

export function NearMeChip({ isAvailable, isLocating, requestPosition }: UserLocation): ReactNode {
  if (!isAvailable) return null;
  return (
    <Chip
      testID="near-me"
      label={t(isLocating ? "places.search.locating" : "places.search.nearMe")}
      leading={<Icon name="navigate" size={15} color="primary" />}
      onPress={requestPosition}
    />
  );
}
