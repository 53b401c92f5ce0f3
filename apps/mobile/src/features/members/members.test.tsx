import { screen, within } from "expo-router/testing-library";

import { createInvitedTrip, createJoinedTrip, signInAs } from "@dev/testing/accounts";
import { enterText, pressTestId, renderApp, renderTrip } from "@dev/testing/render-app";
import { previewInvite } from "@/data/accounts/invites";
import { getDatabase, trips } from "@/data/database";

async function pressInOrder(...testIDs) {
  for (const testID of testIDs) await pressTestId(testID);
}

async function renderJoinedTrip(deviceName) {
  const sharedTrip = await createJoinedTrip();
  await renderApp(`/trips/${sharedTrip.trip.id}/members`, sharedTrip[deviceName]);
  return sharedTrip;
}

async function openInviteLink(memberNames) {
  const { friend, code } = await createInvitedTrip({ memberNames });
  await signInAs(friend, "Mia");
  await renderApp(`/join?code=${code}`, friend);
}

test("refuses a companion's name that differs from a member's only by case", async () => {
  await renderTrip("members", { memberNames: ["Alex", "Linh"] });

  await pressTestId("add-member");
  await enterText("prompt-input", " linh ");
  await pressTestId("prompt-submit");

  expect(screen.getByText(/^linh is already on this trip/)).toBeOnTheScreen();
});

test("lists a removed companion as a former traveller", async () => {
  await renderTrip("members", { memberNames: ["Alex", "Linh"] });

  await pressInOrder("member-Linh", "menu-remove", "confirm");

  expect(within(screen.getByTestId("former-members")).getByText("Linh")).toBeOnTheScreen();
});

test("keeps the trip local when the traveller closes the sign-in screen", async () => {
  const { services } = await renderTrip("members");

  await pressInOrder("create-invite", "back");

  expect(await getDatabase(services).read((db) => db.select().from(trips))).toMatchObject([
    { accountId: null },
  ]);
});

test("turning off the invite code invalidates it", async () => {
  const { friend, code } = await renderJoinedTrip("owner");

  await pressInOrder("invite-menu", "menu-revoke-invite");

  await expect(previewInvite(friend, code)).rejects.toMatchObject({ details: { code: "inviteNotFound" } });
});

test("hides the revoked code after a member with an account is removed", async () => {
  await renderJoinedTrip("owner");

  await pressInOrder("member-Mia", "menu-remove", "confirm");

  expect(await screen.findByTestId("create-invite")).toBeOnTheScreen();
});

test("transfers ownership to a member with an account", async () => {
  await renderJoinedTrip("owner");

  await pressInOrder("member-Mia", "menu-make-owner", "confirm");

  expect(within(screen.getByTestId("member-Mia")).getByText("Owner")).toBeOnTheScreen();
});

test("lets the owner leave after choosing a successor", async () => {
  await renderJoinedTrip("owner");

  await pressInOrder("leave-trip", "option-member-1", "confirm");

  expect(await screen.findByText("Read-only: you left this trip.")).toBeOnTheScreen();
});

test("hides the controls that write on a read-only copy", async () => {
  await renderTrip("members", { memberNames: ["Alex", "Linh"], trip: { readOnlyReason: "deleted" } });

  expect(within(await screen.findByTestId("members-screen")).queryAllByRole("button")).toEqual([]);
});

test("explains an unknown invite code", async () => {
  await renderApp("/join?code=22222222", (await createInvitedTrip()).owner);

  expect(await screen.findByText(/^No trip has this code/)).toBeOnTheScreen();
});

test("asks no question when the trip has no unclaimed name", async () => {
  await openInviteLink(["Alex"]);

  expect(await screen.findByLabelText("Join as Mia")).toBeEnabled();
});

test("offers only unclaimed names on a full trip", async () => {
  await openInviteLink([..."ABCDEFGHIJKL"]);

  expect(await screen.findByTestId("claim-B")).toBeOnTheScreen();
  expect(screen.queryByTestId("join-as-new")).toBeNull();
});

test("discarding a rejected change restores the synced version", async () => {
  const { owner, trip } = await createInvitedTrip();
  await getDatabase(owner).write(({ db }) =>
    db.update(trips).set({ name: "Rejected name", syncError: "invalid" }),
  );
  await renderApp(`/trips/${trip.id}/members`, owner);

  await pressInOrder("conflict-banner", "discard-change", "confirm", "back-to-trip");

  expect(await screen.findByText("Vietnam north to south")).toBeOnTheScreen();
});
