import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, Card, IconTile, ListRow, Text, useDialogs } from "@/components";
import type { ApiSchemas } from "@/data/api";
import { useLocalMutation } from "@/data/mutations";
import { discardRejectedChange, retryRejectedChange, type RejectedChange } from "@/data/sync";
import type { IconName } from "@/theme";

const REJECTION_CODES: ApiSchemas["RejectionCode"][] = [
  "invalid",
  "typeChanged",
  "forbidden",
  "baseCurrencyLocked",
];

/** `path` is the trip's screen on which the record is edited. */
const RECORD_LOCATIONS = {
  trip: { path: "edit", icon: "map" },
  member: { path: "members", icon: "person" },
  day: { path: "itinerary", icon: "calendar" },
  item: { path: "itinerary", icon: "location" },
  expense: { path: "expenses", icon: "wallet" },
  personalExpense: { path: "expenses", icon: "wallet" },
  settlement: { path: "expenses", icon: "swap-horizontal" },
  document: { path: "documents", icon: "document" },
  checklist: { path: "checklists", icon: "list" },
  personalChecklist: { path: "checklists", icon: "list" },
  checklistItem: { path: "checklists", icon: "checkbox" },
  personalChecklistItem: { path: "checklists", icon: "checkbox" },
  note: { path: "notes", icon: "document-text" },
} as const satisfies Record<RejectedChange["type"], { path: string; icon: IconName }>;

export function RejectedChangeCard({ change }: { change: RejectedChange }): ReactNode {
  const { confirmAction } = useDialogs();
  const retry = useLocalMutation(retryRejectedChange);
  const discard = useLocalMutation(discardRejectedChange);
  const { path, icon } = RECORD_LOCATIONS[change.type];
  const typeName = t(`sync.recordTypes.${change.type}`);
  const code = REJECTION_CODES.find((knownCode) => knownCode === change.code) ?? "invalid";

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("sync.rejected.discardTitle"),
      message: t("sync.rejected.discardMessage"),
      confirmLabel: t("sync.rejected.discard"),
      isDestructive: true,
    });
    if (isConfirmed) discard.mutate(change);
  }

  return (
    <Card>
      <ListRow
        testID="rejected-change"
        title={change.label || typeName}
        subtitle={change.label ? typeName : undefined}
        leading={<IconTile icon={icon} color="danger" />}
        hasChevron
        onPress={() => router.dismissTo(`/trips/${change.tripId}/${path}`)}
      />
      <View className="gap-3 px-3.5 pb-3.5">
        <Text variant="caption">{t(`sync.rejected.reasons.${code}`)}</Text>
        <View className="flex-row gap-2.5">
          <Button
            testID="discard-change"
            title={t("sync.rejected.discard")}
            variant="destructive"
            size="small"
            onPress={confirmDiscard}
            className="flex-1"
          />
          <Button
            testID="retry-change"
            title={t("common.retry")}
            variant="secondary"
            size="small"
            onPress={() => retry.mutate(change)}
            className="flex-1"
          />
        </View>
      </View>
    </Card>
  );
}
