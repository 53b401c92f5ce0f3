import { isDeepStrictEqual } from "node:util";

import { groupByKey } from "@/domain/collections";

import { createSignedInDevice } from "./testing/device";
import { SERVER_STARTUP_TIMEOUT_MS, startRealServer } from "./testing/real-server";
import { runSimulation } from "./testing/simulation";

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 3);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);
/** The account of each device. The owner has two phones. */
const ACCOUNT_INDEXES = [0, 1, 0];

const isPrivate = (record) => record.scope === "personal" || Boolean(record.isPrivate);
const listLiveRecords = (records) => [...records.values()].filter(({ deleted }) => !deleted);

/** A delete wins. Otherwise the winner is a latest edit, and never a version on which an edit was made. */
function isExpectedWinner(stored, writes) {
  if (writes.some(({ record }) => record.deleted)) return stored === undefined || stored.deleted;
  const latestTime = Math.max(...writes.map(({ record }) => record.updatedAt));
  return (
    stored?.updatedAt === latestTime &&
    writes.some(({ record }) => isDeepStrictEqual(record, stored)) &&
    !writes.some(({ base }) => isDeepStrictEqual(base, stored))
  );
}

let server;
let authStates;

beforeAll(async () => {
  server = await startRealServer();
  const devices = await Promise.all([0, 1].map(() => createSignedInDevice(server)));
  authStates = ACCOUNT_INDEXES.map((index) => devices[index].authStore.getState());
}, SERVER_STARTUP_TIMEOUT_MS);

afterAll(() => server?.stop());

describe.each(SEEDS)("seed %i", (seed) => {
  let result;

  beforeAll(async () => {
    result = await runSimulation(server, authStates, seed);
  });

  test("every queue drains without a rejection", () => {
    expect(result.statuses.map(({ state }) => state)).toEqual(["synced", "synced", "synced"]);
  });

  test("all devices hold the same shared records", () => {
    const [first, second, third] = result.recordsByDevice.map((records) =>
      Object.fromEntries(
        listLiveRecords(records)
          .filter((record) => !isPrivate(record))
          .map((record) => [record.id, record]),
      ),
    );

    expect([second, third]).toEqual([first, first]);
  });

  test("no write is lost, except to a later edit or a delete", () => {
    const lostWrites = [...groupByKey(result.writes, ({ record }) => record.id)].filter(
      ([id, writes]) => !isExpectedWinner(result.recordsByDevice[writes[0].deviceIndex].get(id), writes),
    );

    expect(lostWrites).toEqual([]);
  });

  test("a note's text survives unless its editor saw it", () => {
    const texts = listLiveRecords(result.recordsByDevice[0]).map(({ text }) => text);

    expect(texts).toEqual(expect.arrayContaining(result.unreplacedNoteTexts));
  });

  test("a private record reaches no other traveller", () => {
    const leakedWrites = result.writes.filter(
      ({ record, deviceIndex }) =>
        isPrivate(record) &&
        result.recordsByDevice.some(
          (records, index) =>
            ACCOUNT_INDEXES[index] !== ACCOUNT_INDEXES[deviceIndex] && records.has(record.id),
        ),
    );

    expect(leakedWrites).toEqual([]);
  });
});
