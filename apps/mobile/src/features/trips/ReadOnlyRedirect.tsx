import { router, useFocusEffect } from "expo-router";
import { t } from "i18next";
import { useCallback } from "react";

import { useDialogs } from "@/components";

import { useCurrentTrip } from "./CurrentTripProvider";
import type { TripSection } from "./navigation";

/** Replaces a form that adds to a read-only trip. It returns to `section` and says why. */
export function ReadOnlyRedirect({ section }: { section: TripSection }): null {
  const { id: tripId } = useCurrentTrip().trip;
  const { showToast } = useDialogs();
  useFocusEffect(
    useCallback(() => {
      showToast(t("trips.readOnlyForm"));
      router.dismissTo(`/trips/${tripId}/${section}`);
    }, [showToast, tripId, section]),
  );
  return null;
}
