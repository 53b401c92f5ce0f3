import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import type { QueryViewProps } from "@/components";

/**
 * Selects the record `id` from a list query, and keeps its last value once it leaves the list. An open file
 * thus stays on screen while its id changes, or while the screen closes after a delete.
 */
export function useOpenRecord<Row extends { id: string }>(
  listQuery: UseQueryResult<Row[]>,
  id: string,
): { query: QueryViewProps<Row | null>["query"]; isRemoved: boolean } {
  const { data: rows, isError, refetch } = listQuery;
  const row = rows?.find((candidate) => candidate.id === id);
  const [lastRow, setLastRow] = useState(row);
  if (row && row !== lastRow) setLastRow(row);
  return { query: { data: rows && (row ?? lastRow ?? null), isError, refetch }, isRemoved: !row };
}
