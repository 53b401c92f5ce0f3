import { joinTrip, joinWithoutDevice, shareTrip } from "../support/accounts";
import type { Device } from "../support/device";
import { chooseFile, TICKET_PDF } from "../support/documents";
import { expect, test } from "../support/fixtures";

/** A third of the poll interval, so two changes in a row cannot both arrive by polling. */
const EVENT_TIMEOUT_MS = 10_000;
const TRANSFER_TIMEOUT_MS = 60_000;

async function createTrip(device: Device) {
  await device.pressTestId("create-trip");
  await device.getByTestId("trip-name").fill("Vietnam and Laos");
  await device.pickDateTime("trip-start", "2027-03-04");
  await device.pickDateTime("trip-end", "2027-03-24");
  await device.pressTestId("country-VN");
  await device.pressTestId("country-LA");
  await device.getByTestId("trip-budget").fill("840");
  await device.pressTestId("form-submit");
}

async function setDestination(device: Device, date: string, destinationId: string) {
  await device.pressTestId(`day-tab-${date}`);
  await device.pressTestId(`day-menu-${date}`);
  await device.pressTestId("menu-destination");
  await device.getByTestId("destination-search").fill(destinationId);
  await device.pressTestId(`destination-${destinationId}`);
}

async function addCompanion(device: Device, displayName: string) {
  await device.pressTestId("add-member");
  await device.getByTestId("prompt-input").fill(displayName);
  await device.pressTestId("prompt-submit");
}

/** Opens the cheapest journey for the plan's first change of destination without transport. */
async function openMissingJourney(device: Device) {
  await device.pressTestId("section-itinerary");
  await device.pressTestId("trip-check-banner");
  await device.getByTestId("fix-missingTransport").first().click();
  await device.getByTestId("journey-card").first().click();
}

async function fillAmount(device: Device, amount: string, currency: string, quotePerUsd?: string) {
  await device.pressTestId("expense-currency");
  await device.getByTestId("option-search").fill(currency);
  await device.pressTestId(`option-${currency}`);
  await device.getByTestId("expense-amount").fill(amount);
  if (!quotePerUsd) return;
  await device.pressTestId("edit-rate");
  await device.getByTestId("expense-rate").fill(quotePerUsd);
}

