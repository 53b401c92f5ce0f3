import type { TripWithMembers } from "@/data/repositories/trips";

/** Returns whether the traveller on this device owns the trip. */
export function isTripOwner({ trip, members }: TripWithMembers): boolean {
  return members.some((member) => member.id === trip.selfMemberId && member.role === "owner");
}
