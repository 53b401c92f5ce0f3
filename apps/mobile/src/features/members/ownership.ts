import type { Member } from "@/data/repositories/members";
import type { CurrentTrip } from "@/features/trips";

export function findOwner({ members }: CurrentTrip): Member | undefined {
  return members.find((member) => member.role === "owner");
}

/** Returns whether the traveller on this device owns the trip. */
export function isTripOwner(currentTrip: CurrentTrip): boolean {
  return findOwner(currentTrip)?.id === currentTrip.trip.selfMemberId;
}

/** Returns the active members who joined with an account, without the traveller on this device. */
export function listOtherAccountHolders({ trip, activeMembers }: CurrentTrip): Member[] {
  return activeMembers.filter(({ id, userId }) => userId !== null && id !== trip.selfMemberId);
}
