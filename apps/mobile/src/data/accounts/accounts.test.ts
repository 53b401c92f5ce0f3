import { createInvitedTrip, createJoinedTrip, signInAs } from "@dev/testing/accounts";

import { getDatabase } from "../database";
import { addCompanion } from "../repositories/members";
import { listAllTrips, updateTrip } from "../repositories/trips";
import { syncTrips } from "../sync";
import { deleteAccount } from "./account";
import { deleteSyncedTrip, leaveTrip, removeMember } from "./membership";

const readTrips = (services) => getDatabase(services).read(listAllTrips);

async function pullTrip(services) {
  await syncTrips(services);
  return (await readTrips(services))[0];
}

test("sharing gives the guest's member the account's name", async () => {
  const { friend } = await createJoinedTrip({ memberNames: ["Me"] });

  const { members } = await pullTrip(friend);

  expect(members.find(({ role }) => role === "owner").displayName).toBe("Alex");
});

test("sharing keeps a name that the guest chose", async () => {
  const { owner } = await createInvitedTrip({ memberNames: ["Lex"] });

  expect((await pullTrip(owner)).members).toMatchObject([{ displayName: "Lex" }]);
});

test("removes a companion whose record is still queued", async () => {
  const { owner, trip } = await createInvitedTrip();
  await getDatabase(owner).write((context) => addCompanion(context, trip.id, "Linh"));
  const findCompanion = async () => (await readTrips(owner))[0].members.find(({ userId }) => userId === null);

  await removeMember(owner, trip.id, (await findCompanion()).id);

  expect((await findCompanion()).removedAt).not.toBeNull();
});

test("leaving pushes the member's queued changes first", async () => {
  const { owner, friend, trip } = await createJoinedTrip();
  await getDatabase(friend).write((context) => updateTrip(context, trip.id, { name: "Renamed" }));

  await leaveTrip(friend, trip.id);

  expect((await pullTrip(owner)).trip.name).toBe("Renamed");
});

test("the owner's delete leaves other members a read-only copy", async () => {
  const { owner, friend, trip } = await createJoinedTrip();

  await deleteSyncedTrip(owner, trip.id, { isOwner: true });

  expect((await pullTrip(friend)).trip.readOnlyReason).toBe("deleted");
});

test("a trip that a member deleted does not return with the next sync", async () => {
  const { friend, trip } = await createJoinedTrip();

  await deleteSyncedTrip(friend, trip.id, { isOwner: false });

  expect(await pullTrip(friend)).toBeUndefined();
});

test("keeps a synced trip whose delete cannot reach the server", async () => {
  const { owner, trip } = await createInvitedTrip();
  owner.setOnline(false);

  await expect(deleteSyncedTrip(owner, trip.id, { isOwner: true })).rejects.toMatchObject({
    kind: "offline",
  });

  expect(await readTrips(owner)).toHaveLength(1);
});

test("deleting the account turns its trips into local trips", async () => {
  const { owner } = await createInvitedTrip();

  await deleteAccount(owner, "user-1");

  expect(await readTrips(owner)).toMatchObject([{ trip: { accountId: null } }]);
});

test("a sign-in recovers the trips of the address's account that another device deleted", async () => {
  const { owner, friend: secondDevice } = await createInvitedTrip();
  await signInAs(secondDevice, "Alex");
  await deleteAccount(secondDevice, "user-1");

  await signInAs(owner, "Alex");

  expect(await readTrips(owner)).toMatchObject([{ trip: { accountId: null } }]);
});

test("a sign-in recovers a deleted account's trips after another account has used the device", async () => {
  const { owner, friend: secondDevice } = await createInvitedTrip();
  await signInAs(secondDevice, "Alex");
  await deleteAccount(secondDevice, "user-1");
  await signInAs(owner, "Linh");

  await signInAs(owner, "Alex");

  expect(await readTrips(owner)).toMatchObject([{ trip: { accountId: null } }]);
});
