import { t } from "i18next";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { FlatList, View } from "react-native";

import { GroupedRow, SectionHeader, useListBottomPadding, LIST_WINDOWING_PROPS } from "@/components";
import type { TripDocument } from "@/data/repositories/documents";
import type { ItineraryItem } from "@/domain/itinerary";
import { useToday } from "@/services";

import { DocumentRow } from "./DocumentRow";
import { buildListEntries, type ListEntry } from "./list-entries";
import { TodayCard } from "./TodayCard";

export function DocumentList({
  documents,
  items,
}: {
  documents: TripDocument[];
  items: ItineraryItem[];
}): ReactNode {
  const today = useToday();
  const paddingBottom = useListBottomPadding();
  const entries = useMemo(() => buildListEntries(documents, items, today), [documents, items, today]);

  function renderEntry(entry: ListEntry, index: number): ReactElement {
    if (entry.kind === "card") return <TodayCard document={entry.document} item={entry.item} />;
    if (entry.kind === "header")
      return (
        <View className={`pb-2 ${entries[index - 1]?.kind === "row" ? "pt-3.5" : "pt-1.5"}`}>
          <SectionHeader title={t(`documents.sections.${entry.section}`)} variant="label" />
        </View>
      );
    return (
      <GroupedRow isFirst={entry.isFirst} isLast={entry.isLast}>
        <DocumentRow document={entry.document} item={entry.item} today={today} />
      </GroupedRow>
    );
  }

  return (
    <FlatList
      data={entries}
      keyExtractor={(entry) => entry.key}
      {...LIST_WINDOWING_PROPS}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item, index }) => <View className="px-gutter">{renderEntry(item, index)}</View>}
    />
  );
}
