import { openMemorySqlite } from "@dev/testing/services";

import { enableWriteAheadLog } from "./connection";

test.each([
  ["locking_mode", "normal", "exclusive"],
  ["journal_mode", "delete", "wal"],
])("enableWriteAheadLog changes %s from %s to %s", async (pragma, defaultValue, expectedValue) => {
  const executeSql = await openMemorySqlite();
  expect(await executeSql(`PRAGMA ${pragma}`, [])).toEqual([[defaultValue]]);

  await enableWriteAheadLog(executeSql);

  expect(await executeSql(`PRAGMA ${pragma}`, [])).toEqual([[expectedValue]]);
});
