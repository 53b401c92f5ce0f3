import "@/i18n";

import { buildExpense, buildShares } from "@/domain/money/testing/builders";

import { createExpenseSchema } from "./expense-schema";
import { buildCurrencyValues, buildExpenseValues } from "./expense-values";

const MEMBER_IDS = ["a", "b", "c"];
const VND_VALUES = buildCurrencyValues("VND", "0.00005", "USD");
const schema = createExpenseSchema({ baseCurrency: "USD", selfMemberId: "a" });

function buildValues(expenseOverrides = {}, activeMemberIds = MEMBER_IDS) {
  const expense = buildExpense({ amountMinor: 4500, currency: "USD", ...expenseOverrides });
  return buildExpenseValues({ ...expense, receiptDocumentId: null }, "USD", activeMemberIds);
}

function buildSplitValues(splitMode, texts) {
  const participants = texts.map((text, index) => ({
    memberId: MEMBER_IDS[index],
    isIncluded: true,
    exactAmount: text,
    weight: text,
  }));
  return { splitMode, participants };
}

function parseValues(changes) {
  return schema.safeParse({ ...buildValues(), ...changes });
}

test.each([
  ["an empty amount", { amount: "" }, "Enter an amount."],
  ["a zero amount", { amount: "0" }, "Enter an amount above zero."],
  ["a negative amount", { amount: "-5" }, "Enter an amount above zero."],
  ["an unreadable amount", { amount: "12.345" }, "Write the amount like 1250 or 12.50."],
  ["a fraction of a dong", { ...VND_VALUES, amount: "150.5" }, "Write a whole amount of VND, like 150,000."],
  ["1,000,001 USD", { amount: "1,000,001" }, "The most you can enter is $1,000,000."],
  ["a zero rate", { ...VND_VALUES, quote: "0" }, "Enter a rate above zero."],
  ["an inverted rate", { ...VND_VALUES, quote: "0.00004" }, "Enter a rate from 0.001 to 1,000,000."],
  ["an unknown rate", buildCurrencyValues("VND", null, "USD"), "Enter a rate above zero."],
  ["an 81-character title", { title: "x".repeat(81) }, "Use 80 characters or fewer."],
  ["no participants", buildSplitValues("equal", []), "Choose at least one person."],
  [
    "a fractional weight",
    buildSplitValues("shares", ["1", "1.5"]),
    "Shares are whole numbers from 1 to 999.",
  ],
  [
    "an unreadable exact amount",
    buildSplitValues("exact", ["45", "x"]),
    "Write the amount like 1250 or 12.50.",
  ],
  [
    "exact amounts under the total",
    buildSplitValues("exact", ["20", "15", "9.50"]),
    "The amounts must total 45 USD. 0.50 is left.",
  ],
  [
    "exact amounts over the total",
    buildSplitValues("exact", ["20", "30"]),
    "The amounts must total 45 USD. That's 5 too much.",
  ],
  [
    "one cent assigned to nobody",
    { amount: "0.01", ...buildSplitValues("exact", [""]) },
    "The amounts must total 0.01 USD. 0.01 is left.",
  ],
])("rejects %s", (_description, changes, expectedMessage) => {
  expect(parseValues(changes).error.issues).toMatchObject([{ message: expectedMessage }]);
});

test("accepts 3,600,000 VND", () => {
  expect(parseValues({ ...VND_VALUES, amount: "3,600,000" }).data.amountMinor).toBe(3_600_000);
});

test.each(["25.000", "25,000", "25k"])(
  "stores the quote 1 USD = %s VND as a rate to the base currency",
  (quote) => {
    expect(parseValues({ ...VND_VALUES, quote }).data.rateToBase).toBe("0.00004");
  },
);

test("keeps the full precision of a rate whose quote is unchanged", () => {
  const values = buildValues({ currency: "THB", rateToBase: "0.03" });

  expect(schema.parse(values).rateToBase).toBe("0.03");
});

test("parses exact amounts in any notation", () => {
  const changes = {
    ...VND_VALUES,
    amount: "450k",
    ...buildSplitValues("exact", ["150.000", "150,000", "150k"]),
  };

  expect(parseValues(changes).data.shares.map((share) => share.value)).toEqual([150_000, 150_000, 150_000]);
});

test("accepts exact amounts that miss the total by one cent", () => {
  expect(parseValues(buildSplitValues("exact", ["22,50", "22,49"])).success).toBe(true);
});

test("omits a participant whose exact amount is blank", () => {
  expect(parseValues(buildSplitValues("exact", ["", "45"])).data.shares).toEqual([
    { memberId: "b", value: 4500 },
  ]);
});

test("assigns a personal expense to the traveller whatever the hidden split holds", () => {
  const changes = { scope: "personal", payerId: "b", ...buildSplitValues("exact", ["1"]) };

  expect(parseValues(changes).data).toMatchObject({ payerId: "a", shares: [{ memberId: "a", value: 1 }] });
});

test("keeps a former member's share when an expense is edited", () => {
  const values = buildValues({ splitMode: "exact", shares: buildShares({ a: 1000, c: 3500 }) }, ["a", "b"]);

  expect(schema.parse(values).shares).toEqual([
    { memberId: "a", value: 1000 },
    { memberId: "c", value: 3500 },
  ]);
});
