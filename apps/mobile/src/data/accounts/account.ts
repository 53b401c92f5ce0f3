import type { Services } from "@/services";

import { getApiClient, type ApiSchemas } from "../api";
import { getAuthStore, type Account } from "../auth-store";
import { getDatabase } from "../database";
import { detachAccountTrips } from "../sync";

export type Credentials = ApiSchemas["TokenResponse"];

export async function requestEmailCode(services: Services, email: string): Promise<void> {
  await getApiClient(services).post("/auth/email-code", { email } satisfies ApiSchemas["EmailCodeRequest"]);
}

/** The device is not signed in until the result is passed to `startSession`. */
export async function verifyEmailCode(
  services: Services,
  body: ApiSchemas["VerifyRequest"],
): Promise<Credentials> {
  return (await getApiClient(services).post<Credentials>("/auth/verify", body)).data;
}

/** `accessToken` defaults to that of the signed-in account. */
export async function saveDisplayName(
  services: Services,
  displayName: string,
  accessToken?: string,
): Promise<Account> {
  const body: ApiSchemas["UpdateAccountRequest"] = { displayName };
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : undefined;
  return (await getApiClient(services).patch<ApiSchemas["UserResponse"]>("/account", body, { headers })).data;
}

export async function startSession(services: Services, { accessToken, user }: Credentials): Promise<void> {
  const authStore = getAuthStore(services);
  const { account, previousAccountIdsByEmail } = authStore.getState();
  const { [user.email]: previousId, ...otherIdsByEmail } = {
    ...previousAccountIdsByEmail,
    ...(account && { [account.email]: account.id }),
  };
  // The address has a new id, so its account was deleted on another device. Nobody could open its trips again.
  if (previousId && previousId !== user.id)
    await getDatabase(services).write((context) => detachAccountTrips(context, previousId));
  authStore.setState({
    accessToken,
    account: user,
    previousAccountIdsByEmail: otherIdsByEmail,
    hasExpired: false,
    tokenRenewedAt: services.getCurrentTime().getTime(),
  });
}

export function endSession(services: Services): void {
  getAuthStore(services).setState({ accessToken: null, hasExpired: false });
}

/** The server also renames the account's member in each of its trips. */
export async function renameAccount(services: Services, displayName: string): Promise<void> {
  const renamedAccount = await saveDisplayName(services, displayName);
  const authStore = getAuthStore(services);
  if (authStore.getState().account?.id === renamedAccount.id) authStore.setState({ account: renamedAccount });
}

/** The account's trips stay on this device as local trips. */
export async function deleteAccount(services: Services, accountId: string): Promise<void> {
  await getApiClient(services).delete("/account");
  endSession(services);
  await getDatabase(services).write((context) => detachAccountTrips(context, accountId));
  getAuthStore(services).setState({ account: null });
}
