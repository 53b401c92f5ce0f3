import { createStore } from "zustand";

import { memoizePerServices } from "@/services";

/** Holds the id of the item that the form last added or rescheduled, until the list has scrolled to it. */
export const getSavedItemStore = memoizePerServices(() =>
  createStore<{ itemId: string | null }>(() => ({ itemId: null })),
);
