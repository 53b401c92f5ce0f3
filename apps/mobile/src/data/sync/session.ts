import type { Services } from "@/services";

import { ApiError, getApiClient, type ApiSchemas } from "../api";
import { getAuthStore } from "../auth-store";

const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Binds work to the account that started it, so that one account's data never travels with another's token. */
export interface Session {
  services: Services;
  accountId: string;
}

export function findSession(services: Services): Session | null {
  const { accessToken, account } = getAuthStore(services).getState();
  return accessToken && account ? { services, accountId: account.id } : null;
}

export function isSessionCurrent({ services, accountId }: Session): boolean {
  return findSession(services)?.accountId === accountId;
}

export function assertSessionCurrent(session: Session | null): asserts session is Session {
  if (!session || !isSessionCurrent(session))
    throw new ApiError("rejected", { status: 401, code: "unauthorized" });
}

export function getAuthorizationHeaders(session: Session): Record<string, string> {
  assertSessionCurrent(session);
  return { Authorization: `Bearer ${getAuthStore(session.services).getState().accessToken}` };
}

export async function postSyncRequest(
  session: Session,
  trips: ApiSchemas["TripSyncRequest"][],
): Promise<ApiSchemas["SyncResponse"]> {
  const { data } = await getApiClient(session.services).post<ApiSchemas["SyncResponse"]>(
    "/trips/sync",
    { trips } satisfies ApiSchemas["SyncRequest"],
    { headers: getAuthorizationHeaders(session) },
  );
  // Some captive portals answer with JSON of their own.
  if (!Array.isArray(data?.tripIds) || data.trips?.length !== trips.length) throw new ApiError("offline");
  assertSessionCurrent(session);
  return data;
}

export async function renewTokenIfDue(session: Session): Promise<void> {
  const authStore = getAuthStore(session.services);
  const { accessToken, tokenRenewedAt } = authStore.getState();
  const now = session.services.getCurrentTime().getTime();
  // The difference is negative after the clock has been set back.
  if (Math.abs(now - tokenRenewedAt) < TOKEN_RENEWAL_INTERVAL_MS) return;

  const { data } = await getApiClient(session.services).post<ApiSchemas["TokenResponse"]>(
    "/auth/refresh",
    undefined,
    {
      headers: getAuthorizationHeaders(session),
    },
  );
  if (data.accessToken && authStore.getState().accessToken === accessToken)
    authStore.setState({ accessToken: data.accessToken, tokenRenewedAt: now });
}
