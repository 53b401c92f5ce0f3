import type { ApiSchemas } from "@/data/api";

import type { FakeRoute } from "../router";
import { storeConflictCopy } from "./note-conflicts";
import {
  addMembership,
  authenticateUser,
  findMembership,
  isActive,
  isTripFull,
  listJoinedTrips,
  storeRecord,
  type FakeStore,
  type FakeTrip,
  type SyncRecord,
  type User,
} from "./store";

type TripRequest = ApiSchemas["TripSyncRequest"];

function shouldStore(change: SyncRecord, stored: SyncRecord | undefined): boolean {
  if (!stored) return true;
  return stored.data !== null && (change.data === null || change.updatedAt > stored.updatedAt);
}

function createTrip(store: FakeStore, id: string, memberId: string, user: User): void {
  const trip: FakeTrip = {
    id,
    version: 0,
    isDeleted: false,
    records: new Map(),
    noteRevisionIds: new Set(),
    memberships: [],
    invite: null,
  };
  addMembership(trip, { memberId, userId: user.id, role: "owner" });
  store.trips.set(id, trip);
}

function pushChanges(trip: FakeTrip, { changes, removedMemberIds = [] }: TripRequest, user: User): void {
  for (const change of changes) {
    if (change.type === "note") storeConflictCopy(trip, change);
    if (!shouldStore(change, trip.records.get(change.id)?.record)) continue;
    storeRecord(trip, change, change.type.startsWith("personal") ? user.id : null);
    if (change.type === "member" && !trip.memberships.some(({ memberId }) => memberId === change.id)) {
      const isRemoved = removedMemberIds.includes(change.id) || isTripFull(trip);
      addMembership(trip, { memberId: change.id, removedAt: isRemoved ? Date.now() : null });
    }
  }
}

function syncTrip(
  store: FakeStore,
  request: TripRequest,
  user: User,
): ApiSchemas["SyncResponse"]["trips"][number] {
  const { tripId, cursor, changes, ownerMemberId } = request;
  if (ownerMemberId && cursor === null && !store.trips.has(tripId))
    createTrip(store, tripId, ownerMemberId, user);

  const trip = store.trips.get(tripId);
  const caller = findMembership(trip, user);
  if (!trip || !caller) return { tripId, status: "notFound" };
  if (!isActive(caller)) return { tripId, status: "removed" };
  if (trip.isDeleted) return { tripId, status: "deleted" };

  pushChanges(trip, request, user);
  const changedIds = new Set(changes.map((change) => change.id));
  const records = [...trip.records.values()]
    .filter(({ privateUserId }) => privateUserId === null || privateUserId === user.id)
    .filter(({ record, version }) => version > Number(cursor) || changedIds.has(record.id))
    .map(({ record }) => record);
  const { memberships, version } = trip;
  return {
    tripId,
    status: "ok",
    cursor: String(version),
    hasMore: false,
    records,
    memberships,
    rejections: [],
  };
}

/** Has no validation or paging; tests of those use the real server. */
export function createSyncRoutes(store: FakeStore): FakeRoute[] {
  return [
    {
      method: "post",
      path: "/trips/sync",
      handleRequest(request): ApiSchemas["SyncResponse"] {
        const user = authenticateUser(store, request);
        const trips = (request.body as ApiSchemas["SyncRequest"]).trips.map((trip) =>
          syncTrip(store, trip, user),
        );
        return { trips, tripIds: listJoinedTrips(store, user).map(({ trip }) => trip.id) };
      },
    },
  ];
}
