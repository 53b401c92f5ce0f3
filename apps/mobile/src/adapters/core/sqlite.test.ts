import { openDatabaseAsync } from "expo-sqlite";

import { openSqlite } from "./sqlite";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => {
  const statement = { executeForRawResultAsync: async () => ({ getAllAsync: async () => [[1]] }) };
  jest
    .mocked(openDatabaseAsync)
    .mockReset()
    .mockResolvedValue({ prepareAsync: async () => statement });
});

test("opens the database again after a failed attempt", async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error("disk I/O error"));
  const executeSql = openSqlite("test.db");
  await expect(executeSql("SELECT 1", [])).rejects.toThrow("disk I/O error");

  expect(await executeSql("SELECT 1", [])).toEqual([[1]]);
});

test("opens one connection for concurrent statements", async () => {
  const executeSql = openSqlite("test.db");

  await Promise.all([executeSql("SELECT 1", []), executeSql("SELECT 2", [])]);

  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
