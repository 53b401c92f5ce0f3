import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import {
  Button,
  EmptyState,
  navigateBack,
  QueryView,
  Screen,
  Text,
  useListBottomPadding,
} from "@/components";
import { useRejectedChanges } from "@/data/sync";
import { useCurrentTrip } from "@/features/trips";

import { RejectedChangeCard } from "./RejectedChangeCard";

export function RejectedChangesScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useRejectedChanges(useCurrentTrip().trip.id);
  const bottomPadding = useListBottomPadding();

  return (
    <Screen testID="rejected-changes-screen" title={t("sync.rejected.title")}>
      <QueryView query={query}>
        {(changes) =>
          changes.length === 0 ? (
            <EmptyState
              illustration="all-settled"
              title={t("sync.rejected.emptyTitle")}
              message={t("sync.rejected.emptyMessage")}
            >
              <Button testID="back-to-trip" title={t("sync.rejected.backToTrip")} onPress={navigateBack} />
            </EmptyState>
          ) : (
            <FlatList
              data={changes}
              keyExtractor={({ id }) => id}
              contentContainerClassName="gap-3 px-gutter"
              ListHeaderComponent={
                <Text color="textSecondary" className="pb-1">
                  {t("sync.rejected.intro")}
                </Text>
              }
              ListFooterComponent={<View style={{ height: bottomPadding }} />}
              renderItem={({ item }) => <RejectedChangeCard change={item} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
