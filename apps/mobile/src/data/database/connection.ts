import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";
import { Platform } from "react-native";

import type { ExecuteSql } from "@/services";

export type Connection = SqliteRemoteDatabase;

/** A checkpoint runs inside the commit that reaches this size, so a larger log would delay that save. */
const CHECKPOINT_PAGE_COUNT = 100;

/** A commit to the write-ahead log needs one flush to storage, where a rollback journal needs several. */
export async function enableWriteAheadLog(executeSql: ExecuteSql): Promise<void> {
  // On Android, expo-sqlite leaves a connection open across a JavaScript reload, and its lock would block the next.
  const canLeakConnection = __DEV__ && Platform.OS === "android";
  // In any other mode the log needs a shared-memory file, which SQLite cannot create on a full disk.
  if (!canLeakConnection) await executeSql("PRAGMA locking_mode = EXCLUSIVE", []);
  await executeSql("PRAGMA journal_mode = WAL", []);
  await executeSql(`PRAGMA wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`, []);
  // This empties the previous launch's log. It fails on a full disk, where the data must remain readable.
  await executeSql("PRAGMA wal_checkpoint(TRUNCATE)", []).catch(() => {});
}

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
