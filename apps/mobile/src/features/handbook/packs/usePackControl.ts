import { t } from "i18next";

import { useDialogs } from "@/components";
import {
  getPackDownloads,
  useDeletePack,
  useDownloadPack,
  usePackStatus,
  type PackStatus,
} from "@/data/content";
import { useServices } from "@/services";
import { playHaptic } from "@/theme";

export interface PackControl extends PackStatus {
  country: string;
  stateLabel: string;
  actionLabel: string;
  /** Downloads, stops, updates or removes the pack, depending on its state. */
  runAction(): void;
  confirmRemoval(): Promise<void>;
}

export function usePackControl(country: string, name: string): PackControl {
  const { confirmAction } = useDialogs();
  const { cancelDownload } = getPackDownloads(useServices());
  const status = usePackStatus(country);
  const downloadPack = useDownloadPack().mutate;
  const deletePack = useDeletePack().mutate;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("handbook.pack.remove.title", { name }),
      message: t("handbook.pack.remove.message"),
      confirmLabel: t("handbook.pack.remove.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) deletePack(country);
  }

  return {
    ...status,
    country,
    stateLabel: t(`handbook.pack.states.${status.state}`, { percentage: Math.floor(status.ratio * 100) }),
    actionLabel: t(`handbook.pack.actions.${status.state}`, { name }),
    confirmRemoval,
    runAction() {
      playHaptic("selection");
      if (status.state === "saved") void confirmRemoval();
      else if (status.state === "downloading") cancelDownload(country);
      else downloadPack(country);
    },
  };
}
