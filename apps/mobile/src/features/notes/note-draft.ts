import debounce from "lodash.debounce";
import { createStore, type StoreApi } from "zustand";

import { MAX_NOTE_LENGTH, type NoteEdit } from "@/data/repositories/notes";

const SAVE_DELAY_MS = 400;
const MAX_SAVE_DELAY_MS = 2_000;

type NoteVersion = NoteEdit["previous"];

interface NoteDraftState {
  text: string;
  stored: NoteVersion;
  status: "idle" | "saving" | "saved" | "failed" | "tooLong";
}

interface NoteDraft {
  store: StoreApi<NoteDraftState>;
  changeText(text: string): void;
  /** Shows a version that sync has stored, unless typing has started. */
  receiveVersion(version: NonNullable<NoteVersion>): void;
  /** Saves at once, and resolves when the attempt has ended. */
  flushText(): Promise<void>;
}

/** `saveText` stores the text and returns the note's id. */
export function createNoteDraft(
  initial: NoteVersion,
  saveText: (text: string, previous: NoteVersion) => Promise<string>,
): NoteDraft {
  const store = createStore<NoteDraftState>(() => ({
    text: initial?.text ?? "",
    stored: initial,
    status: "idle",
  }));
  // Saves run in sequence, so that the second one knows the id that the first one created.
  let lastSave = Promise.resolve();

  async function saveDraft(): Promise<void> {
    const { text, stored, status } = store.getState();
    if (status !== "saving" && status !== "failed") return;
    if (!stored && text.trim() === "") return store.setState({ status: "idle" });
    try {
      const id = await saveText(text, stored);
      store.setState((state) => ({
        stored: { id, text },
        status: state.text === text ? "saved" : state.status,
      }));
    } catch {
      store.setState((state) => ({ status: state.status === "tooLong" ? "tooLong" : "failed" }));
    }
  }

  const flushText = (): Promise<void> => (lastSave = lastSave.then(saveDraft));
  const scheduleSave = debounce(flushText, SAVE_DELAY_MS, { maxWait: MAX_SAVE_DELAY_MS });

  return {
    store,
    flushText,
    receiveVersion(version) {
      if (store.getState().status === "idle") store.setState({ text: version.text, stored: version });
    },
    changeText(text) {
      store.setState({ text, status: text.length > MAX_NOTE_LENGTH ? "tooLong" : "saving" });
      void scheduleSave();
    },
  };
}
