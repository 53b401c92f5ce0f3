import { useState, type ReactNode } from "react";

import { NotFoundScreen, QueryScreen } from "@/components";
import type { Note } from "@/data/repositories/notes";

import { NoteEditor } from "./NoteEditor";
import { useNotes } from "./useNotes";

export function NewNoteScreen(): ReactNode {
  return <NoteEditor note={null} />;
}

/** Holds the note as it was opened, so that a delete from another phone does not close the editor. */
function OpenedNote({ note }: { note: Note | undefined }): ReactNode {
  const [openedNote] = useState(note);
  return openedNote ? <NoteEditor note={openedNote} latestNote={note} /> : <NotFoundScreen />;
}

export function NoteScreen({ noteId }: { noteId: string }): ReactNode {
  return (
    <QueryScreen query={useNotes()}>
      {(notes) => <OpenedNote note={notes.find((note) => note.id === noteId)} />}
    </QueryScreen>
  );
}
