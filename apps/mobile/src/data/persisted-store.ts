import { createStore, type StoreApi } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { KeyValueStorage } from "@/services";

/** The storage is synchronous, so the stored state is available on the first render. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  name: string,
  initialState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => initialState, { name, storage: createJSONStorage(() => storage) }),
  );
}
