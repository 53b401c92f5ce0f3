import { and, eq, like, max } from "drizzle-orm";

import type { Transfer } from "@/domain/money";

import {
  deleteRecords,
  insertRecords,
  matchLiveRecords,
  settlements,
  type Connection,
  type NewRecord,
  type WriteContext,
} from "../database";

export type StoredSettlement = typeof settlements.$inferSelect;
type NewSettlement = Transfer & { tripId: string; date: string };

/** Returns the trip's settlements in the order they were recorded, which is the same on every device. */
export function listSettlements(db: Connection, tripId: string): Promise<StoredSettlement[]> {
  return db
    .select()
    .from(settlements)
    .where(matchLiveRecords(settlements, tripId))
    .orderBy(settlements.createdAt, settlements.id);
}

/**
 * The id is `from:to:amount:n`, so two devices that record the same transfer create one record. Tombstones
 * keep their `n`, so a deleted settlement is restored under a new id.
 */
export async function insertSettlement(
  context: WriteContext,
  settlement: Omit<NewRecord<typeof settlements>, "id">,
): Promise<void> {
  const prefix = `${settlement.fromId}:${settlement.toId}:${settlement.amountMinor}:`;
  const earlierRows = await context.db
    .select({ id: settlements.id })
    .from(settlements)
    .where(and(eq(settlements.tripId, settlement.tripId), like(settlements.id, `${prefix}%`)));
  const sequenceNumber = Math.max(-1, ...earlierRows.map(({ id }) => Number(id.slice(prefix.length)))) + 1;
  await insertRecords(context, settlements, [{ ...settlement, id: prefix + sequenceNumber }]);
}

export async function createSettlement(context: WriteContext, settlement: NewSettlement): Promise<void> {
  const [latest] = await context.db
    .select({ createdAt: max(settlements.createdAt) })
    .from(settlements)
    .where(eq(settlements.tripId, settlement.tripId));
  // Suggestions replay settlements in order, so this one must sort last even if this clock is slow.
  const createdAt = Math.max(context.now, (latest.createdAt ?? 0) + 1);
  await insertSettlement(context, { ...settlement, createdAt });
}

/**
 * Returns false, and stores nothing, if a settlement between the same members is stored but missing from
 * `knownSettlements`. Both parties can record one payment at once, and the second would reverse the debt.
 */
export async function createSettlementOnce(
  context: WriteContext,
  settlement: NewSettlement,
  knownSettlements: StoredSettlement[],
): Promise<boolean> {
  const knownIds = new Set(knownSettlements.map(({ id }) => id));
  const isRecorded = (await listSettlements(context.db, settlement.tripId)).some(
    ({ id, fromId, toId }) => fromId === settlement.fromId && toId === settlement.toId && !knownIds.has(id),
  );
  if (!isRecorded) await createSettlement(context, settlement);
  return !isRecorded;
}

export function deleteSettlement(context: WriteContext, { tripId, id }: StoredSettlement): Promise<void> {
  return deleteRecords(context, settlements, tripId, [id]);
}
