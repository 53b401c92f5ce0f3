import { useDialogs } from "@/components";
import type { DestinationRef } from "@/domain/itinerary";

import { DestinationSheet, type DestinationPickerOptions } from "./DestinationSheet";

/** The returned function resolves to undefined if the traveller dismisses its sheet. */
export function useDestinationPicker(): (
  options?: DestinationPickerOptions,
) => Promise<DestinationRef | undefined> {
  const { openOverlay } = useDialogs();
  return (options) => openOverlay((close) => <DestinationSheet {...options} onClose={close} />);
}
