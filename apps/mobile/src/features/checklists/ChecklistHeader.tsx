import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, IconButton, IconTile, ListRow, ProgressBar } from "@/components";
import type { Checklist } from "@/data/repositories/checklists";
import { useCurrentTrip } from "@/features/trips";

import { CHECKLIST_VISUALS } from "./sources";
import { useChecklistMenu } from "./useChecklistMenu";
import { useExpandedList } from "./useExpandedList";

export function ChecklistHeader({ list, isExpanded }: { list: Checklist; isExpanded: boolean }): ReactNode {
  const { isReadOnly } = useCurrentTrip();
  const [, setExpandedId] = useExpandedList(list.tripId);
  const showMenu = useChecklistMenu(list);
  const itemCount = list.items.length;
  const doneCount = list.items.filter((item) => item.isDone).length;
  const progress =
    itemCount === 0
      ? t("checklists.noItems")
      : t(`checklists.progress.${list.kind}`, { doneCount, itemCount });

  return (
    <>
      <ListRow
        testID="checklist-header"
        title={list.title}
        subtitle={list.isPrivate ? `${progress} · ${t("common.onlyMe")}` : progress}
        leading={<IconTile {...CHECKLIST_VISUALS[list.kind]} />}
        trailing={!isExpanded && <Icon name="chevron-down" color="textSecondary" />}
        action={
          isExpanded &&
          !isReadOnly && (
            <IconButton
              testID="checklist-menu"
              icon="ellipsis-horizontal"
              variant="plain"
              label={t("common.optionsFor", { name: list.title })}
              onPress={showMenu}
            />
          )
        }
        onPress={() => setExpandedId(isExpanded ? null : list.id)}
      />
      <View className={`px-3.5 ${isExpanded ? "pb-1" : "pb-3.5"}`}>
        <ProgressBar label={progress} ratio={doneCount / Math.max(1, itemCount)} />
      </View>
    </>
  );
}
