import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, Card, QueryView, Screen, SectionHeader, Text, useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { dismissFinding, restoreFinding } from "@/data/repositories/trip-validation";
import { RemindersRow } from "@/features/reminders";
import { useCurrentTrip } from "@/features/trips";

import { FindingCard } from "./FindingCard";
import { NoFindings } from "./NoFindings";
import { useFindingActions } from "./useFindingActions";
import { useTripCheck, type TripCheck } from "./useTripCheck";
import { VisaDaysCard } from "./visa/VisaDaysCard";

const INITIAL_ROW_COUNT = 5;

function FindingList({ check }: { check: TripCheck }): ReactNode {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  const { showToast } = useDialogs();
  const { bottom } = useSafeAreaInsets();
  const getAction = useFindingActions(check.missingMapAreas);
  const [areDismissedShown, setAreDismissedShown] = useState(false);
  const { findings, dismissedFindings, visaStays } = check;

  const restoration = useLocalMutation((context, findingId: string) =>
    restoreFinding(context, trip.id, findingId),
  );
  const dismissal = useLocalMutation(
    (context, findingId: string) => dismissFinding(context, trip.id, findingId),
    {
      onSuccess: (_, findingId) =>
        showToast(t("tripCheck.dismissedToast"), {
          label: t("common.undo"),
          onPress: () => restoration.mutate(findingId),
        }),
    },
  );

  return (
    <FlatList
      data={areDismissedShown ? [...findings, ...dismissedFindings] : findings}
      keyExtractor={({ id }) => id}
      initialNumToRender={INITIAL_ROW_COUNT}
      contentContainerClassName="gap-3 px-gutter pt-1"
      ListHeaderComponent={
        <View className="-mb-1.5 gap-3">
          {visaStays.length > 0 && <VisaDaysCard stays={visaStays} guides={check.guides} />}
          {findings.length > 0 ? (
            <SectionHeader title={t("tripCheck.count", { count: findings.length })} />
          ) : (
            <NoFindings isPlanEmpty={check.isPlanEmpty} />
          )}
        </View>
      }
      renderItem={({ item: finding, index }) => {
        const isDismissed = index >= findings.length;
        return (
          <FindingCard
            finding={finding}
            action={isDismissed ? null : getAction(finding)}
            isDismissed={isDismissed}
            onToggleDismissal={() => (isDismissed ? restoration : dismissal).mutate(finding.id)}
          />
        );
      }}
      ListFooterComponent={
        <View className="mb-3 gap-3" style={{ paddingBottom: bottom }}>
          {dismissedFindings.length > 0 && (
            <Button
              testID="toggle-dismissed"
              variant="ghost"
              size="small"
              title={
                areDismissedShown
                  ? t("tripCheck.hideDismissed")
                  : t("tripCheck.showDismissed", { count: dismissedFindings.length })
              }
              onPress={() => setAreDismissedShown(!areDismissedShown)}
            />
          )}
          <Card>
            <RemindersRow />
          </Card>
          <Text variant="caption" color="textSecondary" className="px-6 text-center">
            {t("tripCheck.disclaimer")}
          </Text>
        </View>
      }
    />
  );
}

export function TripCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTripCheck(useCurrentTrip().trip);
  return (
    <Screen testID="trip-check-screen" title={t("tripCheck.title")}>
      <QueryView query={query}>{(check) => <FindingList check={check} />}</QueryView>
    </Screen>
  );
}
