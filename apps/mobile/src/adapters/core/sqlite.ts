import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { ExecuteSql, SqlValue } from "@/services";

export function openSqlite(databaseName: string): ExecuteSql {
  let connection: Promise<SQLiteDatabase> | undefined;
  return async (sql, params) => {
    connection ??= openDatabaseAsync(databaseName);
    const statement = await (await connection).prepareAsync(sql);
    try {
      const cursor = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
      return await cursor.getAllAsync();
    } finally {
      // finalizeAsync rejects after a failed statement, and that rejection would hide the SQL error.
      await statement.finalizeAsync().catch(() => {});
    }
  };
}
