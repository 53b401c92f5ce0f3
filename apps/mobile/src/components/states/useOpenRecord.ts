import { useState } from "react";

import type { QueryViewProps } from "./QueryView";

/**
 * Selects the record `id` from a list query, and keeps its last value once it leaves the list. The record
 * thus stays on screen while its id changes, and after it is deleted.
 */
export function useOpenRecord<Row extends { id: string }>(
  listQuery: QueryViewProps<Row[]>["query"],
  id: string,
): { query: QueryViewProps<Row | null>["query"]; isRemoved: boolean } {
  const { data: rows, isError, refetch } = listQuery;
  const row = rows?.find((candidate) => candidate.id === id);
  const [lastRow, setLastRow] = useState(row);
  if (row && row !== lastRow) setLastRow(row);
  return { query: { data: rows && (row ?? lastRow ?? null), isError, refetch }, isRemoved: !row };
}
