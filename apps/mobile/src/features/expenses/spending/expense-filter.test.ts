import { buildExpense } from "@/domain/money/testing/builders";
import { expenses as translations } from "@/i18n/en/expenses";

import { EMPTY_FILTER, filterExpenses } from "./expense-filter";

const EXPENSES = [
  buildExpense({ title: "Bún chả", amountMinor: 210_000 }),
  buildExpense({ title: "Bus to Đà Lạt", category: "transport", payerId: "b" }),
  buildExpense({ title: "Taxi", category: "transport", scope: "personal" }),
];

test.each([
  [{ query: "BUN CHA" }, ["Bún chả"]],
  [{ query: "dalat bus" }, ["Bus to Đà Lạt"]],
  [{ query: "transport" }, ["Bus to Đà Lạt", "Taxi"]],
  [{ query: "210.000" }, ["Bún chả"]],
  [{ query: " " }, ["Bún chả", "Bus to Đà Lạt", "Taxi"]],
  [{ payerId: "b" }, ["Bus to Đà Lạt"]],
  [{ category: "transport", scope: "personal" }, ["Taxi"]],
  [{ query: "taxi", category: "food" }, []],
])("filters by %j", (criteria, expectedTitles) => {
  const matches = filterExpenses(EXPENSES, { ...EMPTY_FILTER, ...criteria }, translations.categories);

  expect(matches.map((expense) => expense.title)).toEqual(expectedTitles);
});
