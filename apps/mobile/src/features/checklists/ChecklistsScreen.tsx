import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, EmptyState, QueryView } from "@/components";
import { useLocalQuery } from "@/data/queries";
import { useCurrentTrip } from "@/features/trips";

import { ChecklistAccordion } from "./ChecklistAccordion";
import { buildChecklistsQuery } from "./queries";

export function ChecklistsScreen(): ReactNode {
  const { t } = useTranslation();
  const { trip, isReadOnly } = useCurrentTrip();
  const query = useLocalQuery(buildChecklistsQuery(trip.id));
  const openListForm = (): void => router.push(`/trips/${trip.id}/checklist/new`);

  return (
    <View testID="checklists-screen" className="flex-1">
      <QueryView query={query}>
        {(lists) =>
          lists.length > 0 ? (
            <ChecklistAccordion lists={lists} onCreateList={openListForm} />
          ) : (
            <EmptyState
              illustration="no-checklists"
              title={t("checklists.empty.title")}
              message={t(isReadOnly ? "trips.readOnlyEmpty" : "checklists.empty.message")}
            >
              {!isReadOnly && (
                <Button
                  testID="new-checklist"
                  icon="add"
                  title={t("checklists.newList")}
                  onPress={openListForm}
                />
              )}
            </EmptyState>
          )
        }
      </QueryView>
    </View>
  );
}
