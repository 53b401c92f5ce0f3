import { loadSampleTrip } from "@dev/samples";

import { checklistItems, expenses, trips } from "../database";
import { createChecklist } from "../repositories/checklists";
import { createExpense, listExpenses } from "../repositories/expenses";
import { deleteLocalTrip, listAllTrips } from "../repositories/trips";
import { getSyncStatusStore } from "./status";
import {
  buildExpense,
  createGroup,
  createOwner,
  createSecondPhone,
  Device,
  syncInOrder,
} from "./testing/device";
import { detachAccountTrips } from "./trip-accounts";

const getEmail = (device) => device.authStore.getState().account.email;
const listBlockedTrips = (device) => getSyncStatusStore(device.services).getState().blockedTrips;

test("a new phone restores a shared trip as the same member", async () => {
  const { member } = await createGroup(["P"]);
  const newPhone = await createSecondPhone(member);

  await newPhone.sync();

  expect(await newPhone.listTrips()).toEqual(await member.listTrips());
  expect(await newPhone.listTitles()).toEqual(["P"]);
});

test("private records stay private on the traveller's second phone", async () => {
  const owner = await createOwner();
  const trip = await owner.getTrip();
  const list = { tripId: trip.id, kind: "packing", title: "Bag", isPrivate: true };
  await owner.write((context) => createExpense(context, trip, buildExpense(trip, { scope: "personal" })));
  await owner.write((context) =>
    createChecklist(context, { ...list, items: [{ text: "Hat", isDone: false }] }),
  );
  const newPhone = await createSecondPhone(owner);

  await syncInOrder(owner, newPhone);

  expect(await newPhone.listRows(expenses)).toMatchObject([{ scope: "personal" }]);
  expect(await newPhone.listRows(checklistItems)).toMatchObject([{ isPrivate: true }]);
});

test("a removed member keeps a read-only copy with their unsent changes", async () => {
  const { owner, member } = await createGroup(["P"]);
  await member.addItems("Unsent");
  await owner.removeMember(member);

  await member.sync();

  expect((await member.getTrip()).readOnlyReason).toBe("removed");
  expect(await member.listTitles()).toEqual(["P", "Unsent"]);
});

test("a member of a deleted trip keeps a read-only copy", async () => {
  const { owner, member } = await createGroup(["P"]);
  await owner.api.delete(`/trips/${owner.tripId}`);

  await member.sync();

  expect((await member.getTrip()).readOnlyReason).toBe("deleted");
  expect(await member.listTitles()).toEqual(["P"]);
});

test("a response in flight does not reopen a trip that the traveller has left", async () => {
  const { member } = await createGroup();
  member.interceptOnce(async (_config, send) => {
    const response = await send();
    await member.write(({ db }) => db.update(trips).set({ readOnlyReason: "left" }));
    return response;
  });

  await member.sync();

  expect((await member.getTrip()).readOnlyReason).toBe("left");
});

test("rejoining makes the copy writable and pushes its unsent changes", async () => {
  const { owner, member } = await createGroup();
  await member.addItems("Unsent");
  await owner.removeMember(member);
  await member.sync();

  await member.joinTrip(owner);
  await owner.sync();

  expect((await member.getTrip()).readOnlyReason).toBeNull();
  expect(await owner.listTitles()).toEqual(["Unsent"]);
});

test("a 401 signs the traveller out and keeps their data", async () => {
  const owner = await createOwner();
  await owner.addItems("P");
  owner.authStore.setState({ accessToken: "expired" });

  await expect(owner.sync()).rejects.toMatchObject({ details: { status: 401 } });

  expect(owner.authStore.getState()).toMatchObject({ accessToken: null, hasExpired: true });
  expect(await owner.getStatus()).toEqual({ state: "pending", pendingCount: 1 });
  expect(await owner.listTrips()).toHaveLength(1);
});

test("another account neither sees nor sends the previous account's trip", async () => {
  const owner = await createOwner();
  await owner.addItems("P");

  await owner.signIn("stranger@example.com");
  await owner.sync();

  expect(await owner.listTrips()).toEqual([]);
  expect(owner.requests.at(-1).data).toBe('{"trips":[]}');
});

