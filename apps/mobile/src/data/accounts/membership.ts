import type { AxiosRequestConfig } from "axios";
import { t } from "i18next";

import type { Services } from "@/services";

import { ApiError, getApiClient, getApiErrorCode, type ApiSchemas } from "../api";
import { getAuthStore } from "../auth-store";
import { getDatabase } from "../database";
import { listMembers, renameMember } from "../repositories/members";
import { deleteLocalTrip, markTripAsLeft, type Trip } from "../repositories/trips";
import { enableTripSync, syncTrips } from "../sync";

/** Links a local trip to the account, and replaces the guest's placeholder name with the account's. */
export async function linkTripToAccount(
  services: Services,
  { id: tripId, selfMemberId }: Trip,
): Promise<void> {
  const { account } = getAuthStore(services).getState();
  if (!account) throw new ApiError("rejected", { code: "unauthorized" });
  await getDatabase(services).write(async (context) => {
    const self = (await listMembers(context.db, tripId)).find(({ id }) => id === selfMemberId);
    if (account.displayName && self?.displayName === t("trips.ownerName"))
      await renameMember(context, { tripId, id: selfMemberId }, account.displayName);
    await enableTripSync(context, tripId, account.id);
  });
}

/** Pushes queued changes first, because the request can refer to a queued member or end the right to push. */
async function sendMembershipRequest(services: Services, config: AxiosRequestConfig): Promise<void> {
  await syncTrips(services);
  await getApiClient(services).request(config);
  // The request has succeeded, and the background sync repeats a failed pull.
  await syncTrips(services).catch(() => {});
}

export function removeMember(services: Services, tripId: string, memberId: string): Promise<void> {
  return sendMembershipRequest(services, { method: "delete", url: `/trips/${tripId}/members/${memberId}` });
}

export function transferOwnership(services: Services, tripId: string, memberId: string): Promise<void> {
  const data: ApiSchemas["TransferOwnershipRequest"] = { memberId };
  return sendMembershipRequest(services, { method: "put", url: `/trips/${tripId}/owner`, data });
}

/** The device keeps a read-only copy. */
export async function leaveTrip(services: Services, tripId: string): Promise<void> {
  await sendMembershipRequest(services, { method: "post", url: `/trips/${tripId}/leave` });
  // Sync reports leaving and being removed with the same status.
  await getDatabase(services).write((context) => markTripAsLeft(context, tripId));
}

/** The owner deletes the trip for everyone, and any other member leaves it. The device then drops its copy. */
export async function deleteSyncedTrip(
  services: Services,
  tripId: string,
  { isOwner }: { isOwner: boolean },
): Promise<void> {
  try {
    if (isOwner) await sendMembershipRequest(services, { method: "delete", url: `/trips/${tripId}` });
    else await leaveTrip(services, tripId);
  } catch (error) {
    if (getApiErrorCode(error) !== "notFound") throw error;
  }
  await getDatabase(services).write((context) => deleteLocalTrip(context, tripId));
}
