import type { Services } from "@/services";

import { getApiClient, type ApiSchemas } from "../api";
import type { Trip } from "../repositories/trips";
import { syncTrips } from "../sync";
import { linkTripToAccount } from "./membership";

export type Invite = ApiSchemas["InviteResponse"];
export type InvitePreview = ApiSchemas["InvitePreview"];

/** Uploads the trip if it is local. The new code replaces any earlier one. */
export async function createInvite(services: Services, trip: Trip): Promise<Invite> {
  await linkTripToAccount(services, trip);
  await syncTrips(services);
  return (await getApiClient(services).post<Invite>(`/trips/${trip.id}/invites`)).data;
}

export async function fetchCurrentInvite(services: Services, tripId: string): Promise<Invite | null> {
  const url = `/trips/${tripId}/invites/current`;
  return (await getApiClient(services).get<ApiSchemas["CurrentInviteResponse"]>(url)).data.invite;
}

export async function revokeInvite(services: Services, tripId: string): Promise<void> {
  await getApiClient(services).delete(`/trips/${tripId}/invites/current`);
}

export async function previewInvite(services: Services, code: string): Promise<InvitePreview> {
  const body: ApiSchemas["InviteCodeRequest"] = { code };
  return (await getApiClient(services).post<InvitePreview>("/invites/preview", body)).data;
}

/** Joins and pulls the trip. Idempotent, so a call whose pull failed can be repeated. */
export async function joinTrip(services: Services, body: ApiSchemas["JoinRequest"]): Promise<void> {
  await getApiClient(services).post("/invites/join", body);
  await syncTrips(services);
}