test("a response for the previous account is discarded", async () => {
  const newPhone = await createSecondPhone(await createOwner());
  newPhone.intercept = async (config, send) => {
    const response = await send();
    if (config.data?.includes(newPhone.tripId)) await newPhone.signIn("stranger@example.com");
    return response;
  };

  await expect(newPhone.sync()).rejects.toMatchObject({ details: { code: "unauthorized" } });

  expect(await newPhone.read(listAllTrips)).toEqual([]);
});

test("a new account in the same trip gets a fresh copy without the previous account's personal expense", async () => {
  const { owner: phone, member } = await createGroup(["P"]);
  const trip = await phone.getTrip();
  await phone.write((context) => createExpense(context, trip, buildExpense(trip, { scope: "personal" })));
  await phone.sync();

  await phone.signIn(getEmail(member));
  await phone.sync();

  expect((await phone.getTrip()).selfMemberId).toBe((await member.getTrip()).selfMemberId);
  expect(await phone.listRows(expenses)).toEqual([]);
});

test.each([
  [
    "an unsent change",
    (phone) => phone.addItems("Unsent"),
    { unsentChangeCount: 1, privateDocumentCount: 0 },
  ],
  [
    "an Only me document",
    (phone) => phone.addDocument(undefined, { isPrivate: true }),
    { unsentChangeCount: 0, privateDocumentCount: 1 },
  ],
])(
  "a copy with %s is not replaced for a new account without confirmation",
  async (_name, makeEdit, expected) => {
    const { owner: phone, member } = await createGroup();
    await makeEdit(phone);

    await phone.signIn(getEmail(member));
    await phone.sync();

    expect(listBlockedTrips(phone)).toEqual([
      { tripId: phone.tripId, name: "Vietnam north to south", ...expected },
    ]);
  },
);

test("a removed member's copy survives another member's sign-in on their phone", async () => {
  const { owner, member: phone } = await createGroup();
  const memberEmail = getEmail(phone);
  const trip = await phone.getTrip();
  await phone.write((context) => createExpense(context, trip, buildExpense(trip, { scope: "personal" })));
  await phone.sync();
  await owner.removeMember(phone);
  await phone.sync();

  for (const email of [getEmail(owner), memberEmail]) {
    await phone.signIn(email);
    await phone.sync();
  }

  const [{ trip: copy }] = await phone.listTrips();
  expect(await phone.read((db) => listExpenses(db, copy.id))).toMatchObject([{ scope: "personal" }]);
});

test("a deleted account's read-only copy becomes an editable local trip", async () => {
  const { owner, member } = await createGroup();
  await owner.removeMember(member);
  await member.sync();

  await member.write((context) => detachAccountTrips(context, member.authStore.getState().account.id));

  expect(await member.listTrips()).toMatchObject([{ trip: { accountId: null, readOnlyReason: null } }]);
});

test("deleting a blocked copy lets the new account pull its own", async () => {
  const { owner: phone, member } = await createGroup(["P"]);
  await phone.addItems("Unsent");
  await phone.signIn(getEmail(member));
  await phone.sync();

  await phone.write((context) => deleteLocalTrip(context, phone.tripId));
  await phone.sync();

  expect([await phone.listTitles(), listBlockedTrips(phone)]).toEqual([["P"], []]);
});

test("a deleted account's trip can be shared again from a new account", async () => {
  const { member } = await createGroup(["P"]);
  const accountId = member.authStore.getState().account.id;
  await member.api.delete("/account");
  await member.write((context) => detachAccountTrips(context, accountId));

  await member.signIn("new@example.com");
  const [{ trip }] = await member.listTrips();
  await member.shareTrip(trip.id);

  const newPhone = await createSecondPhone(member);
  await newPhone.sync();
  expect(await newPhone.listTitles()).toEqual(["P"]);
});

test("a local trip whose id another account has taken stays local and editable", async () => {
  const owner = await createOwner();
  const ids = [owner.tripId, "self"];
  const stranger = await Device.create(owner.server, { createId: () => ids.shift() });
  await stranger.signIn("stranger@example.com");

  await stranger.shareTrip((await loadSampleTrip(stranger.services)).id);

  expect(await stranger.getTrip()).toMatchObject({ accountId: null, readOnlyReason: null });
});
