import { screen } from "expo-router/testing-library";

import { FAKE_EMAIL_CODE } from "@dev/fake-api/accounts";
import { createInvitedTrip, createJoinedTrip, signInAs } from "@dev/testing/accounts";
import { enterText, flushUpdates, pressTestId, renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { endSession } from "@/data/accounts/account";
import { getDatabase } from "@/data/database";
import { updateTrip } from "@/data/repositories/trips";

async function submitEmail(email) {
  await enterText("sign-in-email", email);
  await pressTestId("form-submit");
}

async function renderBlockedTrip() {
  const { owner: device, trip } = await createJoinedTrip();
  await getDatabase(device).write((context) => updateTrip(context, trip.id, { name: "Unsent name" }));
  await signInAs(device, "Mia");
  await renderApp("/", device);
  await pressTestId("blocked-trip");
}

test("refuses a malformed address beside the field", async () => {
  await renderApp("/sign-in");

  await submitEmail("alex@example");

  expect(screen.getByText("Enter an email address, such as you@example.com.")).toBeOnTheScreen();
});

test("trims and lowercases the address", async () => {
  await renderApp("/sign-in");

  await submitEmail(" Alex@Example.com ");

  expect(screen.getByText(/We sent a code to alex@example\.com\./)).toBeOnTheScreen();
});

test("shows a refused code's message beside the field", async () => {
  await renderApp("/sign-in");
  await submitEmail("alex@example.com");

  await enterText("sign-in-code", "000000");

  expect(screen.getByText("That code isn't right. Check the latest email from us.")).toBeOnTheScreen();
});

test("accepts a code that is pasted after a refused one", async () => {
  await renderApp("/sign-in");
  await submitEmail("alex@example.com");
  await enterText("sign-in-code", "000000");

  await enterText("sign-in-code", `000000${FAKE_EMAIL_CODE}`);

  expect(screen.getByText("What do friends call you?")).toBeOnTheScreen();
});

test("enables a new code after 30 seconds", async () => {
  let time = "2027-03-04T14:00:00";
  await renderApp("/sign-in", await createTestServices({ getCurrentTime: () => new Date(time) }));
  await submitEmail("alex@example.com");
  expect(screen.queryByTestId("resend-code")).toBeNull();

  time = "2027-03-04T14:00:30";
  await flushUpdates(1_000);
  await pressTestId("resend-code");

  expect(screen.getByText("New code sent. Check your spam folder too.")).toBeOnTheScreen();
});

test("restores the account's trips on a new device without asking for a name", async () => {
  const { friend: newDevice } = await createInvitedTrip();
  await renderApp("/sign-in", newDevice);

  await submitEmail("alex@example.com");
  await enterText("sign-in-code", FAKE_EMAIL_CODE);

  expect(await screen.findByText("Vietnam north to south")).toBeOnTheScreen();
});

test("keeps the trips after a sign-out and marks their sync as paused", async () => {
  await renderApp("/profile", (await createInvitedTrip()).owner);

  for (const testID of ["account-card", "menu-sign-out", "confirm", "tab-index"]) await pressTestId(testID);

  expect(await screen.findByText("Sync paused")).toBeOnTheScreen();
});

test("shows the account's new name after a rename", async () => {
  await renderApp("/profile", (await createInvitedTrip()).owner);

  await pressTestId("account-card");
  await pressTestId("menu-rename");
  await enterText("prompt-input", "Lex");
  await pressTestId("prompt-submit");

  expect(screen.getByText("Lex")).toBeOnTheScreen();
});

test("asks before another account hides the previous account's trips", async () => {
  const { owner } = await createInvitedTrip();
  endSession(owner);
  await renderApp("/sign-in", owner);

  await submitEmail("mia@example.com");

  expect(screen.getByText(/^1 trip on this phone belongs to alex@example\.com\./)).toBeOnTheScreen();
});

test("says what is lost before replacing another account's copy", async () => {
  await renderBlockedTrip();

  expect(screen.getByText(/1 change that never synced will be lost\./)).toBeOnTheScreen();
});

test("replaces another account's copy with the group's once confirmed", async () => {
  await renderBlockedTrip();

  await pressTestId("confirm");

  expect(await screen.findByText("Vietnam north to south")).toBeOnTheScreen();
});
