import { loadSampleTrip } from "@dev/samples";

import { days, expenses, getDatabase, items, recreateRecord, settlements, updateRecord } from "../database";
import { createExpense, updateExpense } from "../repositories/expenses";
import { saveDay } from "../repositories/itinerary";
import { listMembers, removeLocalMember } from "../repositories/members";
import { createSettlement, deleteSettlement } from "../repositories/settlements";
import { deleteLocalTrip, updateTrip } from "../repositories/trips";
import {
  buildExpense,
  buildResponse,
  createFakeServer,
  createGroup,
  createNetworkError,
  createOwner,
  createSecondPhone,
  createSignedInDevice,
  DAY_ID,
  syncInOrder,
} from "./testing/device";

async function convergeAndListTitles(first, second) {
  await syncInOrder(first, second, first);
  return [await first.listTitles(), await second.listTitles()];
}

function runDuringNextRequest(device, task) {
  device.interceptOnce(async (_config, send) => {
    const response = await send();
    await task();
    return response;
  });
}

function editNextResult(device, editResult) {
  device.interceptOnce(async (_config, send) => {
    const response = await send();
    const body = JSON.parse(response.data);
    return { ...response, data: { ...body, trips: body.trips.map(editResult) } };
  });
}

function settleTransfer(device) {
  const transfer = { tripId: device.tripId, fromId: "b", toId: "a", amountMinor: 500, date: DAY_ID };
  return device.write((context) => createSettlement(context, transfer));
}

describe("concurrent edits", () => {
  test("an edit beats the version it was made on, even from a clock that is an hour fast", async () => {
    const { owner, member } = await createGroup(["P"]);
    const item = await owner.getItem("P");
    await owner.write((context) =>
      updateRecord({ ...context, now: context.now + 3_600_000 }, items, item, { title: "Owner's title" }),
    );
    await syncInOrder(owner, member);

    await member.renameItem("Owner's title", "Member's title");

    expect(await convergeAndListTitles(owner, member)).toEqual([["Member's title"], ["Member's title"]]);
  });

  test("two offline moves both take effect", async () => {
    const { owner, member } = await createGroup(["P", "Q", "R", "S"]);

    await owner.moveItem("S", 0);
    await member.moveItem("P", 3);

    const expected = ["S", "Q", "R", "P"];
    expect(await convergeAndListTitles(owner, member)).toEqual([expected, expected]);
  });

  test("a reorder during a push stays and is pushed next", async () => {
    const { owner, member } = await createGroup(["P", "Q", "R"]);
    await owner.moveItem("R", 0);
    runDuringNextRequest(owner, () => owner.moveItem("R", 1));

    await owner.sync();

    const expected = ["P", "R", "Q"];
    expect(await convergeAndListTitles(owner, member)).toEqual([expected, expected]);
  });

  test("the loser of a tie takes the winner's value", async () => {
    const { owner, member } = await createGroup(["P"]);

    await owner.renameItem("P", "First");
    await member.renameItem("P", "Second");

    expect(await convergeAndListTitles(owner, member)).toEqual([["First"], ["First"]]);
  });

  test("a delete wins over an edit", async () => {
    const { owner, member } = await createGroup(["P"]);

    await owner.deleteItem("P");
    await member.renameItem("P", "Edited");

    expect(await convergeAndListTitles(owner, member)).toEqual([[], []]);
  });

  test("undo restores an item whose delete has synced", async () => {
    const { owner, member } = await createGroup(["P"]);
    const item = await owner.getItem("P");
    await owner.deleteItem("P");
    await syncInOrder(owner, member);

    await owner.write((context) => recreateRecord(context, items, item));

    expect(await convergeAndListTitles(owner, member)).toEqual([["P"], ["P"]]);
  });

  test("an item survives when another member removes its day", async () => {
    const { owner, member } = await createGroup();

    await owner.write((context) => updateTrip(context, owner.tripId, { endDate: "2027-03-01" }));
    await member.addItems("P");

    expect(await convergeAndListTitles(owner, member)).toEqual([["P"], ["P"]]);
  });

  test("two members who title one day create one day", async () => {
    const { owner, member } = await createGroup();
    for (const device of [owner, member])
      await device.write((context) =>
        saveDay(context, { tripId: owner.tripId, id: DAY_ID }, { title: "Huế" }),
      );

    await syncInOrder(owner, member);

    expect(await member.listRows(days)).toHaveLength(1);
  });

  test("a transfer that both parties mark settled is recorded once", async () => {
    const { owner, member } = await createGroup();
    await settleTransfer(owner);
    await settleTransfer(member);

    await syncInOrder(owner, member);

    expect(await member.listRows(settlements)).toHaveLength(1);
  });

  test("a phone that only saw a settlement's tombstone can record the transfer again", async () => {
    const { owner, member } = await createGroup();
    await settleTransfer(owner);
    const [settlement] = await owner.listRows(settlements);
    await owner.write((context) => deleteSettlement(context, settlement));
    await syncInOrder(owner, member);

    await settleTransfer(member);
    await syncInOrder(member, owner);

    expect(await owner.listRows(settlements)).toHaveLength(1);
  });

  test("an expense that becomes personal leaves the other phones", async () => {
    const { owner, member } = await createGroup();
    const trip = await owner.getTrip();
    await owner.write((context) => createExpense(context, trip, buildExpense(trip)));
    await syncInOrder(owner, member);
    const [expense] = await owner.listRows(expenses);

    await owner.write((context) =>
      updateExpense(context, expense, buildExpense(trip, { scope: "personal" })),
    );
    await syncInOrder(owner, member);

    expect(await member.listRows(expenses)).toEqual([]);
  });
});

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
    await owner.addItems(...Array.from({ length: 1_200 }, (_, index) => `Item ${index}`));

    await owner.sync();

    expect(await owner.getStatus()).toEqual({ state: "synced", pendingCount: 0 });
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
