import EventSource from "react-native-sse";

import type { EventStreamOptions, Unsubscribe } from "@/services";

export function openEventStream({ url, headers, onChange, onError }: EventStreamOptions): Unsubscribe {
  const source = new EventSource<"changed">(url, {
    headers,
    lineEndingCharacter: "\n",
    timeoutBeforeConnection: 0,
  });
  source.addEventListener("changed", onChange);
  source.addEventListener("error", () => {
    source.removeAllEventListeners();
    // After an HTTP error the library schedules a reconnection once this listener has returned.
    queueMicrotask(() => source.close());
    onError();
  });
  return () => source.close();
}