test("three travellers plan, spend and settle a trip on two devices", async ({
  device: alex,
  createDevice,
}) => {
  test.slow();
  const mia = await createDevice();

  await test.step("Alex plans three weeks as a guest", async () => {
    await createTrip(alex);
    await setDestination(alex, "2027-03-04", "hanoi");
    await setDestination(alex, "2027-03-10", "vientiane");
    await setDestination(alex, "2027-03-13", "luang-prabang");
    await alex.pressTestId("trip-menu");
    await alex.pressTestId("menu-members");
    await addCompanion(alex, "Mia");
    await addCompanion(alex, "Tom");
  });

  await test.step("Mia joins under her name", async () => {
    await joinTrip(mia, await shareTrip(alex));
    await mia.pressTestId("section-documents");
  });

  await test.step("Alex books the bus to Laos and keeps its ticket and cost", async () => {
    await openMissingJourney(alex);
    await expect(alex.getByTestId("passengers")).toHaveText("3 travellers");
    const popup = alex.page.waitForEvent("popup");
    await alex.pressTestId("book-journey");
    await alex.pressTestId("option-earlier");
    await (await popup).close();
    await alex.pressTestId("confirm");
    await alex.pressTestId("booked-ticket");
    await chooseFile(alex, "option-file", TICKET_PDF);
    await alex.pressTestId("document-save");
    await alex.pressTestId("booked-expense");
    await fillAmount(alex, "2340000", "VND", "26000");
    await alex.pressTestId("form-submit");
    await expect(mia.getByTestId("document-synced")).toBeVisible({ timeout: TRANSFER_TIMEOUT_MS });
    await mia.pressTestId("section-expenses");
    await expect(mia.getByTestId("expense-row")).toContainText("₫2,340,000$90");
  });

  await test.step("Mia adds a ride and two expenses offline", async () => {
    await mia.goOffline();
    await mia.pressTestId("add-expense");
    await fillAmount(mia, "1320000", "LAK", "22000");
    await mia.pressTestId("form-submit");
    await mia.pressTestId("add-expense");
    await mia.pressTestId("expense-scope-personal");
    await mia.getByTestId("expense-amount").fill("110000");
    await mia.pressTestId("form-submit");
    await openMissingJourney(mia);
    await mia.pressTestId("add-journey");
    await mia.pressTestId("toast-action");
    await expect(mia.getByText(/ to Luang Prabang$/).first()).toBeInViewport();
    await mia.pressTestId("trip-check-banner");
    await expect(mia.getByTestId("trip-check-screen")).not.toContainText("No transport");
  });

  await test.step("Mia opens Alex's ticket offline from the trip's card", async () => {
    await mia.pressTestId("back");
    await mia.getByTestId("itinerary-screen").waitFor();
    await mia.pressTestId("back");
    await mia.pressTestId("today-next-document");
    await expect(mia.getByTestId("pdf-page").first()).toBeVisible();
    await mia.pressTestId("back");
    await mia.pressTestId("today-budget");
    await mia.pressTestId("expenses-view-balances");
    await expect(mia.getByTestId("balance-row")).toContainText(["Alex+$40", "You+$10", "Tom−$50"]);
  });

  await test.step("Alex logs what Tom paid", async () => {
    await alex.launchApp();
    await alex.pressTestId("today-expense");
    await fillAmount(alex, "15", "USD");
    await alex.pressTestId("expense-payer");
    await alex
      .getByTestId(/^option-/)
      .filter({ hasText: "Tom" })
      .click();
    await alex.pressTestId("form-submit");
    await alex.pressTestId("today-budget");
  });

  await test.step("both devices agree once Mia is online", async () => {
    await mia.goOnline();
    await expect(mia.getByTestId("balance-row")).toContainText(["Alex+$35", "You+$5", "Tom−$40"]);
    await expect(alex.getByTestId("expense-row")).toHaveCount(3);
    await alex.pressTestId("expenses-view-balances");
    await expect(alex.getByTestId("balance-row")).toContainText(["You+$35", "Mia+$5", "Tom−$40"]);
  });

  await test.step("each of Tom's payments reaches Mia by server-sent event", async () => {
    for (const expectedBalances of [
      ["Alex$0", "You+$5", "Tom−$5"],
      ["Alex$0", "You$0", "Tom$0"],
    ]) {
      await alex.getByTestId("mark-settled").first().click();
      await alex.pressTestId("payment-submit");
      await expect(mia.getByTestId("balance-row")).toContainText(expectedBalances, {
        timeout: EVENT_TIMEOUT_MS,
      });
    }
    await expect(alex.getByTestId("balance-row")).toContainText(["You$0", "Mia$0", "Tom$0"]);
  });
});

test("the server refuses a revoked invite code", async ({ device: alex }) => {
  await alex.openSampleTrip("members");
  const code = await shareTrip(alex);

  await alex.pressTestId("invite-menu");
  await alex.pressTestId("menu-revoke-invite");
  await expect(alex.getByTestId("create-invite")).toBeVisible();

  await expect(joinWithoutDevice(code, "Tom")).rejects.toThrow("POST /invites/join returned status=404");
});

test("the owner transfers ownership and leaves", async ({ device: alex, createDevice }) => {
  await alex.openSampleTrip("members", { memberNames: ["Me", "Mia"] });
  const mia = await createDevice();
  await joinTrip(mia, await shareTrip(alex));
  await mia.pressTestId("section-members");

  await alex.pressTestId("member-Mia");
  await alex.pressTestId("menu-make-owner");
  await alex.pressTestId("confirm");
  await expect(mia.getByTestId("member-Mia")).toContainText("Owner");
  await expect(mia.getByTestId("invite-code")).toBeVisible();
  await expect(alex.getByTestId("invite-hint")).toBeVisible();

  await alex.pressTestId("leave-trip");
  await alex.pressTestId("confirm");
  await expect(alex.getByTestId("read-only-banner")).toContainText("you left");
  await expect(mia.getByTestId("former-members")).toContainText("Alex");
});
