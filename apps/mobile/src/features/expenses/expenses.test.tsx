import { fireEvent, screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";

import { enterText, pressTestId, renderTrip } from "@dev/testing/render-app";

describe("a refund", () => {
  beforeEach(async () => {
    await renderTrip("expenses", { memberNames: ["Alex", "Mia"] });
    await pressTestId("add-expense");
    await enterText("expense-amount", "40");
    await enterText("expense-title", "Deposit");
    await pressTestId("expense-refund");
    await pressTestId("form-submit");
  });

  test("is confirmed as a refund", async () => {
    expect(await screen.findByText("Added a refund of $40 · Deposit")).toBeOnTheScreen();
  });

  test("is named in the title of its form", async () => {
    await pressTestId("expense-row");

    expect(await screen.findByText("Edit refund")).toBeOnTheScreen();
  });

  test.each([
    [0, "Got $40 back · share $20"],
    [1, "Refund · share $20"],
  ])("reads in the statement of member %i as %s", async (memberIndex, expected) => {
    await pressTestId("expenses-view-balances");

    fireEvent.press(screen.getAllByTestId("balance-row")[memberIndex]);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe.each([844, 568])("before the first expense, in a window of height %i", (height) => {
  beforeEach(async () => {
    Dimensions.set({ window: { width: 390, height, scale: 3, fontScale: 1 } });
    await renderTrip("expenses", { trip: { budgetMinor: 100_000 } });
  });

  test("shows the budget", async () => {
    expect(await screen.findByText("of $1,000 per person")).toBeOnTheScreen();
  });

  test("opens the expense form", async () => {
    await pressTestId("add-expense");

    expect(await screen.findByTestId("expense-form-screen")).toBeOnTheScreen();
  });
});
