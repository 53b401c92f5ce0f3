import { fireEvent, screen } from "expo-router/testing-library";

import { loadSampleTrip } from "@dev/samples";
import { enterText, pressTestId, renderApp, renderTrip } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { recordToasts } from "@dev/testing/toasts";
import { getDatabase } from "@/data/database";
import { createChecklist, listChecklists } from "@/data/repositories/checklists";

const getItemTexts = () =>
  screen.queryAllByTestId("checklist-item").map((item) => item.props.accessibilityLabel);

async function createTripWithList({ isPrivate = false, trip = {} } = {}) {
  const services = await createTestServices();
  const { id: tripId } = await loadSampleTrip(services, { trip });
  const items = [
    { text: "Padlock", isDone: true },
    { text: "Towel", isDone: false },
  ];
  await getDatabase(services).write((context) =>
    createChecklist(context, { tripId, kind: "packing", title: "My bag", isPrivate, items }),
  );
  return { services, tripId };
}

async function renderList(options?) {
  const { services, tripId } = await createTripWithList(options);
  await renderApp(`/trips/${tripId}/checklists`, services);
  await screen.findByText("Padlock");
}

test("creates a list from a template", async () => {
  await renderTrip("checklists");
  await pressTestId("new-checklist");
  await pressTestId("source-beforeFlight");
  await pressTestId("form-submit");

  expect(await screen.findByText("0 of 11 done")).toBeOnTheScreen();
});

test("reports a failed creation once", async () => {
  const { services } = await renderTrip("checklists");
  await pressTestId("new-checklist");
  await pressTestId("source-beforeFlight");
  await services.executeSql("PRAGMA query_only = ON", []);
  const toasts = recordToasts(services);

  await pressTestId("form-submit");

  expect(toasts).toEqual(["That didn't work, and nothing was changed. Try again."]);
});

test("copies another trip's private list as private and unticked", async () => {
  const { services } = await createTripWithList({ isPrivate: true });
  await renderApp(`/trips/${(await loadSampleTrip(services)).id}/checklists`, services);
  await pressTestId("new-checklist");
  fireEvent.press(await screen.findByText("My bag"));
  await pressTestId("form-submit");

  expect(await screen.findByText("0 of 2 packed · Only me")).toBeOnTheScreen();
});

test("counts a ticked item", async () => {
  await renderList();

  fireEvent.press(screen.getByText("Towel"));

  expect(await screen.findByText("2 of 2 packed")).toBeOnTheScreen();
});

test("appends a typed item", async () => {
  await renderList();
  await pressTestId("add-checklist-item");
  await enterText("checklist-item-input", " Sun hat ");
  await pressTestId("checklist-item-submit");

  expect(getItemTexts()).toEqual(["Padlock", "Towel", "Sun hat"]);
});

test("moves an item up from its menu", async () => {
  await renderList();
  fireEvent.press(screen.getByLabelText("Move Towel"));
  await pressTestId("menu-move-up");

  expect(getItemTexts()).toEqual(["Towel", "Padlock"]);
});

test("restores a deleted item at its index", async () => {
  await renderList();
  fireEvent.press(screen.getByLabelText("Move Padlock"));
  await pressTestId("menu-delete");
  await pressTestId("toast-action");

  expect(getItemTexts()).toEqual(["Padlock", "Towel"]);
});

test("offers no editing control on a read-only trip", async () => {
  await renderList({ trip: { readOnlyReason: "removed" } });

  expect(
    screen.queryAllByTestId(/new-checklist|add-checklist-item|checklist-menu|checklist-item-handle/),
  ).toEqual([]);
});

test("keeps a typed item when its list is collapsed", async () => {
  await renderList();
  await pressTestId("add-checklist-item");
  await enterText("checklist-item-input", "Sun hat");

  await pressTestId("checklist-header");

  expect(screen.getByTestId("checklist-item-input")).toHaveDisplayValue("Sun hat");
});

test("adds an item to the list that was expanded last", async () => {
  const { services, tripId } = await createTripWithList();
  const database = getDatabase(services);
  await database.write((context) =>
    createChecklist(context, { tripId, kind: "todo", title: "Gifts", isPrivate: true, items: [] }),
  );
  await renderApp(`/trips/${tripId}/checklists`, services);
  await pressTestId("add-checklist-item");
  fireEvent.press(await screen.findByText("Gifts"));
  await enterText("checklist-item-input", "Lantern");
  fireEvent.press(screen.getByText("Gifts"));

  await pressTestId("checklist-item-submit");

  const lists = await database.read((db) => listChecklists(db, tripId));
  expect(lists.find(({ title }) => title === "Gifts").items).toMatchObject([{ text: "Lantern" }]);
});
