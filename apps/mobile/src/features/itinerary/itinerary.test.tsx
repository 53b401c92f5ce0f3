import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { enterText, flushUpdates, pickDateTime, pressTestId, renderTrip } from "@dev/testing/render-app";
import { createSourceFile } from "@dev/testing/documents/files";
import { getSamplePlace } from "@dev/samples/itinerary-catalog";
import { buildSampleLeg } from "@dev/samples/itinerary-entries";
import { getDatabase } from "@/data/database";
import { getItinerary } from "@/data/repositories/itinerary";
import { updateTrip } from "@/data/repositories/trips";
import { buildItem } from "@/domain/itinerary/testing/builders";

const TODAY = "2027-03-04";
const PHO = buildItem("Pho", TODAY);

async function renderPlan(path, options?) {
  const { services, trip } = await renderTrip(path, options);
  const readItinerary = () => getDatabase(services).read((db) => getItinerary(db, trip.id));
  return { services, readItems: async () => (await readItinerary()).items };
}

async function changeDates({ services, trip }, dates) {
  await act(() => getDatabase(services).write((context) => updateTrip(context, trip.id, dates)));
  await flushUpdates();
}

test("Undo restores a deleted item", async () => {
  const { readItems } = await renderPlan("itinerary", { items: [PHO] });
  await pressTestId("item-handle");
  await pressTestId("menu-delete");
  expect(await readItems()).toEqual([]);

  await pressTestId("toast-action");

  expect(await readItems()).toMatchObject([{ title: "Pho", dayId: TODAY }]);
});

test("an item outside the trip's dates has its own section", async () => {
  await renderPlan("itinerary", { items: [buildItem("Pho", "2027-03-09")] });

  expect(await screen.findByText("Outside trip dates")).toBeOnTheScreen();
});

test("an item outside the trip's dates can be moved to a day", async () => {
  const { readItems } = await renderPlan("itinerary", { items: [buildItem("Pho", "2027-03-09")] });

  await pressTestId("item-handle");
  await pressTestId("menu-move-to-day");
  await pressTestId("option-2027-03-02");

  expect(await readItems()).toMatchObject([{ dayId: "2027-03-02" }]);
});

test("Move down takes a day's last item to the next day", async () => {
  const { readItems } = await renderPlan("itinerary", { items: [PHO] });

  await pressTestId("item-handle");
  await pressTestId("menu-move-down");

  expect(await readItems()).toMatchObject([{ dayId: "2027-03-05" }]);
});

test("a day's title appears in its heading", async () => {
  await renderPlan("itinerary");

  await pressTestId(`day-menu-${TODAY}`);
  await pressTestId("menu-title");
  await enterText("prompt-input", " Old Quarter ");
  await pressTestId("prompt-submit");

  expect(await screen.findByText("Day 4 · Old Quarter")).toBeOnTheScreen();
});

test("a link to a date selects that day in the open itinerary", async () => {
  const { trip } = await renderTrip("itinerary");

  await act(async () => router.navigate(`/trips/${trip.id}/itinerary?date=2027-03-02`));

  expect(await screen.findByTestId("day-tab-2027-03-02")).toBeSelected();
});

test("a removed day is not selected again when the trip is extended", async () => {
  const plan = await renderTrip("itinerary?date=2027-03-05");
  await changeDates(plan, { endDate: "2027-03-03" });

  await changeDates(plan, { endDate: "2027-03-05" });

  expect(screen.getByTestId("day-tab-2027-03-03")).toBeSelected();
});

test("an upcoming trip that moves earlier opens on its first day", async () => {
  const plan = await renderTrip("itinerary", { trip: { startDate: "2027-05-01" } });

  await changeDates(plan, { startDate: "2027-04-01", endDate: "2027-04-05" });

  expect(screen.getByTestId("day-tab-2027-04-01")).toBeSelected();
});

