import type { ApiSchemas } from "@/data/api";
import { INVITE_CODE_LENGTH } from "@/domain/codes";

import { FakeApiError, type FakeRequest, type FakeRoute } from "../router";
import {
  addMembership,
  authenticateUser,
  authorizeOwner,
  findMembership,
  isActive,
  isTripFull,
  storeMemberName,
  type FakeStore,
  type FakeTrip,
  type Membership,
  type User,
} from "./store";

const INVITE_LIFETIME_MS = 7 * 86_400_000;

function authorizeInvitee(store: FakeStore, request: FakeRequest): { trip: FakeTrip; user: User } {
  const user = authenticateUser(store, request);
  const { code } = request.body as ApiSchemas["InviteCodeRequest"];
  const trip = [...store.trips.values()].find(({ invite, isDeleted }) => invite?.code === code && !isDeleted);
  if (!trip) throw new FakeApiError(404, "inviteNotFound");
  return { trip, user };
}

const listUnclaimedMemberships = (trip: FakeTrip): Membership[] =>
  trip.memberships.filter((membership) => isActive(membership) && membership.userId === null);

function previewInvite({ trip, user }: { trip: FakeTrip; user: User }): ApiSchemas["InvitePreview"] {
  const { name, startDate, endDate, countries, cover } = trip.records.get(trip.id)?.record
    .data as ApiSchemas["TripData"];
  return {
    tripId: trip.id,
    tripName: name,
    startDate,
    endDate,
    countries,
    cover,
    memberCount: trip.memberships.filter(isActive).length,
    isMember: findMembership(trip, user)?.removedAt === null,
    isFull: isTripFull(trip),
    unclaimedMembers: listUnclaimedMemberships(trip).map(({ memberId }) => ({
      memberId,
      ...(trip.records.get(memberId)?.record.data as ApiSchemas["MemberData"]),
    })),
  };
}

function joinTrip(trip: FakeTrip, user: User, claimedMemberId?: string | null): Membership {
  const previous = findMembership(trip, user);
  if (previous && isActive(previous)) return previous;
  if (claimedMemberId) {
    const claimed = listUnclaimedMemberships(trip).find(({ memberId }) => memberId === claimedMemberId);
    if (!claimed) throw new FakeApiError(409, "memberUnavailable");
    if (previous) previous.userId = null;
    return Object.assign(claimed, { userId: user.id });
  }
  if (isTripFull(trip)) throw new FakeApiError(409, "tripFull");
  if (previous) return Object.assign(previous, { removedAt: null });
  const memberId = `member-${trip.memberships.length}`;
  storeMemberName(trip, memberId, user.displayName ?? user.email);
  return addMembership(trip, { memberId, userId: user.id });
}

export function createInviteRoutes(store: FakeStore): FakeRoute[] {
  return [
    {
      method: "post",
      path: "/trips/{tripId}/invites",
      handleRequest(request): ApiSchemas["InviteResponse"] {
        const { trip } = authorizeOwner(store, request);
        trip.invite = {
          code: String(++store.sequence).padStart(INVITE_CODE_LENGTH, "K7QM4XP"),
          expiresAt: new Date(Date.now() + INVITE_LIFETIME_MS).toISOString(),
        };
        return trip.invite;
      },
    },
    {
      method: "get",
      path: "/trips/{tripId}/invites/current",
      handleRequest: (request): ApiSchemas["CurrentInviteResponse"] => ({
        invite: authorizeOwner(store, request).trip.invite,
      }),
    },
    {
      method: "delete",
      path: "/trips/{tripId}/invites/current",
      handleRequest(request) {
        authorizeOwner(store, request).trip.invite = null;
      },
    },
    {
      method: "post",
      path: "/invites/preview",
      handleRequest: (request) => previewInvite(authorizeInvitee(store, request)),
    },
    {
      method: "post",
      path: "/invites/join",
      handleRequest(request): ApiSchemas["JoinResponse"] {
        const { trip, user } = authorizeInvitee(store, request);
        const { memberId } = joinTrip(trip, user, (request.body as ApiSchemas["JoinRequest"]).memberId);
        return { tripId: trip.id, memberId };
      },
    },
  ];
}
