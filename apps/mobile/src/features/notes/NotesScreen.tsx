import { SCREEN_GUTTER } from "@slowboat/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import {
  Avatar,
  Badge,
  Button,
  EmptyState,
  FloatingButton,
  PressableCard,
  QueryView,
  Text,
  useListBottomPadding,
} from "@/components";
import type { Note } from "@/data/repositories/notes";
import { formatIsoDate } from "@/domain/dates";
import { getMemberLabel, useCurrentTrip } from "@/features/trips";
import { formatDate } from "@/i18n";

import { splitNoteText } from "./note-text";
import { useNotes } from "./useNotes";

function NoteCard({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation();
  const { trip, members } = useCurrentTrip();
  const { title, body } = splitNoteText(note.text);
  const editor = members.find((member) => member.id === note.editedBy);
  const name = editor && getMemberLabel(editor, trip);
  const date = formatDate(formatIsoDate(note.updatedAt));

  return (
    <PressableCard
      testID="note-card"
      onPress={() => router.push(`/trips/${trip.id}/note/${encodeURIComponent(note.id)}`)}
      className="mt-3 gap-1 p-4"
    >
      <Text variant="subheading" numberOfLines={2}>
        {title}
      </Text>
      {body !== "" && (
        <Text color="textSecondary" numberOfLines={3}>
          {body}
        </Text>
      )}
      <View className="flex-row items-center gap-2 pt-2">
        {editor && <Avatar person={editor} size={22} />}
        <Text variant="caption" color="textSecondary" numberOfLines={1} className="flex-1">
          {name ? t("notes.edited", { name, date }) : date}
        </Text>
        {note.isConflictCopy && <Badge label={t("notes.conflictCopy")} tone="warning" />}
      </View>
    </PressableCard>
  );
}

export function NotesScreen(): ReactNode {
  const { t } = useTranslation();
  const { trip, isReadOnly } = useCurrentTrip();
  const paddingBottom = useListBottomPadding();
  const newNoteProps = {
    testID: "new-note",
    title: t("notes.newNote"),
    onPress: () => router.push(`/trips/${trip.id}/note/new`),
  };

  return (
    <View testID="notes-screen" className="flex-1">
      <QueryView query={useNotes()}>
        {(notes) =>
          notes.length === 0 ? (
            <EmptyState
              illustration="no-notes"
              title={t("notes.empty.title")}
              message={t(isReadOnly ? "trips.readOnlyEmpty" : "notes.empty.message")}
            >
              {!isReadOnly && <Button icon="add" {...newNoteProps} />}
            </EmptyState>
          ) : (
            <>
              <FlatList
                data={notes}
                initialNumToRender={6}
                renderItem={({ item }) => <NoteCard note={item} />}
                contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom }}
              />
              {!isReadOnly && <FloatingButton {...newNoteProps} />}
            </>
          )
        }
      </QueryView>
    </View>
  );
}
