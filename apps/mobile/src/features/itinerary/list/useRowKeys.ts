import { useDeferredValue, useMemo } from "react";

import type { Row } from "./rows";

/**
 * Returns the list's `keyExtractor`. The list records a row's index and offset for dragging when the row lays
 * out, so a moved row gets a new key. That happens in a background render, after the change has been drawn.
 */
export function useRowKeys(rows: Row[]): (row: Row, index: number) => string {
  const keyedRows = useDeferredValue(rows);
  return useMemo(() => {
    const indexesById = new Map(keyedRows.map(({ id }, index) => [id, index]));
    return (row, index) => {
      const keyedIndex = indexesById.get(row.id);
      const { offset } = keyedIndex === undefined ? row : keyedRows[keyedIndex];
      return `${row.id}:${keyedIndex ?? index}:${offset}`;
    };
  }, [keyedRows]);
}
