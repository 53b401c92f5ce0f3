import "@/i18n";

import { saveDisplayName, startSession, verifyEmailCode } from "@/data/accounts/account";
import { createInvite, joinTrip } from "@/data/accounts/invites";
import type { Trip } from "@/data/repositories/trips";
import { syncTrips } from "@/data/sync";
import type { Services } from "@/services";

import { FAKE_EMAIL_CODE } from "../fake-api/accounts";
import { loadSampleTrip, type SampleOptions } from "../samples";
import { createTestServices, type TestServices } from "./services";

interface SharedTrip {
  owner: TestServices;
  /** A second device on the same fake API. */
  friend: TestServices;
  trip: Trip;
  code: string;
}

/** Signs in to the fake API with the address `{displayName}@example.com`, in lower case. */
export async function signInAs(services: Services, displayName: string): Promise<void> {
  const email = `${displayName.toLowerCase()}@example.com`;
  const { accessToken } = await verifyEmailCode(services, { email, code: FAKE_EMAIL_CODE });
  await startSession(services, {
    accessToken,
    user: await saveDisplayName(services, displayName, accessToken),
  });
}

/** Alex owns the trip and has an invite code. The friend's device is a guest's. */
export async function createInvitedTrip(options?: SampleOptions): Promise<SharedTrip> {
  const owner = await createTestServices();
  const trip = await loadSampleTrip(owner, options);
  await signInAs(owner, "Alex");
  const { code } = await createInvite(owner, trip);
  return { owner, friend: await createTestServices({ httpAdapter: owner.httpAdapter }), trip, code };
}

/** Alex owns the trip, and Mia has joined it on the friend's device. */
export async function createJoinedTrip(options?: SampleOptions): Promise<SharedTrip> {
  const sharedTrip = await createInvitedTrip(options);
  await signInAs(sharedTrip.friend, "Mia");
  await joinTrip(sharedTrip.friend, { code: sharedTrip.code });
  await syncTrips(sharedTrip.owner);
  return sharedTrip;
}
