import type { Member } from "@/data/repositories/members";
import type { CurrentTrip } from "@/features/trips";

/** Returns whether the traveller on this device owns the trip. */
export function isTripOwner({ trip, members }: CurrentTrip): boolean {
  return members.some(({ id, role }) => id === trip.selfMemberId && role === "owner");
}

/** Returns the active members who joined with an account, without the traveller on this device. */
export function listOtherAccountHolders({ trip, activeMembers }: CurrentTrip): Member[] {
  return activeMembers.filter(({ id, userId }) => userId !== null && id !== trip.selfMemberId);
}