test("the day map has a pin for each place", async () => {
  const places = ["hanoi-train-street", "hanoi-banh-mi-25"].map(getSamplePlace);
  await renderPlan("itinerary", {
    items: [PHO, ...places.map((place) => buildItem(place.name, TODAY, { place }))],
  });

  await pressTestId(`show-map-${TODAY}`);

  expect(screen.getAllByTestId(/^map-pin-/)).toHaveLength(2);
});

test("a read-only trip has no control that changes the plan", async () => {
  await renderPlan("itinerary", { items: [PHO], trip: { readOnlyReason: "removed" } });
  await screen.findByText("Pho");

  expect(screen.queryAllByTestId(/^(add-|day-menu-|item-handle|trip-check-banner)/)).toEqual([]);
});

test.each([
  ["an empty title", " ", "Give this a title."],
  ["a 201-character title", "x".repeat(201), "Use 200 characters or fewer."],
])("the form refuses %s", async (_description, title, expectedMessage) => {
  const { readItems } = await renderPlan("item/new");

  await enterText("item-title-input", title);
  await pressTestId("form-submit");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(await readItems()).toEqual([]);
});

test("a night ride needs only its mode, destination and times", async () => {
  const { readItems } = await renderPlan("item/new?kind=transport&date=2027-03-02");

  await pressTestId("leg-mode");
  await pressTestId("option-train");
  await enterText("leg-to", "Hue ");
  await pickDateTime("item-time", "22:00");
  await pickDateTime("leg-arrival", "08:30");
  await pressTestId("form-submit");

  expect(await readItems()).toMatchObject([
    {
      title: "Train to Hue",
      dayId: "2027-03-02",
      time: "22:00",
      leg: { to: { name: "Hue" }, arrivalDayOffset: 1 },
    },
  ]);
});

describe("the title of an edited ride", () => {
  async function openRide(title, stopName = "Sa Pa") {
    const leg = buildSampleLeg("hanoi", "sa-pa", { mode: "bus" });
    const ride = buildItem(title, TODAY, {
      kind: "transport",
      leg: { ...leg, to: { ...leg.to, name: stopName } },
    });
    const plan = await renderPlan("itinerary", { items: [ride] });
    await pressTestId("item");
    return plan;
  }

  test("follows a retyped destination", async () => {
    const { readItems } = await openRide("Bus to Sa Pa");

    await enterText("leg-to", "");
    await enterText("leg-to", "Ha Giang");
    await pressTestId("form-submit");

    expect(await readItems()).toMatchObject([{ title: "Bus to Ha Giang" }]);
  });

  test("follows a new mode if it names the stop's destination", async () => {
    await openRide("Bus to Sa Pa", "Sa Pa bus station");

    await pressTestId("leg-mode");
    await pressTestId("option-van");

    expect(screen.getByTestId("item-title-input")).toHaveDisplayValue("Van to Sa Pa");
  });

  test("is kept if the traveller wrote it", async () => {
    await openRide("Into the mountains");

    await enterText("leg-to", "Ha Giang");

    expect(screen.getByTestId("item-title-input")).toHaveDisplayValue("Into the mountains");
  });
});

test("the form falls back to today for a link with bad parameters", async () => {
  await renderPlan("item/new?kind=boat&date=tomorrow&nightCount=-4");

  expect(await screen.findByLabelText("Day: Thu 4 Mar")).toBeOnTheScreen();
});

test("one tap on a row's ticket opens it", async () => {
  const { services, readItems } = await renderPlan("itinerary", { items: [PHO] });
  services.pickFile = async () => createSourceFile("ticket.pdf");
  for (const testID of ["item", "item-document-field", "option-file", "document-save", "form-submit"])
    await pressTestId(testID);
  const [{ tripId, documentId }] = await readItems();

  await pressTestId("item-document");

  expect(screen).toHavePathname(`/trips/${tripId}/document/${documentId}`);
});
