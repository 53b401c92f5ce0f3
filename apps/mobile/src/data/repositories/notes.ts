import { desc } from "drizzle-orm";

import {
  insertRecords,
  matchLiveRecords,
  matchRecord,
  notes,
  updateRecord,
  type Connection,
  type WriteContext,
} from "../database";

export const MAX_NOTE_LENGTH = 20_000;

export type Note = typeof notes.$inferSelect;

export interface NoteEdit extends Pick<Note, "tripId" | "text" | "editedBy" | "installationId"> {
  /** The version that the editor last read or wrote; null for a new note. */
  previous: Pick<Note, "id" | "text"> | null;
}

export function listNotes(db: Connection, tripId: string): Promise<Note[]> {
  return db
    .select()
    .from(notes)
    .where(matchLiveRecords(notes, tripId))
    .orderBy(desc(notes.updatedAt), notes.id);
}

async function insertNote(
  context: WriteContext,
  { tripId, text, editedBy, installationId }: Omit<NoteEdit, "previous">,
  isConflictCopy: boolean,
): Promise<string> {
  const id = context.createId();
  await insertRecords(context, notes, [
    { tripId, id, text, editedBy, installationId, isConflictCopy, createdAt: context.now },
  ]);
  return id;
}

/**
 * Returns the id under which the text is stored. Sync can change the note while its editor is open: after a
 * delete the text becomes a new note, and after an edit the other device's text becomes a conflict copy.
 */
export async function saveNote(context: WriteContext, edit: NoteEdit): Promise<string> {
  const { tripId, text, editedBy, installationId, previous } = edit;
  if (!previous) return insertNote(context, edit, false);

  const [stored] = await context.db
    .select()
    .from(notes)
    .where(matchRecord(notes, { tripId, id: previous.id }));
  if (!stored || stored.deleted) return insertNote(context, edit, false);

  if (stored.text !== previous.text) await insertNote(context, stored, true);
  await updateRecord(context, notes, stored, { text, editedBy, installationId, isConflictCopy: false });
  return stored.id;
}
