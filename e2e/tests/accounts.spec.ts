import { completeSignIn, completeSignUp, expireStoredToken, joinTrip, shareTrip } from "../support/accounts";
import { addFile, receiveSharedFile, TICKET_PDF } from "../support/documents";
import { expect, test } from "../support/fixtures";

const TICKET_TITLE = "Vé tàu Huế";

test(
  "the owner sees a checklist item that a member added offline",
  { tag: "@acceptance" },
  async ({ device: owner, createDevice }) => {
    await owner.openSampleTrip("members", { kind: "showcase" });
    const code = await shareTrip(owner);
    await owner.pressTestId("section-checklists");
    const member = await createDevice();
    await joinTrip(member, code.toLowerCase());

    await member.goOffline();
    await member.pressTestId("section-checklists");
    await member.pressTestId("add-checklist-item");
    await member.getByTestId("checklist-item-input").fill("Head torch");
    await member.pressTestId("checklist-item-submit");
    await expect(member.getByText("Head torch")).toBeVisible();
    await expect(owner.getByText("Head torch")).toBeHidden();
    await member.goOnline();

    await expect(owner.getByText("Head torch")).toBeVisible({ timeout: 30_000 });
  },
);

test("a shared ticket opens offline on a device that never opened it", async ({
  device: owner,
  createDevice,
}) => {
  await owner.openSampleTrip("members", { memberNames: ["Me", "Mia"] });
  const member = await createDevice();
  await joinTrip(member, await shareTrip(owner));
  await member.pressTestId("section-documents");

  await owner.pressTestId("section-documents");
  const download = member.page.waitForResponse(
    (response) => response.url().startsWith(`${process.env.API_URL}/documents/`) && response.ok(),
    { timeout: 60_000 },
  );
  await addFile(owner, TICKET_PDF);
  await (await download).finished();
  await member.goOffline();
  await member.getByText(TICKET_TITLE).click();

  await expect(member.getByTestId("pdf-page").first()).toBeVisible();
});

test("an offline start with an expired token opens trips and documents", async ({ device }) => {
  await device.openSampleTrip("documents");
  await addFile(device, TICKET_PDF);
  await shareTrip(device);
  await device.goOffline();
  await expireStoredToken(device);

  await device.launchApp();
  await device.pressTestId("trip-card");
  await device.pressTestId("section-documents");
  await device.getByText(TICKET_TITLE).click();

  await expect(device.getByTestId("pdf-page").first()).toBeVisible();
});

test("a guest joins through the link in a shared invite", async ({ device: owner, createDevice }) => {
  await owner.openSampleTrip("members", { memberNames: ["Me"] });
  await shareTrip(owner);
  const invitation = (await receiveSharedFile(owner, "share-invite")).buffer.toString();
  const link = new URL(/http\S+/.exec(invitation)[0]);

  const member = await createDevice();
  await member.launchApp(link.pathname + link.search);
  await member.pressTestId("form-submit");
  await completeSignUp(member, "Mia");
  await member.pressTestId("accept-invite");
  await member.pressTestId("section-members");

  await expect(member.getByTestId(/^member-[A-Z]/)).toContainText(["Alex", "Mia (you)"]);
});

test("a solo trip with sync turned on returns on a new device", async ({ device, createDevice }) => {
  await device.openSampleTrip("members");
  await device.pressTestId("enable-sync");
  const email = await completeSignUp(device, "Alex");
  await expect(device.getByText("Everything is synced")).toBeVisible();

  const newDevice = await createDevice();
  await newDevice.pressTestId("tab-profile");
  await newDevice.pressTestId("sign-in");
  await completeSignIn(newDevice, email);
  await newDevice.pressTestId("tab-index");

  await expect(newDevice.getByTestId("trip-card")).toContainText("Vietnam north to south");
});
