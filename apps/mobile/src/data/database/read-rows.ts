import { getTableColumns, type InferSelectModel, type Table } from "drizzle-orm";

/**
 * Runs `query`, which must select every column of `table`. For thousands of rows this is faster than
 * awaiting the query, because Drizzle looks up a column's decoder again for each value.
 */
export async function readRows<SourceTable extends Table>(
  table: SourceTable,
  query: PromiseLike<InferSelectModel<SourceTable>[]> & { values(): Promise<unknown[][]> },
): Promise<InferSelectModel<SourceTable>[]> {
  const columns = Object.entries(getTableColumns(table)).map(([key, column]) => ({ key, column }));
  return (await query.values()).map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(({ key, column }, index) => {
      row[key] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row as InferSelectModel<SourceTable>;
  });
}
