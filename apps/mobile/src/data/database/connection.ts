import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { ExecuteSql } from "@/services";

export type Connection = SqliteRemoteDatabase;

export function createConnection(executeSql: ExecuteSql): Connection {
  return drizzle(
    async (sql, params, method) => {
      const rows = await executeSql(sql, params);
      return { rows: method === "get" ? rows[0] : rows };
    },
    // The proxy driver reads `casing` only from its third argument.
    undefined,
    { casing: "snake_case" },
  );
}

export async function runTransaction<Result>(
  executeSql: ExecuteSql,
  task: () => Promise<Result>,
): Promise<Result> {
  await executeSql("BEGIN", []);
  try {
    const result = await task();
    await executeSql("COMMIT", []);
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error SQLite has already rolled back, and ROLLBACK fails.
    await executeSql("ROLLBACK", []).catch(() => {});
    throw error;
  }
}
