import { Platform } from "react-native";

import { openMemorySqlite } from "@dev/testing/services";

import { enableWriteAheadLog } from "./connection";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["locking_mode", "normal", "exclusive"],
  ["journal_mode", "delete", "wal"],
])("enableWriteAheadLog changes %s from %s to %s", async (pragma, defaultValue, expectedValue) => {
  const executeSql = await openMemorySqlite();
  expect(await executeSql(`PRAGMA ${pragma}`, [])).toEqual([[defaultValue]]);

  await enableWriteAheadLog(executeSql);

  expect(await executeSql(`PRAGMA ${pragma}`, [])).toEqual([[expectedValue]]);
});

test("an Android development build takes no exclusive lock", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const executeSql = await openMemorySqlite();

  await enableWriteAheadLog(executeSql);

  expect(await executeSql("PRAGMA locking_mode", [])).toEqual([["normal"]]);
});
