import { computeDailyAverage, getBudgetStatus, summarizeBudget } from "./budget";
import { sumAmounts } from "./ledger";

const PERIOD = { startDate: "2027-03-01", endDate: "2027-03-05", today: "2027-03-02" };

function buildSpending(totalByDate: Record<string, number>) {
  return {
    totalMinor: sumAmounts(Object.values(totalByDate)),
    categoryTotals: [],
    totalByDate: new Map(Object.entries(totalByDate)),
  };
}

const SPENDING = buildSpending({ "2027-02-10": 300, "2027-03-01": 100, "2027-03-02": 40 });

test.each([
  [799, "ok"],
  [800, "warning"],
  [1000, "warning"],
  [1001, "exceeded"],
])("classifies %d spent of 1000 as %s", (spentMinor, expected) => {
  expect(getBudgetStatus(spentMinor, 1000)).toBe(expected);
});

test("rounds the used percentage down", () => {
  expect(summarizeBudget(buildSpending({ "2027-03-01": 799 }), 1000, PERIOD).usedPercent).toBe(79);
});

test.each([
  ["2027-02-20", null],
  ["2027-03-02", 70],
  ["2027-04-01", 28],
])("averages only the trip days elapsed on %s", (today, expected) => {
  expect(computeDailyAverage(SPENDING, { ...PERIOD, today })).toBe(expected);
});

test.each([
  ["2027-02-20", 112],
  ["2027-03-02", 140],
  ["2027-03-05", 560],
  ["2027-03-06", null],
])("divides the remaining budget by the days remaining on %s", (today, expected) => {
  expect(summarizeBudget(SPENDING, 1000, { ...PERIOD, today }).remainingPerDayMinor).toBe(expected);
});

test("subtracts today's spending from today's allowance", () => {
  expect(summarizeBudget(SPENDING, 1000, PERIOD).remainingTodayMinor).toBe(110);
});

test.each(["2027-02-28", "2027-03-06"])("has no allowance for %s, outside the trip", (today) => {
  expect(summarizeBudget(SPENDING, 1000, { ...PERIOD, today }).remainingTodayMinor).toBeNull();
});

test("leaves nothing per day once the budget is exceeded", () => {
  expect(summarizeBudget(SPENDING, 400, PERIOD).remainingPerDayMinor).toBe(0);
});
