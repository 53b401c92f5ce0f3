import initSqlJs from "sql.js";
import { createStore } from "zustand";

import type { ExecuteSql, KeyValueStorage, Services } from "@/services";

import { createFakeApi } from "../fake-api";
import { createTestDocumentServices } from "./documents";
import { createTestMapServices } from "./maps";
import { createTestReminderServices } from "./reminders";
import { createTestSyncServices } from "./sync";

/** Local time on day 4 of a sample trip that starts on 2027-03-01. */
const TEST_TIME = "2027-03-04T14:00";

export type TestServices = Services &
  ReturnType<typeof createTestDocumentServices> &
  ReturnType<typeof createTestMapServices> &
  ReturnType<typeof createTestReminderServices> &
  ReturnType<typeof createTestSyncServices> & { setOnline(isOnline: boolean): void };

let idCount = 0;
let installationCount = 0;

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

export async function openMemorySqlite(): Promise<ExecuteSql> {
  const { Database } = await initSqlJs();
  const database = new Database();
  // sql.js emulates a file, and by default flushes it at each commit.
  database.exec("PRAGMA synchronous = OFF");
  return async (sql, params) => database.exec(sql, params)[0]?.values ?? [];
}

/** Creates one device for Jest. This module imports no component, so data tests load quickly. */
export async function createTestServices(overrides: Partial<Services> = {}): Promise<TestServices> {
  const onlineStore = createStore<boolean>(() => true);
  const installationId = `installation-${++installationCount}`;
  const services: TestServices = {
    executeSql: await openMemorySqlite(),
    settingsStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: { isOnline: onlineStore.getState, subscribe: onlineStore.subscribe },
    setOnline: (isOnline) => onlineStore.setState(isOnline),
    apiUrl: "http://api.test",
    httpAdapter: createFakeApi(),
    DateTimePicker: (props) =>
      jest.requireActual("../stand-ins/DateTimePickerStandIn").DateTimePickerStandIn(props),
    getCurrentTime: () => new Date(TEST_TIME),
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`,
    getInstallationId: () => installationId,
    getRegionCode: () => "US",
    setNativeAppearance: jest.fn(),
    interceptBackButton: jest.fn(() => () => {}),
    shareText: jest.fn(async () => {}),
    shareTextFile: jest.fn(async () => {}),
    openBrowser: jest.fn(async () => {}),
    openExternalUrl: jest.fn(async () => {}),
    ...createTestDocumentServices(),
    ...createTestMapServices(),
    ...createTestReminderServices(),
    ...createTestSyncServices(),
  };
  return Object.assign(services, overrides);
}
