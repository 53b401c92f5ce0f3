import { useDialogs } from "@/components";
import type { ItemPlace } from "@/domain/itinerary";

import { PlaceSheet, type PlacePickerOptions } from "./PlaceSheet";

/** The returned function resolves to undefined if the traveller dismisses its sheet. */
export function usePlacePicker(): (options?: PlacePickerOptions) => Promise<ItemPlace | undefined> {
  const { openOverlay } = useDialogs();
  return (options) => openOverlay((close) => <PlaceSheet {...options} onClose={close} />);
}
