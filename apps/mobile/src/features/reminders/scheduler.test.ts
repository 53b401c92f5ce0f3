import { loadSampleTrip } from "@dev/samples";
import { buildSampleLeg } from "@dev/samples/itinerary-entries";
import { createTestServices } from "@dev/testing/services";
import { getDatabase } from "@/data/database";
import { appendItems } from "@/data/repositories/itinerary";
import { saveStampDate } from "@/data/repositories/trip-validation";
import { deleteLocalTrip } from "@/data/repositories/trips";
import "@/i18n";

import { getReminderStore } from "./reminder-store";
import { RESCHEDULE_DEBOUNCE_MS, startReminderScheduler } from "./scheduler";

const BUS = {
  dayId: "2027-03-07",
  kind: "transport",
  title: "Bus to Hue",
  time: "18:00",
  leg: buildSampleLeg("hanoi", "hue"),
};

const waitForUpdate = () => jest.advanceTimersByTimeAsync(RESCHEDULE_DEBOUNCE_MS);
const listTitles = (services) => services.listScheduledNotifications().map(({ title }) => title);

async function startScheduler(items = [BUS]) {
  const services = await createTestServices();
  jest.useFakeTimers();
  const trip = await loadSampleTrip(services, { trip: { endDate: "2027-03-10" }, items });
  await services.notifications.requestPermission();
  getReminderStore(services).setState({ choice: "enabled" });
  const onError = jest.fn();
  startReminderScheduler(services, onError);
  await waitForUpdate();

  async function writeAndWait(write) {
    await getDatabase(services).write(write);
    await waitForUpdate();
  }
  return { services, trip, onError, writeAndWait };
}

afterEach(() => jest.useRealTimers());

test("schedules the future departures only", async () => {
  const { services } = await startScheduler([{ ...BUS, title: "Past bus", dayId: "2027-03-02" }, BUS]);

  expect(services.listScheduledNotifications()).toMatchObject([
    {
      title: "Bus to Hue leaves at 18:00",
      body: "From Hanoi. Tap for the day's plan.",
      triggerTime: Date.parse("2027-03-07T16:30+07:00"),
    },
  ]);
});

test("reschedules when the plan changes", async () => {
  const { services, trip, writeAndWait } = await startScheduler();

  await writeAndWait((context) =>
    appendItems(context, trip.id, [{ ...BUS, title: "Van", dayId: "2027-03-08", time: null }]),
  );

  expect(listTitles(services)).toEqual(["Bus to Hue leaves at 18:00", "Tomorrow: Van"]);
});

test("schedules a visa reminder when a stamp is entered", async () => {
  const { services, trip, writeAndWait } = await startScheduler([]);

  await writeAndWait((context) =>
    saveStampDate(context, { tripId: trip.id, stayId: "VN:1", validUntil: "2027-03-09" }),
  );

  expect(listTitles(services)).toEqual(["Tomorrow is your last day allowed in Vietnam"]);
});

test("cancels the reminders of a deleted trip", async () => {
  const { services, trip, writeAndWait } = await startScheduler();

  await writeAndWait((context) => deleteLocalTrip(context, trip.id));

  expect(listTitles(services)).toEqual([]);
});

test("cancels every reminder when reminders are turned off", async () => {
  const { services } = await startScheduler();

  getReminderStore(services).setState({ choice: "disabled" });
  await waitForUpdate();

  expect(listTitles(services)).toEqual([]);
});

test("does not reschedule after an unrelated change", async () => {
  const { services, trip, writeAndWait } = await startScheduler();

  await writeAndWait((context) =>
    appendItems(context, trip.id, [{ dayId: "2027-03-08", kind: "text", title: "Laundry" }]),
  );

  expect(services.notifications.replaceScheduled).toHaveBeenCalledTimes(1);
});

test("stays under the iOS limit of pending notifications", async () => {
  const { services } = await startScheduler(Array(70).fill(BUS));

  expect(listTitles(services)).toHaveLength(60);
});

test("reports a failure to schedule", async () => {
  const { services, trip, onError, writeAndWait } = await startScheduler();
  services.notifications.replaceScheduled.mockRejectedValueOnce(new Error("Scheduling failed"));

  await writeAndWait((context) => appendItems(context, trip.id, [BUS]));

  expect(onError).toHaveBeenCalledTimes(1);
});
