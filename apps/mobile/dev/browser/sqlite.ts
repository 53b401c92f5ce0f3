import { openSqlite } from "@/adapters/core/sqlite";
import type { ExecuteSql } from "@/services";

import { devSettings, simulateDelay } from "./settings";

/** SQLite's worker locks its files, so a reset deletes them at the next page load. */
async function applyPendingReset(): Promise<void> {
  if (!devSettings.getState().isResetPending) return;
  devSettings.setState({ isResetPending: false });
  const rootDirectory = await navigator.storage.getDirectory();
  await rootDirectory.removeEntry("expo-sqlite", { recursive: true });
}

export function openBrowserSqlite(): ExecuteSql {
  const reset = applyPendingReset();
  const executeSql = openSqlite("slowboat.db");
  return async (sql, params) => {
    await reset;
    if (devSettings.getState().hasDatabaseDelay) await simulateDelay();
    if (devSettings.getState().hasDatabaseError && sql !== "ROLLBACK")
      throw new Error("Simulated disk I/O error");
    return executeSql(sql, params);
  };
}
