import { backOff } from "exponential-backoff";

import { openSqlite } from "@/adapters/core/sqlite";
import type { ExecuteSql } from "@/services";

import { devSettings, simulateDelay } from "./settings";

const SQLITE_DIRECTORY_NAME = "expo-sqlite";
const LOCK_RETRY_OPTIONS = { numOfAttempts: 30, maxDelay: 250 };

/** SQLite's worker locks its files, so a reset deletes them at the next page load. */
async function applyPendingReset(): Promise<void> {
  if (!devSettings.getState().isResetPending) return;
  devSettings.setState({ isResetPending: false });
  const rootDirectory = await navigator.storage.getDirectory();
  await rootDirectory.removeEntry(SQLITE_DIRECTORY_NAME, { recursive: true });
}

/** Rejects while the previous page's worker, which outlives a reload if it is busy, still locks a file. */
async function assertFilesUnlocked(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  const directory = await rootDirectory.getDirectoryHandle(SQLITE_DIRECTORY_NAME, { create: true });
  for await (const entry of directory.values())
    if (entry.kind === "file") await (await entry.createWritable()).abort();
}

export function openBrowserSqlite(): ExecuteSql {
  const setup = backOff(assertFilesUnlocked, LOCK_RETRY_OPTIONS).then(applyPendingReset);
  const executeSql = openSqlite("slowboat.db");
  return async (sql, params) => {
    await setup;
    if (devSettings.getState().hasDatabaseDelay) await simulateDelay();
    if (devSettings.getState().hasDatabaseError && sql !== "ROLLBACK")
      throw new Error("Simulated disk I/O error");
    return executeSql(sql, params);
  };
}
