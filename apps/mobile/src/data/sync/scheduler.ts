import { and, eq, getTableName, or } from "drizzle-orm";
import { AppState } from "react-native";

import type { Services, Unsubscribe } from "@/services";

import { getAuthStore } from "../auth-store";
import { getDatabase, type Connection } from "../database";
import { isInitialCursor } from "./cursor";
import { syncTrips } from "./engine";
import { listSyncingTrips } from "./exchange";
import { findSession, getAuthorizationHeaders, renewTokenIfDue, type Session } from "./session";
import { getSyncStatusStore } from "./status";
import { SYNC_TABLES, type SyncTable } from "./tables";
import { transferFiles } from "./transfers";

const POLL_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;

/** Background work is repeated after the next poll, and the status store holds a sync's error. */
function runInBackground(task: Promise<void>): void {
  task.catch(() => {});
}

function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
}

/** Polls even while the event stream is open, because a half-open stream is silent. */
function startPolling(session: Session, requestSync: () => void): Unsubscribe {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = getSyncStatusStore(session.services).subscribe(({ isSyncing, error }) => {
    clearTimeout(timer);
    if (isSyncing) return;
    failureCount = error ? failureCount + 1 : 0;
    timer = setTimeout(requestSync, error ? getRetryDelayMs(failureCount) : POLL_INTERVAL_MS);
    if (error) return;
    runInBackground(transferFiles(session.services));
    runInBackground(renewTokenIfDue(session));
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

function startEventStream(session: Session, requestSync: () => void): Unsubscribe {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closeStream: Unsubscribe;

  function openStream(): void {
    closeStream = session.services.openEventStream({
      url: `${session.services.apiUrl}/events`,
      headers: getAuthorizationHeaders(session),
      onChange() {
        failureCount = 0;
        requestSync();
      },
      onError() {
        closeStream();
        timer = setTimeout(openStream, getRetryDelayMs(++failureCount));
      },
    });
  }
  openStream();
  return () => {
    closeStream();
    clearTimeout(timer);
  };
}

/** Syncs and holds the event stream open whenever the app is online and in the foreground. */
function watchConnectivity(session: Session, requestSync: () => void): Unsubscribe {
  const { network } = session.services;
  let stopStream: Unsubscribe | null = null;

  function handleChange(): void {
    if (network.isOnline() && AppState.currentState !== "background") {
      stopStream ??= startEventStream(session, requestSync);
      requestSync();
    } else {
      stopStream?.();
      stopStream = null;
    }
  }
  const unsubscribe = network.subscribe(handleChange);
  const subscription = AppState.addEventListener("change", handleChange);
  handleChange();
  return () => {
    unsubscribe();
    subscription.remove();
    stopStream?.();
  };
}

async function needsSync(db: Connection, accountId: string, writtenTables: SyncTable[]): Promise<boolean> {
  const syncingTrips = await listSyncingTrips(db, accountId);
  if (syncingTrips.length === 0) return false;
  if (syncingTrips.some(({ cursor }) => isInitialCursor(cursor))) return true;
  for (const { table, matchTrip } of writtenTables) {
    const isSyncing = or(...syncingTrips.map(({ id }) => matchTrip(id)));
    if ((await db.$count(table, and(isSyncing, eq(table.dirty, true)))) > 0) return true;
  }
  return false;
}

/** A sync's own writes queue nothing, so they start no further sync. */
function watchWrites({ services, accountId }: Session, requestSync: () => void): Unsubscribe {
  const database = getDatabase(services);
  async function handleCommit(tableNames: ReadonlySet<string>): Promise<void> {
    const writtenTables = SYNC_TABLES.filter(({ table }) => tableNames.has(getTableName(table)));
    if (writtenTables.length === 0 || !services.network.isOnline()) return;
    if (await database.read((db) => needsSync(db, accountId, writtenTables))) requestSync();
  }
  return database.subscribe((tableNames) => runInBackground(handleCommit(tableNames)));
}

function startTriggers(session: Session): Unsubscribe {
  const { services } = session;
  function requestSync(): void {
    if (services.network.isOnline()) runInBackground(syncTrips(services));
  }
  const stopFunctions = [startPolling, watchWrites, watchConnectivity].map((start) =>
    start(session, requestSync),
  );
  return () => {
    stopFunctions.forEach((stop) => stop());
    getSyncStatusStore(services).setState({ error: null, blockedTrips: [] });
  };
}

/** Keeps trips and their files in sync whenever an account is signed in. */
export function startBackgroundSync(services: Services): Unsubscribe {
  let accountId: string | undefined;
  let stopTriggers: Unsubscribe | null = null;

  function handleAuthChange(): void {
    const session = findSession(services);
    if (session?.accountId === accountId) return;
    accountId = session?.accountId;
    stopTriggers?.();
    stopTriggers = session && startTriggers(session);
  }
  const unsubscribe = getAuthStore(services).subscribe(handleAuthChange);
  handleAuthChange();
  return () => {
    unsubscribe();
    stopTriggers?.();
  };
}
