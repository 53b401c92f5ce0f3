import { and, eq } from "drizzle-orm";

import { filterActiveMembers, MAX_ACTIVE_MEMBERS } from "@/domain/trips";

import {
  insertRecords,
  matchLiveRecords,
  members,
  memberships,
  updateRecord,
  type Connection,
  type RecordKey,
  type WriteContext,
} from "../database";

export interface Member {
  id: string;
  displayName: string;
  /** Null for a companion added by name. */
  userId: string | null;
  role: "owner" | "member";
  joinedAt: number;
  removedAt: number | null;
  /** The member's index in joining order, which selects the avatar colour. */
  colorIndex: number;
}

/** Returns active and former members in joining order. */
export async function listMembers(db: Connection, tripId: string): Promise<Member[]> {
  const rows = await db
    .select()
    .from(members)
    .leftJoin(memberships, and(eq(memberships.tripId, members.tripId), eq(memberships.memberId, members.id)))
    .where(matchLiveRecords(members, tripId))
    .orderBy(members.id);
  // A companion whose record is still queued has no membership from the server yet.
  return rows
    .map(({ members: member, memberships: membership }) => ({
      id: member.id,
      displayName: member.displayName,
      userId: membership?.userId ?? null,
      role: membership?.role ?? "member",
      joinedAt: membership?.joinedAt ?? member.updatedAt,
      removedAt: membership?.removedAt ?? null,
    }))
    .sort((first, second) => first.joinedAt - second.joinedAt)
    .map((member, colorIndex) => ({ ...member, colorIndex }));
}

export async function insertMember(
  context: WriteContext,
  { tripId, id, displayName, role }: { tripId: string } & Pick<Member, "id" | "displayName" | "role">,
): Promise<void> {
  await insertRecords(context, members, [{ tripId, id, displayName }]);
  await context.db.insert(memberships).values({ tripId, memberId: id, role, joinedAt: context.now });
}

/** Adds a member without an account. Returns false, and adds nobody, if the trip is full. */
export async function addCompanion(
  context: WriteContext,
  tripId: string,
  displayName: string,
): Promise<boolean> {
  const tripMembers = await listMembers(context.db, tripId);
  if (filterActiveMembers(tripMembers).length >= MAX_ACTIVE_MEMBERS) return false;
  await insertMember(context, { tripId, id: context.createId(), displayName, role: "member" });
  return true;
}

export async function renameMember(
  context: WriteContext,
  key: RecordKey,
  displayName: string,
): Promise<void> {
  await updateRecord(context, members, key, { displayName });
}

/** For a trip that does not sync. The member record stays, because expenses refer to it. */
export async function removeLocalMember({ db, now }: WriteContext, { tripId, id }: RecordKey): Promise<void> {
  await db
    .update(memberships)
    .set({ removedAt: now })
    .where(and(eq(memberships.tripId, tripId), eq(memberships.memberId, id)));
}
