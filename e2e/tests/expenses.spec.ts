import type { Device } from "../support/device";
import { receiveSharedFile } from "../support/documents";
import { expect, test } from "../support/fixtures";

const TEAL = "rgb(11, 107, 102)";
const AMBER = "rgb(242, 163, 58)";

async function startExpense(device: Device, amount: string) {
  await device.pressTestId("add-expense");
  await expect(device.getByTestId("expense-amount")).toBeFocused();
  await device.page.keyboard.type(amount);
}

async function addExpense(device: Device, amount: string) {
  await startExpense(device, amount);
  await device.pressTestId("form-submit");
}

test.beforeEach(({ device }) => device.goOffline());

test("an equal split gives the remainder to the payer", { tag: "@acceptance" }, async ({ device }) => {
  await device.openSampleTrip("expenses", { memberNames: ["A", "B", "C"], trip: { baseCurrency: "VND" } });

  await startExpense(device, "100000");
  await expect(device.getByTestId("participant-share")).toHaveText(["₫33,334", "₫33,333", "₫33,333"]);
  await device.pressTestId("form-submit");
  await device.pressTestId("expenses-view-balances");

  await expect
    .poll(async () => (await device.getByTestId("transfer").allTextContents()).sort())
    .toEqual(["B pays you₫33,333", "C pays you₫33,333"]);
});

test("an exact split that misses the total is rejected", { tag: "@acceptance" }, async ({ device }) => {
  await device.openSampleTrip("expenses", { memberNames: ["A", "B"] });

  await startExpense(device, "90");
  await device.pressTestId("split-mode-exact");
  await device.getByTestId("exact-amount-A").fill("40");
  await device.getByTestId("exact-amount-B").fill("40");
  await device.pressTestId("form-submit");

  await expect(device.getByText("The amounts must total 90 USD. 10 is left.")).toBeInViewport();
  await expect(device.getByTestId("exact-amount-B")).toBeFocused();
  await device.pressTestId("back");
  await device.pressTestId("confirm");
  await expect(device.getByText("No expenses yet")).toBeVisible();
});

test("marking a debt settled brings every balance to zero", { tag: "@acceptance" }, async ({ device }) => {
  await device.openSampleTrip("expenses", { memberNames: ["A", "B"], trip: { baseCurrency: "VND" } });
  await addExpense(device, "66666");
  await device.pressTestId("expenses-view-balances");
  await expect(device.getByTestId("transfer")).toHaveText("B pays you₫33,333");

  await device.pressTestId("mark-settled");
  await device.pressTestId("payment-submit");

  await expect(device.getByTestId("balance-row")).toContainText(["You₫0", "B₫0"]);
  await expect(device.getByText("All settled up")).toBeVisible();
});

test("the budget bar turns amber at 80%", { tag: "@acceptance" }, async ({ device }) => {
  await device.openSampleTrip("expenses", { trip: { budgetMinor: 100_000 } });
  await addExpense(device, "790");
  await expect(device.getByTestId("budget-bar")).toHaveCSS("background-color", TEAL);

  await addExpense(device, "20");

  await expect(device.getByTestId("budget-bar")).toHaveCSS("background-color", AMBER);
  await expect(device.getByTestId("budget-status")).toContainText("81% used");
});

test("an expense added at 05:30 in Vietnam is exported under that local date", async ({ device }) => {
  await device.changeSettings({ clockOffsetMs: Date.parse("2027-03-01T05:30:00+07:00") - Date.now() });
  await device.openSampleTrip("expenses");
  await addExpense(device, "1.250,75");

  const csv = (await receiveSharedFile(device, "export-expenses")).buffer.toString();
  expect(csv.split("\r\n")).toEqual([
    "\uFEFFDate,Title,Category,Type,Paid by,Amount,Currency,Rate to USD,Amount (USD),Alex: share (USD)",
    "2027-03-01,,Food,Trip,Alex,1250.75,USD,1,1250.75,1250.75",
  ]);
});

test("scrolling a list of 200 expenses reaches the trip's first day", async ({ device }) => {
  await device.openSampleTrip("expenses", { kind: "usual" });
  const list = device.getByTestId("expense-list");

  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    expect(await list.textContent()).toContain("Mon 1 Mar");
  }).toPass({ intervals: [100] });
});

test("a double tap on Add expense does not submit the empty form", async ({ device }) => {
  await device.openSampleTrip("expenses", { kind: "showcase" });
  await device.getByTestId("expense-row").first().waitFor();
  // With timeouts paused, the second tap is within the double-tap interval on any machine.
  await device.page.clock.pauseAt(Date.now() + 60_000);

  await device.getByTestId("add-expense").dblclick();

  await expect(device.getByTestId("expense-amount")).toBeVisible();
  await expect(device.getByText("Enter an amount.")).toBeHidden();
});

test("a changed filter shows its results from the start", async ({ device }) => {
  await device.openSampleTrip("expense/search", { kind: "usual" });
  await device.getByTestId("expense-list").hover();
  await device.page.mouse.wheel(0, 900);
  await expect(device.getByTestId("search-summary")).not.toBeInViewport();

  await device.pressTestId("filter-category");
  await device.pressTestId("option-food");

  await expect(device.getByTestId("search-summary")).toBeInViewport();
});

test.describe("the button of an empty budget on a short screen", () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ device }) => device.openSampleTrip("expenses", { trip: { budgetMinor: 100_000 } }));

  test("covers no text", async ({ device }) => {
    const text = await device.getByText("No expenses yet").boundingBox();
    const button = await device.getByTestId("add-expense").boundingBox();

    expect(button.y).toBeGreaterThan(text.y + text.height);
  });

  test("is fully visible", async ({ device }) => {
    await expect(device.getByTestId("add-expense")).toBeInViewport({ ratio: 1 });
  });
});
