import { loadSampleTrip } from "@dev/samples";
import { createSourceFile } from "@dev/testing/documents/files";
import { enterText, flushUpdates, pressTestId, renderApp } from "@dev/testing/render-app";
import { createTestServices } from "@dev/testing/services";
import { fireEvent, screen } from "expo-router/testing-library";

import { getAuthStore } from "@/data/auth-store";
import { documents, getDatabase } from "@/data/database";
import { addDocument, readDocuments, simulateFullDisk } from "@/data/documents/testing/records";

async function openAddSheet() {
  const services = await createTestServices({ pickFile: async () => createSourceFile("SCAN.PDF") });
  const trip = await loadSampleTrip(services);
  await renderApp(`/trips/${trip.id}/documents`, services);
  await pressTestId("add-document");
  return { services, tripId: trip.id };
}

/** Renders a synced trip with one document. The device is signed out, so no transfer changes the row. */
async function renderSyncedTrip({ tripFields = {}, documentFields = { uploadState: "uploaded" } } = {}) {
  const services = await createTestServices();
  getAuthStore(services).setState({
    account: { id: "account", email: "a@example.com", displayName: "Alex" },
  });
  const trip = await loadSampleTrip(services, { trip: { accountId: "account", ...tripFields } });
  await addDocument(services, trip.id, { title: "Night train" });
  await getDatabase(services).write(({ db }) => db.update(documents).set(documentFields));
  await renderApp(`/trips/${trip.id}/documents`, services);
  return { services, tripId: trip.id };
}

test.each([
  ["booking", false],
  ["passport", true],
])("a new %s defaults to isPrivate=%s", async (type, isPrivate) => {
  const { services, tripId } = await openAddSheet();
  await pressTestId("option-file");

  await pressTestId(`document-type-${type}`);
  await pressTestId("document-save");

  expect(await readDocuments(services, tripId)).toMatchObject([{ title: "SCAN", type, isPrivate }]);
});

test("two taps on Save create one document", async () => {
  const { services, tripId } = await openAddSheet();
  await pressTestId("option-file");
  const saveButton = await screen.findByTestId("document-save");

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await readDocuments(services, tripId)).toHaveLength(1);
});

test("a full disk is named and the typed title stays", async () => {
  const { services } = await openAddSheet();
  simulateFullDisk(services);
  await pressTestId("option-file");
  await enterText("document-title", "Night train");

  await pressTestId("document-save");

  expect(screen.getByText("Your phone is out of space, so nothing was saved.")).toBeOnTheScreen();
  expect(screen.getByTestId("document-title")).toHaveDisplayValue("Night train");
});

test("a denied camera permission offers Settings", async () => {
  const { services } = await openAddSheet();
  services.camera.requestPermission = async () => false;
  await pressTestId("option-camera");

  fireEvent.press(screen.getByText("Open Settings"));
  await flushUpdates();

  expect(services.camera.openPermissionSettings).toHaveBeenCalled();
});

test.each([
  [{ uploadState: "failed" }, "Not shared yet. Upload failed."],
  [{ localPath: null }, "Not on this phone yet"],
])("a row with %j says %s", async (documentFields, expectedText) => {
  await renderSyncedTrip({ documentFields });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the viewer follows a document to its new id", async () => {
  await renderSyncedTrip();
  await pressTestId("document-row");
  await pressTestId("document-menu");

  await pressTestId("menu-make-private");

  expect(screen.getByTestId("document-screen")).toHaveTextContent(/Only me/);
});

test("a read-only trip offers no write control", async () => {
  await renderSyncedTrip({ tripFields: { readOnlyReason: "removed" } });

  await pressTestId("document-row");

  expect(await screen.findByTestId("share-document")).toBeOnTheScreen();
  expect(screen.queryByTestId(/^(add-document|document-menu)$/, { includeHiddenElements: true })).toBeNull();
});
