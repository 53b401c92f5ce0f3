import { loadSampleTrip } from "@dev/samples";
import { createTestServices } from "@dev/testing/services";

import { getDatabase, notes } from "../database";
import { listNotes, saveNote } from "./notes";

async function saveAfterRemoteChange(remoteValues) {
  const services = await createTestServices();
  const { id: tripId } = await loadSampleTrip(services);
  return getDatabase(services).write(async (context) => {
    const id = await saveNote(context, { tripId, text: "original", editedBy: "a", previous: null });
    await context.db.update(notes).set(remoteValues);
    await saveNote(context, {
      tripId,
      text: "local edit",
      editedBy: "a",
      previous: { id, text: "original" },
    });
    return listNotes(context.db, tripId);
  });
}

test("replaces the text of a note that nobody else changed", async () => {
  expect(await saveAfterRemoteChange({ dirty: false })).toMatchObject([{ text: "local edit", dirty: true }]);
});

test("stores a text that arrived during editing as a conflict copy", async () => {
  expect(await saveAfterRemoteChange({ text: "remote edit" })).toMatchObject([
    { text: "local edit", isConflictCopy: false },
    { text: "remote edit", isConflictCopy: true },
  ]);
});

test("stores the typed text when the note was deleted during editing", async () => {
  expect(await saveAfterRemoteChange({ deleted: true })).toMatchObject([{ text: "local edit" }]);
});
