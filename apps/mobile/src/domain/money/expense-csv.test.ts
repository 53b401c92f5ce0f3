import Papa from "papaparse";

import { buildExpense, buildShares } from "./testing/builders";
import { buildExpenseCsv } from "./expense-csv";
import type { ExpenseEntry } from "./ledger";

const LABELS = {
  getColumnLabel: String,
  getShareLabel: String,
  getCategoryLabel: String,
  getScopeLabel: String,
};
const MEMBERS = [
  { id: "a", displayName: "Ánh" },
  { id: "b", displayName: "=Ben" },
];

function exportCsv(...overrides: Partial<ExpenseEntry>[]) {
  const defaults = { rateToBase: "0.00004", shares: buildShares({ a: 1, b: 1 }) };
  const expenses = overrides.map((override) => buildExpense({ ...defaults, ...override }));
  return buildExpenseCsv({ baseCurrency: "USD", members: MEMBERS, expenses }, LABELS);
}

function parseRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true }).data;
}

test("writes a byte order mark, a header and one row per expense", () => {
  expect(exportCsv({ title: "Bún chả" }).split("\r\n")).toEqual([
    `\uFEFFdate,title,category,scope,payer,amount,currency,rate,baseAmount,Ánh,"'=Ben"`,
    "2027-03-01,Bún chả,food,trip,Ánh,90000,VND,0.00004,3.6,1.8,1.8",
  ]);
});

test.each([
  ["=1+1", "'=1+1"],
  ["+84 SIM", "'+84 SIM"],
  ["-50% sale", "'-50% sale"],
  ["@hostel", "'@hostel"],
  ["=1+1\nsecond line", "'=1+1\nsecond line"],
])("escapes the formula prefix of the title %j", (title, expected) => {
  expect(parseRows(exportCsv({ title }))).toMatchObject([{ title: expected }]);
});

test("keeps commas and quotes inside one cell", () => {
  expect(parseRows(exportCsv({ title: 'Phở, "large"' }))).toMatchObject([{ title: 'Phở, "large"' }]);
});

test("writes a refund as negative numbers", () => {
  expect(parseRows(exportCsv({ isRefund: true }))).toMatchObject([
    { amount: "-90000", baseAmount: "-3.6", Ánh: "-1.8" },
  ]);
});

test("orders rows by date", () => {
  const rows = parseRows(exportCsv({ date: "2027-03-02" }, { date: "2027-03-01" }));

  expect(rows).toMatchObject([{ date: "2027-03-01" }, { date: "2027-03-02" }]);
});
