import type { ApiSchemas } from "@/data/api";

import { FakeApiError, type FakeRoute } from "../router";
import { authorizeMember, authorizeOwner, type FakeStore, type FakeTrip, type Membership } from "./store";

function getMembership(trip: FakeTrip, id: string): Membership {
  const membership = trip.memberships.find(({ memberId }) => memberId === id);
  if (!membership) throw new FakeApiError(404, "memberNotFound");
  return membership;
}

function endMembership(membership: Membership): void {
  if (membership.role === "owner") throw new FakeApiError(409, "ownerCannotLeave");
  membership.removedAt ??= Date.now();
}

export function createTripRoutes(store: FakeStore): FakeRoute[] {
  return [
    {
      method: "delete",
      path: "/trips/{tripId}",
      handleRequest(request) {
        authorizeOwner(store, request).trip.isDeleted = true;
      },
    },
    {
      method: "post",
      path: "/trips/{tripId}/leave",
      handleRequest: (request) => endMembership(authorizeMember(store, request).caller),
    },
    {
      method: "delete",
      path: "/trips/{tripId}/members/{memberId}",
      handleRequest(request) {
        const { trip } = authorizeOwner(store, request);
        const membership = getMembership(trip, request.pathParams.memberId);
        endMembership(membership);
        if (membership.userId) trip.invite = null;
      },
    },
    {
      method: "put",
      path: "/trips/{tripId}/owner",
      handleRequest(request) {
        const { trip, caller } = authorizeOwner(store, request);
        const successor = getMembership(
          trip,
          (request.body as ApiSchemas["TransferOwnershipRequest"]).memberId,
        );
        if (!successor.userId) throw new FakeApiError(409, "memberHasNoAccount");
        caller.role = "member";
        successor.role = "owner";
      },
    },
  ];
}
