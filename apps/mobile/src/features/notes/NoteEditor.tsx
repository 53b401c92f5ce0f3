import { t } from "i18next";
import { useEffect, useState, type ReactNode } from "react";
import { AppState, ScrollView, View } from "react-native";
import { useStore } from "zustand";

import {
  Banner,
  BottomBar,
  Button,
  Icon,
  IconButton,
  KeyboardInsetView,
  navigateBack,
  Screen,
  Text,
  TextInput,
  useDialogs,
  useDiscardGuard,
} from "@/components";
import { deleteRecords, notes } from "@/data/database";
import { useLocalMutation } from "@/data/mutations";
import { MAX_NOTE_LENGTH, saveNote, type Note, type NoteEdit } from "@/data/repositories/notes";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

import { createNoteDraft } from "./note-draft";
import { splitNoteText } from "./note-text";

const PAGE_CLASS_NAME = "flex-1 rounded-card border border-border bg-surface";

interface NoteEditorProps {
  /** The note as it was opened; null for a new note. */
  note: Note | null;
  /** The stored version, which sync can change. */
  latestNote?: Note;
}

export function NoteEditor({ note, latestNote }: NoteEditorProps): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const dialogs = useDialogs();
  const { getInstallationId } = useServices();
  const saving = useLocalMutation((context, edit: Omit<NoteEdit, "installationId">) =>
    saveNote(context, { ...edit, installationId: getInstallationId() }),
  );
  const deletion = useLocalMutation((context, id: string) => deleteRecords(context, notes, trip.id, [id]));
  const author = { tripId: trip.id, editedBy: trip.selfMemberId };
  const [draft] = useState(() =>
    createNoteDraft(note, (text, previous) => saving.mutateAsync({ ...author, text, previous })),
  );
  const { text, stored, status } = useStore(draft.store);
  const isUnsaved = status === "failed" || status === "tooLong";

  useDiscardGuard(isUnsaved);
  useEffect(() => {
    if (latestNote) draft.receiveVersion(latestNote);
  }, [draft, latestNote]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", draft.flushText);
    return () => {
      subscription.remove();
      void draft.flushText();
    };
  }, [draft]);

  async function deleteNote(): Promise<void> {
    await draft.flushText();
    const version = draft.store.getState().stored;
    if (!version) return;
    deletion.mutate(version.id, {
      onSuccess() {
        navigateBack();
        dialogs.showUndoToast(splitNoteText(version.text).title, () =>
          saving.mutate({ ...author, text: version.text, previous: null }),
        );
      },
    });
  }

  return (
    <Screen
      testID="note-screen"
      title={t("notes.title")}
      actions={
        stored &&
        !isReadOnly && (
          <IconButton
            testID="delete-note"
            icon="trash-outline"
            label={t("notes.delete")}
            onPress={deleteNote}
          />
        )
      }
    >
      <KeyboardInsetView>
        <View className="flex-1 gap-3 px-gutter pb-3 pt-1">
          {note?.isConflictCopy && (
            <Banner testID="note-conflict" icon="git-branch-outline" message={t("notes.conflictMessage")} />
          )}
          {isReadOnly ? (
            // Android does not scroll a read-only input.
            <ScrollView className={PAGE_CLASS_NAME} contentContainerClassName="p-4">
              <Text testID="note-text" selectable>
                {text}
              </Text>
            </ScrollView>
          ) : (
            <TextInput
              testID="note-text"
              label={t("notes.title")}
              placeholder={t("notes.placeholder")}
              multiline
              autoFocus={note === null}
              value={text}
              onChangeText={draft.changeText}
              className={`${PAGE_CLASS_NAME} p-4`}
            />
          )}
          {status === "failed" && (
            <Banner
              testID="note-error"
              tone="danger"
              icon="alert-circle"
              message={t("notes.saveFailed")}
              onPress={draft.flushText}
            />
          )}
          {status === "tooLong" && (
            <Banner
              testID="note-error"
              tone="danger"
              icon="alert-circle"
              message={t("notes.tooLong", { count: text.length - MAX_NOTE_LENGTH })}
            />
          )}
        </View>
        <BottomBar>
          {status === "saved" && <Icon name="checkmark-circle" size={18} color="success" />}
          <Text variant="caption" color="textSecondary" className="flex-1">
            {isUnsaved || isReadOnly ? "" : t(`notes.statuses.${status}`)}
          </Text>
          <Button testID="note-done" title={t("common.done")} onPress={navigateBack} className="min-w-28" />
        </BottomBar>
      </KeyboardInsetView>
    </Screen>
  );
}
