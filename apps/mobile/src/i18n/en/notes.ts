export const notes = {
  empty: {
    title: "No notes yet",
    message: "Keep door codes, tips from the road and anything else worth remembering.",
  },
  title: "Note",
  newNote: "New note",
  placeholder: "Start writing…",
  untitled: "Empty note",
  delete: "Delete note",
  edited: "{{name}} · {{date}}",
  conflictCopy: "Conflict copy",
  conflictMessage: "This note was edited on two phones at once. This is the other version.",
  statuses: { idle: "Saves as you type", saving: "Saving…", saved: "Saved on this phone" },
  saveFailed: "Not saved yet. Tap to try again.",
  tooLong: "Not saved: a note holds 20,000 characters. Remove {{count}} to save it.",
} as const;
