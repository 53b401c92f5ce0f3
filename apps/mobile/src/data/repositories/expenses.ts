import { and, desc, eq } from "drizzle-orm";

import { pickChangedFields } from "@/domain/edits";
import type { ExpenseEntry } from "@/domain/money";

import {
  createInsertFields,
  deleteRecords,
  expenses,
  insertRecords,
  matchLiveRecords,
  matchRecord,
  readRows,
  recreateRecord,
  updateRecord,
  type Connection,
  type WriteContext,
} from "../database";
import { unshareOwnReceipt } from "./receipts";
import type { Trip } from "./trips";

export type StoredExpense = typeof expenses.$inferSelect;
export type ExpenseFields = Pick<
  StoredExpense,
  Exclude<keyof ExpenseEntry, "createdAt"> | "receiptDocumentId"
>;

const MONEY_FIELD_NAMES = [
  "amountMinor",
  "currency",
  "rateToBase",
  "scope",
  "payerId",
  "splitMode",
  "shares",
] as const;

/** Returns the trip's expenses from the latest to the earliest. */
export function listExpenses(db: Connection, tripId: string): Promise<StoredExpense[]> {
  return readRows(db, expenses, {
    where: matchLiveRecords(expenses, tripId),
    orderBy: [desc(expenses.date), desc(expenses.createdAt)],
  });
}

/** Returns the stored row. */
export async function createExpense(
  context: WriteContext,
  trip: Trip,
  fields: ExpenseFields,
): Promise<StoredExpense> {
  const record = {
    ...fields,
    tripId: trip.id,
    id: context.createId(),
    createdBy: trip.selfMemberId,
    createdAt: context.now,
  };
  await insertRecords(context, expenses, [record]);
  return { ...record, ...createInsertFields(context.now) };
}

/** Writes the `fields` that differ from `expense`. Returns false if it has been deleted since it was read. */
export async function updateExpense(
  context: WriteContext,
  expense: StoredExpense,
  fields: ExpenseFields,
): Promise<boolean> {
  const changes = pickChangedFields(fields, expense, MONEY_FIELD_NAMES);
  if (fields.scope === expense.scope) return updateRecord(context, expenses, expense, changes);

  const [storedExpense] = await context.db
    .select()
    .from(expenses)
    .where(and(matchLiveRecords(expenses, expense.tripId), eq(expenses.id, expense.id)));
  if (!storedExpense) return false;
  // The scope selects the sync record's type, which is immutable, so the expense moves to a new record.
  await deleteExpense(context, expense);
  await recreateRecord(context, expenses, { ...storedExpense, ...changes });
  if (fields.scope === "personal" && fields.receiptDocumentId) {
    await unshareOwnReceipt(
      context,
      { tripId: expense.tripId, id: fields.receiptDocumentId },
      expense.createdBy,
    );
  }
  return true;
}

export function deleteExpense(context: WriteContext, { tripId, id }: StoredExpense): Promise<void> {
  return deleteRecords(context, expenses, tripId, [id]);
}

/** Restores the deleted row, which has the edits that sync stored after `expense` was read. */
export async function restoreExpense(context: WriteContext, expense: StoredExpense): Promise<string> {
  const [deletedExpense] = await context.db.select().from(expenses).where(matchRecord(expenses, expense));
  return recreateRecord(context, expenses, deletedExpense ?? expense);
}
