import { memoizePerServices, type Services } from "@/services";

import { discoverTrips } from "./discovery";
import { exchangeChanges } from "./exchange";
import { assertSessionCurrent, findSession } from "./session";
import { createSingleFlight } from "./single-flight";
import { getSyncStatusStore } from "./status";

async function runSync(services: Services): Promise<void> {
  const session = findSession(services);
  assertSessionCurrent(session);
  const statusStore = getSyncStatusStore(services);
  statusStore.setState({ isSyncing: true });
  try {
    const activeTripIds = await exchangeChanges(session);
    const blockedTrips = await discoverTrips(session, activeTripIds);
    statusStore.setState({ isSyncing: false, error: null, blockedTrips });
  } catch (error) {
    statusStore.setState({ isSyncing: false, error });
    throw error;
  }
}

const getSyncRunner = memoizePerServices((services) => createSingleFlight(() => runSync(services)));

/**
 * Resolves once every change queued before the call is pushed and every trip of the account is pulled.
 * Rejects with `ApiError` while offline or signed out, or if the server fails.
 */
export function syncTrips(services: Services): Promise<void> {
  return getSyncRunner(services)();
}
