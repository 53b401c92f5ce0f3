import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import { enterText, flushUpdates, pressTestId, renderTrip } from "@dev/testing/render-app";
import { getDatabase, notes } from "@/data/database";
import { listNotes } from "@/data/repositories/notes";

async function typeNewNote(text) {
  jest.mocked(AppState.addEventListener).mockClear();
  const { services, trip } = await renderTrip("notes");
  await pressTestId("new-note");
  await enterText("note-text", text);
  return async () =>
    (await getDatabase(services).read((db) => listNotes(db, trip.id))).map((note) => note.text);
}

test("saves one note while typing", async () => {
  const readTexts = await typeNewNote("Door");
  await flushUpdates(500);
  await enterText("note-text", "Door code 4821");
  await flushUpdates(500);

  expect(await readTexts()).toEqual(["Door code 4821"]);
});

test("records the installation on which a note was edited", async () => {
  const { services, trip } = await renderTrip("notes");
  await pressTestId("new-note");

  await enterText("note-text", "Door code");
  await flushUpdates(500);

  const [note] = await getDatabase(services).read((db) => listNotes(db, trip.id));
  expect(note.installationId).toBe(services.getInstallationId());
});

test("saves at once when the app leaves the foreground", async () => {
  const readTexts = await typeNewNote("Door code");

  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("background")),
  );

  expect(await readTexts()).toEqual(["Door code"]);
});

test("stores nothing for a blank note", async () => {
  const readTexts = await typeNewNote("  ");

  await pressTestId("note-done");

  expect(await readTexts()).toEqual([]);
});

test("asks before discarding a text that is over the limit", async () => {
  await typeNewNote("x".repeat(20_001));

  await pressTestId("note-done");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("restores a deleted note", async () => {
  const readTexts = await typeNewNote("Door code");
  await flushUpdates(500);
  await pressTestId("delete-note");

  await pressTestId("toast-action");

  expect(await readTexts()).toEqual(["Door code"]);
});

describe("another member's edit of an open note", () => {
  let database;

  async function receiveEdit(text) {
    await act(() => database.write(({ db }) => db.update(notes).set({ text })));
    await flushUpdates();
  }

  beforeEach(async () => {
    database = getDatabase((await renderTrip("notes")).services);
    await pressTestId("new-note");
    await enterText("note-text", "Door code 1234");
    await pressTestId("note-done");
    await pressTestId("note-card");
  });

  test("replaces the text that is only being read", async () => {
    await receiveEdit("Door code 9999");

    expect(screen.getByTestId("note-text")).toHaveDisplayValue("Door code 9999");
  });

  test("makes no conflict copy when typing starts afterwards", async () => {
    await receiveEdit("Door code 9999");

    await enterText("note-text", "Gate code 9999");
    await flushUpdates(500);

    expect(await database.read((db) => db.select().from(notes))).toMatchObject([{ text: "Gate code 9999" }]);
  });

  test("does not replace typed text", async () => {
    await enterText("note-text", "Gate code 1234");
    await flushUpdates(500);

    await receiveEdit("Door code 9999");

    expect(screen.getByTestId("note-text")).toHaveDisplayValue("Gate code 1234");
  });
});

test("shows a note of a read-only trip as selectable text", async () => {
  await renderTrip("notes", { kind: "showcase", trip: { readOnlyReason: "removed" } });

  fireEvent.press((await screen.findAllByTestId("note-card"))[0]);

  expect(await screen.findByTestId("note-text")).toHaveProp("selectable", true);
});
