import { getTableName } from "drizzle-orm";
import debounce from "lodash.debounce";
import { AppState } from "react-native";

import { getAccountId, getAuthStore } from "@/data/auth-store";
import { loadSavedContent } from "@/data/content";
import {
  countryPacks,
  days,
  documents,
  getDatabase,
  items,
  trips,
  visaStamps,
  type Connection,
} from "@/data/database";
import { getPreferencesStore } from "@/data/preferences";
import { listDocuments } from "@/data/repositories/documents";
import { getItinerary } from "@/data/repositories/itinerary";
import { getStampDates } from "@/data/repositories/trip-validation";
import { listTrips, type Trip } from "@/data/repositories/trips";
import { createSingleFlight } from "@/data/sync/single-flight";
import { formatIsoDate } from "@/domain/dates";
import { listDepartureReminders, listVisaReminders } from "@/domain/reminders";
import { buildPlan, computeVisaStays, type VisaInput } from "@/domain/trip-validation";
import type { LocalNotification, Services, Unsubscribe } from "@/services";

import { buildNotification } from "./build-notification";
import { getReminderStore } from "./reminder-store";

/** iOS keeps at most 64 pending notifications. Later ones are scheduled when the app is next opened. */
const MAX_SCHEDULED_COUNT = 60;
export const RESCHEDULE_DEBOUNCE_MS = 1_000;
const SOURCE_TABLE_NAMES = [trips, days, items, documents, visaStamps, countryPacks].map(getTableName);

async function listTripNotifications(
  db: Connection,
  trip: Trip,
  rules: Omit<VisaInput, "stampDates">,
): Promise<LocalNotification[]> {
  const plan = buildPlan(trip, await getItinerary(db, trip.id));
  const stays = computeVisaStays(plan.countryStays, {
    ...rules,
    stampDates: await getStampDates(db, trip.id),
  });
  const documentIds = (await listDocuments(db, trip.id)).map(({ id }) => id);
  return [...listDepartureReminders(plan.days, trip.countries), ...listVisaReminders(stays)].map((reminder) =>
    buildNotification(trip.id, reminder, documentIds),
  );
}

async function listPendingNotifications(services: Services): Promise<LocalNotification[]> {
  const isEnabled = getReminderStore(services).getState().choice === "enabled";
  if (!isEnabled || !(await services.notifications.hasPermission())) return [];

  const { guides } = await loadSavedContent(services);
  const { passportCountry } = getPreferencesStore(services).getState();
  const accountId = getAccountId(services);
  const today = formatIsoDate(services.getCurrentTime());
  const notificationsByTrip = await getDatabase(services).read(async (db) => {
    const entries = await listTrips(db, accountId);
    return Promise.all(
      entries
        .filter(({ trip }) => trip.endDate >= today && trip.readOnlyReason === null)
        .map(({ trip }) => listTripNotifications(db, trip, { guides, passportCountry })),
    );
  });
  const now = services.getCurrentTime().getTime();
  return notificationsByTrip
    .flat()
    .filter(({ triggerTime }) => triggerTime > now)
    .sort((first, second) => first.triggerTime - second.triggerTime)
    .slice(0, MAX_SCHEDULED_COUNT);
}

/** Keeps the system's pending notifications equal to the reminders of every trip. */
export function startReminderScheduler(services: Services, onError: () => void): Unsubscribe {
  let scheduledJson: string | null = null;

  const updateSchedule = createSingleFlight(async () => {
    if (getReminderStore(services).getState().choice === "unanswered") return;
    const notifications = await listPendingNotifications(services);
    const json = JSON.stringify(notifications);
    if (json === scheduledJson) return;
    // A failure leaves the system's schedule unknown.
    scheduledJson = null;
    await services.notifications.replaceScheduled(notifications);
    scheduledJson = json;
  });
  const requestUpdate = debounce(() => void updateSchedule().catch(onError), RESCHEDULE_DEBOUNCE_MS);

  const appStateSubscription = AppState.addEventListener("change", (state) => {
    // Timers stop in the background, so a pending update runs at once.
    if (state === "active") requestUpdate();
    else requestUpdate.flush();
  });
  const subscriptions = [
    getDatabase(services).subscribe((tableNames) => {
      if (SOURCE_TABLE_NAMES.some((name) => tableNames.has(name))) requestUpdate();
    }),
    getReminderStore(services).subscribe(requestUpdate),
    getPreferencesStore(services).subscribe(requestUpdate),
    getAuthStore(services).subscribe(requestUpdate),
  ];
  requestUpdate();

  return () => {
    requestUpdate.cancel();
    appStateSubscription.remove();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
