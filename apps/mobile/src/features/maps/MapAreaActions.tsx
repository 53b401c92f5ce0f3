import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton, ProgressBar, Text, useDialogs } from "@/components";
import { formatFileSize } from "@/i18n";
import { useServices, type MapArea } from "@/services";

import { useDownloadMapAreas } from "./map-area-hooks";
import { getMapAreaStore, type MapAreaEntry } from "./map-area-store";

const STATUS_COLORS = { downloading: "textSecondary", saved: "success", failed: "danger" } as const;

export function MapAreaStatus({ entry: { status, ratio, sizeBytes } }: { entry: MapAreaEntry }): ReactNode {
  const text = t(`maps.areas.${status}`, {
    percentage: Math.round(ratio * 100),
    size: formatFileSize(sizeBytes),
  });
  return (
    <View className="gap-1.5">
      <Text variant="caption" color={STATUS_COLORS[status]} tabular>
        {text}
      </Text>
      {status === "downloading" && <ProgressBar label={text} ratio={ratio} />}
    </View>
  );
}

/** The buttons that download, cancel, retry or delete `area`. */
export function MapAreaActions({ area, entry }: { area: MapArea; entry?: MapAreaEntry }): ReactNode {
  const { confirmAction } = useDialogs();
  const download = useDownloadMapAreas();
  const deletion = useMutation({ mutationFn: getMapAreaStore(useServices()).deleteArea });
  const { id, name } = area;

  async function confirmDeletion({ status, sizeBytes }: MapAreaEntry): Promise<void> {
    const isConfirmed =
      status !== "saved" ||
      (await confirmAction({
        title: t("maps.areas.deleteTitle", { name }),
        message: t("maps.areas.deleteMessage", { size: formatFileSize(sizeBytes) }),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      }));
    if (isConfirmed) deletion.mutate(id);
  }

  return (
    <>
      {(!entry || entry.status === "failed") && (
        <IconButton
          testID={`map-download-${id}`}
          icon={entry ? "refresh" : "arrow-down"}
          label={t(entry ? "maps.areas.retry" : "maps.areas.download", { name })}
          onPress={() => download.mutate([area])}
        />
      )}
      {entry && (
        <IconButton
          testID={`map-delete-${id}`}
          icon={entry.status === "downloading" ? "stop-circle-outline" : "trash-outline"}
          label={t(entry.status === "downloading" ? "maps.areas.cancel" : "maps.areas.delete", { name })}
          variant="plain"
          isDisabled={deletion.isPending}
          onPress={() => void confirmDeletion(entry)}
        />
      )}
    </>
  );
}
