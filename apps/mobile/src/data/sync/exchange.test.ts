import { loadSampleTrip } from "@dev/samples";

import { getDatabase } from "../database";
import { listMembers, removeLocalMember } from "../repositories/members";
import { deleteLocalTrip } from "../repositories/trips";
import {
  buildResponse,
  convergeAndListTitles,
  createFakeServer,
  createGroup,
  createNetworkError,
  createOwner,
  createSecondPhone,
  createSignedInDevice,
  createTitles,
  runDuringNextRequest,
  syncInOrder,
} from "./testing/device";

function editNextResult(device, editResult) {
  device.interceptOnce(async (_config, send) => {
    const response = await send();
    const body = JSON.parse(response.data);
    return { ...response, data: { ...body, trips: body.trips.map(editResult) } };
  });
}

describe("failures", () => {
  test("a retry after a lost response creates one record everywhere", async () => {
    const { owner, member } = await createGroup();
    await owner.addItems("P");
    runDuringNextRequest(owner, () => Promise.reject(createNetworkError()));

    await expect(owner.sync()).rejects.toMatchObject({ kind: "offline" });

    expect(await convergeAndListTitles(owner, member)).toEqual([["P"], ["P"]]);
  });

  test.each([
    ["a 503", 503, "", "server"],
    ["a captive portal's page", 200, "<html>Log in</html>", "offline"],
    ["a captive portal's JSON", 200, { login: true }, "offline"],
    ["a captive portal's 511", 511, "<html>Log in</html>", "offline"],
    ["a captive portal's 401", 401, "<html>Log in</html>", "offline"],
  ])("after %s the change stays queued and the traveller signed in", async (_name, status, body, kind) => {
    const owner = await createOwner();
    await owner.addItems("P");
    owner.interceptOnce(async (config) => buildResponse(config, status, body));

    await expect(owner.sync()).rejects.toMatchObject({ kind });

    expect(await owner.getStatus()).toEqual({ state: "pending", pendingCount: 1 });
    expect(owner.authStore.getState().accessToken).not.toBeNull();
  });

  test("a response that cannot be stored changes nothing", async () => {
    const { owner, member } = await createGroup();
    await owner.addItems("P");
    await owner.sync();
    const damagedRecord = { type: "note", id: "note", updatedAt: 1, data: {} };
    editNextResult(member, (result) => ({ ...result, records: [...result.records, damagedRecord] }));

    await expect(member.sync()).rejects.toThrow();

    expect(await member.listTitles()).toEqual([]);
    expect(await convergeAndListTitles(owner, member)).toEqual([["P"], ["P"]]);
  });

  test("a type or field from a newer app is ignored", async () => {
    const { owner, member } = await createGroup();
    await owner.addItems("P");
    await owner.sync();
    editNextResult(member, ({ records: [item], ...result }) => ({
      ...result,
      records: [
        { ...item, type: "photo", id: "photo" },
        { ...item, data: { ...item.data, rating: 5 } },
      ],
    }));

    await member.sync();

    expect(await member.listTitles()).toEqual(["P"]);
  });

  test("a trip deleted during a request does not return with the response", async () => {
    const owner = await createOwner();
    await owner.addItems("P");
    runDuringNextRequest(owner, async () => {
      await owner.api.delete(`/trips/${owner.tripId}`);
      await owner.write((context) => deleteLocalTrip(context, owner.tripId));
    });

    await owner.sync();

    expect(await owner.listTrips()).toEqual([]);
  });
});

describe("a server restored from a backup", () => {
  test("receives every record again after answering reset", async () => {
    const { member } = await createGroup(["P"]);
    editNextResult(member, ({ tripId }) => ({ tripId, status: "reset" }));

    await member.sync();

    const [{ cursor, changes }] = JSON.parse(member.requests.at(-1).data).trips;
    expect([cursor, changes.map(({ type }) => type).sort()]).toEqual([
      null,
      ["item", "member", "member", "trip"],
    ]);
  });

  test("gets an unknown trip back from its owner", async () => {
    const { owner } = await createGroup(["P"]);
    owner.server = createFakeServer();
    await owner.signIn(owner.authStore.getState().account.email);
    const newPhone = await createSecondPhone(owner);

    await syncInOrder(owner, newPhone);

    expect(await newPhone.listTitles()).toEqual(["P"]);
  });

  test("leaves a member that it does not know with a read-only copy", async () => {
    const { member } = await createGroup();
    const body = { tripIds: [], trips: [{ tripId: member.tripId, status: "notFound" }] };
    member.interceptOnce(async (config) => buildResponse(config, 200, body));

    await member.sync();

    expect((await member.getTrip()).readOnlyReason).toBe("notFound");
  });
});

describe("requests", () => {
  test("calls during a sync share one further sync", async () => {
    const owner = await createOwner();
    owner.requests = [];
    let laterSyncs;
    runDuringNextRequest(owner, () => void (laterSyncs = [owner.sync(), owner.sync(), owner.sync()]));

    await owner.sync();
    await Promise.all(laterSyncs);

    expect(owner.requests).toHaveLength(2);
  });

  test("an idle sync writes nothing", async () => {
    const { owner } = await createGroup(["P"]);
    const listener = jest.fn();
    getDatabase(owner.services).subscribe(listener);

    await owner.sync();

    expect(listener).not.toHaveBeenCalled();
  });

  test("one sync drains a queue that needs several requests", async () => {
    const owner = await createOwner();
    await owner.addItems(...createTitles("Item", 700));

    await owner.sync();

    expect(await owner.getStatus()).toEqual({ state: "synced", pendingCount: 0 });
  });

  test("a request holds about 64 KB of a longer queue", async () => {
    const owner = await createOwner();
    await owner.addItems(...createTitles("Item", 400));

    await owner.sync();

    expect(Math.max(...owner.requests.map(({ data }) => data.length))).toBeLessThan(66_000);
  });

  test("a local trip is never sent", async () => {
    const owner = await createOwner();
    const localTrip = await loadSampleTrip(owner.services);

    await owner.sync();

    expect(owner.requests.at(-1).data).not.toContain(localTrip.id);
  });

  test("a companion removed before sharing stays removed", async () => {
    const owner = await createSignedInDevice(createFakeServer());
    const { id: tripId } = await loadSampleTrip(owner.services, { memberNames: ["Alex", "Mia"] });
    const [, mia] = await owner.read((db) => listMembers(db, tripId));
    await owner.write((context) => removeLocalMember(context, { tripId, id: mia.id }));

    await owner.shareTrip(tripId);

    const members = await owner.read((db) => listMembers(db, tripId));
    expect(members.filter(({ removedAt }) => removedAt === null)).toMatchObject([{ displayName: "Alex" }]);
  });
});
