import { addDays, countDays, type DateRange } from "@/domain/dates";
import {
  BUNDLED_RATE_TABLE,
  computeShares,
  convertAtTableRate,
  getTableRate,
  type ExpenseCategory,
  type ExpenseEntry,
} from "@/domain/money";

import type { Random } from "./sample";

type SampleExpense = Omit<ExpenseEntry, "createdAt">;

interface SampleTrip extends DateRange {
  baseCurrency: string;
  /** The first member is the traveller. */
  memberIds: string[];
}

/** A null `payerIndex` marks a personal expense. */
type Purchase = [
  dayIndex: number,
  title: string,
  category: ExpenseCategory,
  amountVnd: number,
  payerIndex: number | null,
];

const PURCHASES: Purchase[] = [
  [-20, "Ha Long Bay cruise", "activities", 9_600_000, 0],
  [-18, "Flight to Da Lat", "transport", 6_900_000, 1],
  [-12, "Hoi An homestay", "stay", 7_800_000, 2],
  [-12, "Saigon hostel", "stay", 5_400_000, 1],
  [-9, "Night train to Hue", "transport", 3_600_000, 2],
  [-6, "Hiking sandals", "shopping", 1_450_000, null],
  [-5, "Sa Pa trek and homestay", "activities", 4_500_000, 0],
  [-2, "Cooking class in Hoi An", "food", 2_700_000, 2],
  [0, "Taxi from the airport", "transport", 350_000, 1],
  [0, "SIM card", "other", 250_000, null],
  [0, "Old Quarter hostel", "stay", 2_700_000, 0],
  [0, "Chả cá dinner", "food", 690_000, 2],
  [1, "Street food tour", "food", 2_100_000, 1],
  [1, "Water puppet show", "activities", 600_000, 2],
  [2, "Day trip to Ninh Binh", "activities", 3_150_000, 0],
  [2, "Bia hơi", "food", 180_000, 2],
  [3, "Rain poncho", "shopping", 100_000, null],
  [3, "Sleeper bus", "transport", 1_260_000, 1],
  [3, "Bún chả", "food", 210_000, 0],
];

export function convertFromVnd(amountVnd: number, currency: string): number {
  return convertAtTableRate(amountVnd, "VND", currency, BUNDLED_RATE_TABLE)!;
}

function buildExpense(
  { startDate, baseCurrency, memberIds }: SampleTrip,
  purchase: Purchase,
  currency: string,
): SampleExpense {
  const [dayIndex, title, category, amountVnd, payerIndex] = purchase;
  const participantIds = payerIndex === null ? memberIds.slice(0, 1) : memberIds;
  return {
    title,
    category,
    amountMinor: convertFromVnd(amountVnd, currency),
    currency,
    rateToBase: getTableRate(BUNDLED_RATE_TABLE, currency, baseCurrency)!,
    date: addDays(startDate, dayIndex),
    scope: payerIndex === null ? "personal" : "trip",
    payerId: memberIds[(payerIndex ?? 0) % memberIds.length],
    splitMode: "equal",
    shares: participantIds.map((memberId) => ({ memberId, value: 1 })),
    isRefund: false,
  };
}

export function buildShowcaseExpenses(trip: SampleTrip): SampleExpense[] {
  return PURCHASES.map((purchase) => buildExpense(trip, purchase, "VND"));
}

function generateExpense(trip: SampleTrip, { drawElement, drawInteger }: Random): SampleExpense {
  const [, title, category, amountVnd, payerIndex] = drawElement(PURCHASES);
  const purchase: Purchase = [
    drawInteger(0, countDays(trip) - 1),
    title,
    category,
    (amountVnd / 100) * drawInteger(2, 20),
    payerIndex === null ? null : drawInteger(0, trip.memberIds.length - 1),
  ];
  const currency = drawElement(["VND", "VND", "VND", "THB", "LAK", "USD"]);
  const expense = { ...buildExpense(trip, purchase, currency), isRefund: drawInteger(1, 40) === 1 };
  if (expense.scope === "personal") return expense;

  const splitMode = drawElement(["equal", "equal", "equal", "exact", "shares"] as const);
  const weights = expense.shares
    .filter((_, index) => index === 0 || drawInteger(1, 5) > 1)
    .map(({ memberId }) => ({ memberId, value: splitMode === "equal" ? 1 : drawInteger(1, 4) }));
  if (splitMode !== "exact") return { ...expense, splitMode, shares: weights };

  const amounts = computeShares({ ...expense, splitMode: "shares", shares: weights });
  return {
    ...expense,
    splitMode,
    shares: weights.map(({ memberId }) => ({ memberId, value: amounts[memberId] })),
  };
}

export function generateExpenses(trip: SampleTrip, expenseCount: number, random: Random): SampleExpense[] {
  return Array.from({ length: expenseCount }, () => generateExpense(trip, random));
}
