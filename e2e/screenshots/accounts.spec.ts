import {
  completeSignUp,
  createEmailAddress,
  expireStoredToken,
  joinWithoutDevice,
  readEmailCode,
  shareTrip,
  submitEmail,
} from "../support/accounts";
import { expect, test } from "../support/fixtures";

test("sign-in and account", async ({ createDevice }) => {
  const device = await createDevice({ permissions: ["clipboard-read", "clipboard-write"] });
  const email = createEmailAddress("Alex");
  await device.pressTestId("tab-profile");
  await device.saveScreenshot("account-guest");
  await device.pressTestId("sign-in");
  await device.saveScreenshot("sign-in-email");

  await submitEmail(device, email);
  const code = await readEmailCode(email);
  await device.getByTestId("sign-in-code").fill(code.slice(0, 3));
  await device.saveScreenshot("sign-in-code");
  await device.getByTestId("sign-in-code").fill(code.slice(0, 5) + ((Number(code[5]) + 1) % 10));
  await expect(device.getByText(/^That code isn't right/)).toBeVisible();
  await device.saveScreenshot("sign-in-code-refused");

  await device.page.evaluate((text) => navigator.clipboard.writeText(text), `Your code is ${code}.`);
  await device.pressTestId("paste-code");
  await device.getByTestId("sign-in-name").fill("Alex");
  await device.saveScreenshot("sign-in-name");
  await device.pressTestId("form-submit");

  await device.pressTestId("account-card");
  await device.saveScreenshot("account-menu");
  await device.pressTestId("menu-delete-account");
  await device.saveScreenshot("account-delete");
  await device.pressTestId("confirm");
  await expect(device.getByText("Travelling as a guest")).toBeVisible();
});

test("members", async ({ device }) => {
  await device.openSampleTrip("members", { memberNames: ["Me", "Linh"] });
  await device.saveScreenshot("members-guest");

  const code = await shareTrip(device);
  await joinWithoutDevice(code, "Mia");
  await joinWithoutDevice(code, "Tom");
  await expect(device.getByText("4 of 12")).toBeVisible();
  await device.saveScreenshot("members");
  await device.pressTestId("invite-menu");
  await device.saveScreenshot("members-invite-menu");
  await device.pressTestId("menu-replace-invite");
  await expect(device.getByTestId("invite-code")).not.toHaveText(code);

  await device.pressTestId("member-Tom");
  await device.pressTestId("menu-remove");
  await device.saveScreenshot("members-remove");
  await device.pressTestId("confirm");
  await expect(device.getByTestId("create-invite")).toBeVisible();

  await device.goOffline();
  await device.pressTestId("add-member");
  await device.getByTestId("prompt-input").fill("Nguyễn Thị Phương Thảo from the Huế dorm");
  await device.pressTestId("prompt-submit");
  await expect(device.getByTestId("sync-summary")).toContainText("1 change is saved");
  await device.getByTestId("leave-trip").scrollIntoViewIfNeeded();
  await device.saveScreenshot("members-offline");
  await device.pressTestId("back");
  await device.saveScreenshot("sync-pending");
});

test("joining", async ({ device: owner, createDevice }) => {
  await owner.openSampleTrip("members", { memberNames: ["Alex", "Mia", "Tom"] });
  const code = await shareTrip(owner);

  const device = await createDevice();
  await device.pressTestId("join-trip");
  await device.getByTestId("join-code").fill(code);
  await device.saveScreenshot("join-code");
  await device.pressTestId("form-submit");
  await completeSignUp(device, "Mia");
  await device.pressTestId("claim-Mia");
  await device.saveScreenshot("join-preview");
  await device.pressTestId("accept-invite");
  await device.pressTestId("section-members");
  await device.saveScreenshot("members-joined");

  await owner.pressTestId("trip-menu");
  await owner.pressTestId("menu-delete");
  await owner.saveScreenshot("members-delete-trip");
  await owner.pressTestId("confirm");
  await expect(owner.getByText("No trips yet")).toBeVisible();
  await expect(device.getByText("Read-only: the owner deleted this trip.")).toBeVisible();
  await device.saveScreenshot("members-read-only");
});

test("sync problems", async ({ device }) => {
  const overlongNote = "Bring a dry bag. ".repeat(200);
  await device.openSampleTrip("members", {
    items: [{ dayId: "2027-03-04", kind: "activity", title: "Kayaking in Lan Ha Bay", note: overlongNote }],
  });
  const friendEmail = await joinWithoutDevice(await shareTrip(device), "Mia");
  await device.pressTestId("conflict-banner");
  await device.saveScreenshot("sync-rejected");
  await device.pressTestId("rejected-change");
  await expect(device.getByTestId("section-itinerary")).toHaveAttribute("aria-selected", "true");
  await device.saveScreenshot("sync-conflict");

  await expireStoredToken(device);
  await device.launchApp();
  await expect(device.getByTestId("sign-in-expired")).toBeVisible();
  await device.saveScreenshot("sync-expired");
  await device.pressTestId("tab-profile");
  await device.saveScreenshot("account-expired");

  await device.pressTestId("sign-in");
  await device.getByTestId("sign-in-email").fill(friendEmail);
  await device.pressTestId("form-submit");
  await device.saveScreenshot("account-switch");
  await device.pressTestId("confirm");
  await device.getByTestId("sign-in-code").waitFor();
  await device.getByTestId("sign-in-code").fill(await readEmailCode(friendEmail));
  await device.pressTestId("tab-index");
  await device.pressTestId("blocked-trip");
  await device.saveScreenshot("account-replace-copy");
});
