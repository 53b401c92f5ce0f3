export { NewNoteScreen, NoteScreen } from "./NoteScreen";
export { NotesScreen } from "./NotesScreen";
