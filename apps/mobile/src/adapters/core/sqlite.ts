import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";

import type { ExecuteSql, SqlValue } from "@/services";

/** A statement with more parameters is a bulk write, whose SQL varies with its row count. */
const MAX_CACHED_PARAMETER_COUNT = 4;

export function openSqlite(databaseName: string): ExecuteSql {
  let connection: Promise<SQLiteDatabase> | undefined;
  // Reusing a prepared statement saves two of a query's four asynchronous calls.
  const idleStatements = new Map<string, SQLiteStatement>();

  return async (sql, params) => {
    connection ??= openDatabaseAsync(databaseName).catch((error: unknown) => {
      // The next statement attempts to open the database again.
      connection = undefined;
      throw error;
    });
    const statement = idleStatements.get(sql) ?? (await (await connection).prepareAsync(sql));
    idleStatements.delete(sql);
    try {
      const cursor = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
      const rows = await cursor.getAllAsync();
      if (params.length <= MAX_CACHED_PARAMETER_COUNT && !idleStatements.has(sql))
        idleStatements.set(sql, statement);
      return rows;
    } finally {
      // finalizeAsync rejects after a failed statement, and that rejection would hide the SQL error.
      if (idleStatements.get(sql) !== statement) await statement.finalizeAsync().catch(() => {});
    }
  };
}
