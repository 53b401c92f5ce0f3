import { createStore, useStore } from "zustand";

import { memoizePerServices, useServices } from "@/services";

/** The expanded list's id. Null collapses every list, and undefined expands the first. */
type ExpandedId = string | null | undefined;

const getExpandedListStore = memoizePerServices(() => createStore<Record<string, ExpandedId>>(() => ({})));

export function useExpandedList(tripId: string): [ExpandedId, (listId: ExpandedId) => void] {
  const store = getExpandedListStore(useServices());
  return [useStore(store, (state) => state[tripId]), (listId) => store.setState({ [tripId]: listId })];
}
