import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, Chip, ChipRow, EmptyState, FloatingButton, QueryView } from "@/components";
import type { TripDocument } from "@/data/repositories/documents";
import { DOCUMENT_TYPES, type DocumentType } from "@/domain/documents";
import { useCurrentTrip, useItinerary } from "@/features/trips";

import { useAddDocument } from "../add/useAddDocument";
import { useTripDocuments } from "../queries";
import { DocumentList } from "./DocumentList";

const FILTERS = ["all", ...DOCUMENT_TYPES] as const;

export function DocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { trip, isReadOnly } = useCurrentTrip();
  const documentsQuery = useTripDocuments(trip.id);
  const itineraryQuery = useItinerary(trip.id);
  const addDocument = useAddDocument();
  const [filter, setFilter] = useState<DocumentType | "all">("all");

  async function addTripDocument(): Promise<void> {
    const id = await addDocument({ tripId: trip.id, type: filter === "all" ? undefined : filter });
    // The filter could hide the new document.
    if (id) setFilter("all");
  }

  function renderEmptyState(): ReactNode {
    return (
      <EmptyState
        illustration="no-documents"
        title={t("documents.empty.title")}
        message={t(isReadOnly ? "documents.empty.readOnlyMessage" : "documents.empty.message")}
      >
        {!isReadOnly && (
          <Button
            testID="add-document"
            title={t("documents.add.title")}
            icon="add"
            onPress={addTripDocument}
          />
        )}
      </EmptyState>
    );
  }

  function renderDocuments(documents: TripDocument[]): ReactNode {
    const matches = filter === "all" ? documents : documents.filter(({ type }) => type === filter);
    return (
      <View className="flex-1 pt-2">
        <ChipRow>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              testID={`document-filter-${value}`}
              label={t(`documents.filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
        {matches.length > 0 ? (
          <QueryView query={itineraryQuery}>
            {({ items }) => <DocumentList key={filter} documents={matches} items={items} />}
          </QueryView>
        ) : (
          <EmptyState
            illustration="no-results"
            title={t("documents.noMatches.title", { filter: t(`documents.filters.${filter}`) })}
            message={t("documents.noMatches.message")}
          >
            <Button
              testID="show-all-documents"
              variant="secondary"
              title={t("documents.noMatches.action")}
              onPress={() => setFilter("all")}
            />
          </EmptyState>
        )}
        {!isReadOnly && (
          <FloatingButton testID="add-document" title={t("common.add")} onPress={addTripDocument} />
        )}
      </View>
    );
  }

  return (
    <View testID="documents-screen" className="flex-1">
      <QueryView query={documentsQuery}>
        {(documents) => (documents.length === 0 ? renderEmptyState() : renderDocuments(documents))}
      </QueryView>
    </View>
  );
}
