import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

import { truncateText } from "@/domain/text";

export const SEARCH_DEBOUNCE_MS = 250;
/** The server refuses a longer query. */
const MAX_QUERY_LENGTH = 200;

/** Returns `text` as a search query once typing has paused. A cleared field applies at once. */
export function useDebouncedQuery(text: string): string {
  const query = truncateText(text.trim(), MAX_QUERY_LENGTH);
  const [debouncedQuery, setDebouncedQuery] = useState(query);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedQuery, SEARCH_DEBOUNCE_MS), []);

  if (query === "" && debouncedQuery !== "") setDebouncedQuery("");
  useEffect(() => {
    if (query !== debouncedQuery) scheduleUpdate(query);
    return scheduleUpdate.cancel;
  }, [query, debouncedQuery, scheduleUpdate]);

  return debouncedQuery;
}
