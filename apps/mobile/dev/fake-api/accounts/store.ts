import type { ApiSchemas } from "@/data/api";
import { MAX_ACTIVE_MEMBERS } from "@/domain/trips";

import { FakeApiError, type FakeRequest } from "../router";

export type User = ApiSchemas["UserResponse"];
export type Membership = ApiSchemas["SyncMembership"];
export type SyncRecord = ApiSchemas["SyncRecord"];

export interface FakeTrip {
  id: string;
  version: number;
  isDeleted: boolean;
  records: Map<string, { record: SyncRecord; version: number; privateUserId: string | null }>;
  /** The note edits received, which distinguish a retried push from a concurrent edit. */
  noteRevisionIds: Set<string>;
  memberships: Membership[];
  invite: ApiSchemas["InviteResponse"] | null;
}

export interface FakeStore {
  /** Keyed by access token. */
  users: Map<string, User>;
  trips: Map<string, FakeTrip>;
  /** Incremented for each generated id or code. */
  sequence: number;
}

export const isActive = (membership: Membership): boolean => membership.removedAt === null;

export const isTripFull = (trip: FakeTrip): boolean =>
  trip.memberships.filter(isActive).length >= MAX_ACTIVE_MEMBERS;

export function findMembership(trip: FakeTrip | undefined, user: User): Membership | undefined {
  return trip?.memberships.find(({ userId }) => userId === user.id);
}

export function listJoinedTrips(store: FakeStore, user: User): { trip: FakeTrip; caller: Membership }[] {
  return [...store.trips.values()].flatMap((trip) => {
    const caller = findMembership(trip, user);
    return caller && isActive(caller) && !trip.isDeleted ? [{ trip, caller }] : [];
  });
}

export function authenticateUser(store: FakeStore, { accessToken }: FakeRequest): User {
  const user = store.users.get(accessToken ?? "");
  if (!user) throw new FakeApiError(401, "unauthorized");
  return user;
}

export function authorizeMember(
  store: FakeStore,
  request: FakeRequest,
  tripId = request.pathParams.tripId,
): { trip: FakeTrip; caller: Membership } {
  const access = listJoinedTrips(store, authenticateUser(store, request)).find(
    ({ trip }) => trip.id === tripId,
  );
  if (!access) throw new FakeApiError(404, "notFound");
  return access;
}

export function authorizeOwner(
  store: FakeStore,
  request: FakeRequest,
): { trip: FakeTrip; caller: Membership } {
  const access = authorizeMember(store, request);
  if (access.caller.role !== "owner") throw new FakeApiError(403, "ownerRequired");
  return access;
}

export function addMembership(
  trip: FakeTrip,
  fields: Pick<Membership, "memberId"> & Partial<Membership>,
): Membership {
  const membership: Membership = {
    userId: null,
    role: "member",
    joinedAt: Date.now(),
    removedAt: null,
    ...fields,
  };
  trip.memberships.push(membership);
  return membership;
}

export function storeRecord(trip: FakeTrip, record: SyncRecord, privateUserId: string | null = null): void {
  trip.records.set(record.id, { record, version: ++trip.version, privateUserId });
}

export function storeMemberName(trip: FakeTrip, id: string, displayName: string): void {
  const updatedAt = (trip.records.get(id)?.record.updatedAt ?? 0) + 1;
  storeRecord(trip, { type: "member", id, updatedAt, data: { displayName } });
}
