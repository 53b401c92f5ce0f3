import { getOverlayStore } from "@/components/overlays/overlay-store";
import type { Services } from "@/services";

/** Returns an array that receives the message of each later toast. */
export function recordToasts(services: Services): string[] {
  const messages: string[] = [];
  getOverlayStore(services).subscribe(({ toast }, previousState) => {
    if (toast && toast !== previousState.toast) messages.push(toast.message);
  });
  return messages;
}
