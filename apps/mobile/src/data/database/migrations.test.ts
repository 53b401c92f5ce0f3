import { openMemorySqlite } from "@dev/testing/services";

import { applyMigrations } from "./migrate";
import bundle from "./migrations/migrations";

test("keeps a note that was stored without an installation id", async () => {
  const executeSql = await openMemorySqlite();
  await applyMigrations(executeSql, [bundle.migrations.m0000, bundle.migrations.m0001]);
  await executeSql("PRAGMA foreign_keys = OFF", []);
  await executeSql(
    "INSERT INTO notes (trip_id, id, updated_at, text, edited_by, created_at) VALUES (?, ?, ?, ?, ?, ?)",
    ["trip-1", "note-1", 1, "Door code", "member-1", 1],
  );

  await applyMigrations(executeSql);

  expect(await executeSql("SELECT text, installation_id FROM notes", [])).toEqual([["Door code", null]]);
});
