import { createPersistedStore } from "@/data/persisted-store";
import { memoizePerServices, type Services } from "@/services";

const MAX_RECENT_SEARCHES = 4;

export interface DestinationPair {
  fromId: string;
  toId: string;
}

export const getRecentSearchStore = memoizePerServices(({ settingsStorage }) =>
  createPersistedStore<{ pairs: DestinationPair[] }>(settingsStorage, "recentJourneySearches", { pairs: [] }),
);

export function recordSearch(services: Services, pair: DestinationPair): void {
  getRecentSearchStore(services).setState(({ pairs }) => ({
    pairs: [pair, ...pairs.filter(({ fromId, toId }) => fromId !== pair.fromId || toId !== pair.toId)].slice(
      0,
      MAX_RECENT_SEARCHES,
    ),
  }));
}
