import { expenses, getDatabase, insertRecords } from "@/data/database";
import type { ExpenseFields } from "@/data/repositories/expenses";
import { createSettlement } from "@/data/repositories/settlements";
import { addDays, countDays } from "@/domain/dates";
import {
  BUNDLED_RATE_TABLE,
  computeShares,
  convertAtTableRate,
  getTableRate,
  type ExpenseCategory,
} from "@/domain/money";

import { SAMPLE_SIZES, type SampleContext } from "./sample";

type SampleExpense = Omit<ExpenseFields, "rateToBase" | "receiptDocumentId">;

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

const SETTLEMENT_VND = 520_000;

function convertFromVnd(amountVnd: number, currency: string): number {
  return convertAtTableRate(amountVnd, "VND", currency, BUNDLED_RATE_TABLE)!;
}

function buildExpense({ trip, members }: SampleContext, purchase: Purchase): SampleExpense {
  const [dayIndex, title, category, amountMinor, payerIndex] = purchase;
  const participants = payerIndex === null ? members.slice(0, 1) : members;
  return {
    title,
    category,
    amountMinor,
    currency: "VND",
    date: addDays(trip.startDate, dayIndex),
    scope: payerIndex === null ? "personal" : "trip",
    payerId: members[(payerIndex ?? 0) % members.length].id,
    splitMode: "equal",
    shares: participants.map(({ id }) => ({ memberId: id, value: 1 })),
    isRefund: false,
  };
}

function generateExpense(context: SampleContext): SampleExpense {
  const { drawElement, drawInteger } = context.random;
  const [, title, category, amountVnd, payerIndex] = drawElement(PURCHASES);
  const currency = drawElement(["VND", "VND", "VND", "THB", "LAK", "USD"]);
  const expense = {
    ...buildExpense(context, [
      drawInteger(0, countDays(context.trip) - 1),
      title,
      category,
      amountVnd,
      payerIndex === null ? null : drawInteger(0, context.members.length - 1),
    ]),
    currency,
    amountMinor: convertFromVnd((amountVnd / 100) * drawInteger(2, 20), currency),
    isRefund: drawInteger(1, 40) === 1,
  };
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

export async function addSampleExpenses(context: SampleContext): Promise<void> {
  const { services, kind, trip, members } = context;
  const sampleExpenses =
    kind === "showcase"
      ? PURCHASES.map((purchase) => buildExpense(context, purchase))
      : Array.from({ length: SAMPLE_SIZES[kind].expenseCount }, () => generateExpense(context));

  await getDatabase(services).write(async (writeContext) => {
    const records = sampleExpenses.map((expense, index) => ({
      ...expense,
      tripId: trip.id,
      id: writeContext.createId(),
      rateToBase: getTableRate(BUNDLED_RATE_TABLE, expense.currency, trip.baseCurrency)!,
      createdBy: trip.selfMemberId,
      createdAt: writeContext.now - sampleExpenses.length + index,
    }));
    await insertRecords(writeContext, expenses, records);
    if (members.length < 2) return;
    await createSettlement(writeContext, {
      tripId: trip.id,
      fromId: members[1].id,
      toId: members[0].id,
      amountMinor: convertFromVnd(SETTLEMENT_VND, trip.baseCurrency),
      date: addDays(trip.startDate, 1),
    });
  });
}
