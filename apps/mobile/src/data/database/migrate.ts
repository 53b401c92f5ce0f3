import type { ExecuteSql } from "@/services";

import { runTransaction } from "./connection";
import bundle from "./migrations/migrations";

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function applyMigrations(
  executeSql: ExecuteSql,
  migrations: string[] = Object.values(bundle.migrations),
): Promise<void> {
  const [[userVersion]] = await executeSql("PRAGMA user_version", []);
  // A table rebuild drops the old table, which would cascade to its children with foreign keys on.
  await executeSql("PRAGMA foreign_keys = OFF", []);
  for (let index = Number(userVersion); index < migrations.length; index++) {
    await runTransaction(executeSql, async () => {
      for (const statement of migrations[index].split("--> statement-breakpoint"))
        await executeSql(statement, []);
      await executeSql(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
  await executeSql("PRAGMA foreign_keys = ON", []);
}
