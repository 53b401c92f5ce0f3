import { getTableColumns, sql, type InferSelectModel, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Connection } from "./connection";

interface RowQuery {
  where: SQL | undefined;
  orderBy: (SQL | SQLiteColumn)[];
}

/**
 * Selects whole rows, for lists of thousands. Each value that crosses from SQLite to JavaScript has a cost, so a
 * row's plain columns cross as one JSON array.
 */
export async function readRows<Table extends SQLiteTable>(
  db: Connection,
  table: Table,
  { where, orderBy }: RowQuery,
): Promise<InferSelectModel<Table>[]> {
  const columns: SQLiteColumn[] = Object.values(getTableColumns(table));
  const plainColumns = columns.filter(({ dataType }) => dataType !== "json");
  const jsonColumns = columns.filter(({ dataType }) => dataType === "json");
  const selection = [sql`json_array${plainColumns}`, ...jsonColumns];
  const results = await db.values<string[]>(
    sql`select ${sql.join(selection, sql`, `)} from ${table} where ${where} order by ${sql.join(orderBy, sql`, `)}`,
  );

  const orderedColumns = [...plainColumns, ...jsonColumns];
  return results.map((texts) => {
    const values: unknown[] = JSON.parse(texts[0]).concat(texts.slice(1));
    const row: Record<string, unknown> = {};
    orderedColumns.forEach((column, index) => {
      row[column.name] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row as InferSelectModel<Table>;
  });
}
