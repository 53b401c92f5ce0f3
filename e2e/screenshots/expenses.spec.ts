import { expect, test } from "../support/fixtures";

const LONG_NAME = "Nguyễn Thị Phương Thảo van der Westhuize";

test("spending and the expense form", async ({ device }) => {
  await device.openSampleTrip("expenses", { kind: "showcase" });
  await expect(device.getByTestId("budget-bar")).toBeVisible();
  await device.saveScreenshot("expenses-spending");

  await device.pressTestId("search-expenses");
  await device.pressTestId("filter-category");
  await device.saveScreenshot("expenses-filter");
  await device.pressTestId("option-food");
  await device.saveScreenshot("expenses-search");
  await device.getByTestId("expense-query").fill("durian");
  await device.saveScreenshot("expenses-search-empty");
  await device.pressTestId("back");

  await device.pressTestId("add-expense");
  await device.getByTestId("expense-amount").fill("100000");
  await device.getByTestId("expense-title").fill("Egg coffee");
  await device.saveScreenshot("expenses-form");
  await device.pressTestId("split-mode-shares");
  await device.getByTestId("weight-Tom").fill("2");
  await device.getByTestId("expense-refund").scrollIntoViewIfNeeded();
  await device.saveScreenshot("expenses-form-shares");
  await device.pressTestId("split-mode-exact");
  await device.getByTestId("exact-amount-Mia").fill("40");
  await device.pressTestId("thousand-key");
  await device.pressTestId("form-submit");
  await device.saveScreenshot("expenses-form-exact");
  await device.pressTestId("expense-scope-personal");
  await device.pressTestId("edit-rate");
  await device.saveScreenshot("expenses-form-rate");
  await device.getByTestId("expense-rate").fill("0");
  await device.getByTestId("expense-amount").fill("");
  await device.saveScreenshot("expenses-form-errors");
});

test("balances", async ({ device }) => {
  await device.openSampleTrip("expenses", { kind: "showcase" });
  await device.pressTestId("expenses-view-balances");
  await device.saveScreenshot("expenses-balances");

  await device.getByTestId("balance-row").nth(1).click();
  await device.saveScreenshot("expenses-statement");
  await device.pressTestId("back");

  await device.getByTestId("mark-settled").first().click();
  await device.pressTestId("payment-currency-VND");
  await device.saveScreenshot("expenses-payment");
  await device.pressTestId("payment-submit");
  await expect(device.getByTestId("mark-settled")).toHaveCount(1);
  await device.pressTestId("mark-settled");
  await device.pressTestId("payment-submit");
  await expect(device.getByText("All settled up")).toBeVisible();
  await device.saveScreenshot("expenses-settled");
});

test("long names and large amounts", async ({ device }) => {
  await device.openSampleTrip("expenses", {
    memberNames: ["Alex", LONG_NAME],
    trip: { baseCurrency: "VND", budgetMinor: 450_000_000 },
  });
  await device.pressTestId("add-expense");
  await device.getByTestId("expense-amount").fill("1000000000");
  await device
    .getByTestId("expense-title")
    .fill("Two motorbikes, helmets and repairs for the whole Hà Giang loop");
  await device.pressTestId("expense-payer");
  await device.getByText(LONG_NAME).click();
  await device.saveScreenshot("expenses-long-form");

  await device.pressTestId("form-submit");
  await expect(device.getByTestId("toast")).toBeVisible();
  await expect(device.getByTestId("toast")).toBeHidden();
  await device.saveScreenshot("expenses-long-spending");
  await device.pressTestId("search-expenses");
  await device.saveScreenshot("expenses-long-search");
  await device.pressTestId("back");
  await device.pressTestId("expenses-view-balances");
  await device.saveScreenshot("expenses-long-balances");
});

test("expense states", async ({ device }) => {
  // The trip list reads the expenses of the featured trip only.
  await device.loadSampleTrip();
  const tripId = await device.loadSampleTrip({ trip: { startDate: "2027-06-01", budgetMinor: 100_000 } });
  await expect(device.getByTestId("trip-card")).toHaveCount(2);
  await device.changeSettings({ hasDatabaseDelay: true, hasDatabaseError: true });
  await device.openPath(`/trips/${tripId}/expenses`);
  await device.saveScreenshot("expenses-loading");
  await device.changeSettings({ hasDatabaseDelay: false });
  await expect(device.getByTestId("error-state")).toBeVisible();
  await device.saveScreenshot("expenses-error");

  await device.changeSettings({ hasDatabaseError: false });
  await device.pressTestId("retry");
  await expect(device.getByText("No expenses yet")).toBeVisible();
  await device.saveScreenshot("expenses-empty");
  await device.pressTestId("expenses-view-balances");
  await device.saveScreenshot("expenses-balances-solo");

  await device.pressTestId("back");
  await device.openSampleTrip("expenses", {
    kind: "showcase",
    trip: { readOnlyReason: "removed", budgetMinor: null },
  });
  await expect(device.getByTestId("spent-total")).toBeVisible();
  await device.saveScreenshot("expenses-read-only");
  await device.getByTestId("expense-row").first().click();
  await device.saveScreenshot("expenses-details");
});
