import { t } from "i18next";

import { useDialogs } from "@/components";
import type { Coordinates } from "@/domain/geo";
import { useServices } from "@/services";

export function useOpenDirections(): (target: Coordinates & { name: string }) => void {
  const { createDirectionsUrl, openExternalUrl } = useServices();
  const { showToast } = useDialogs();
  return (target) =>
    void openExternalUrl(createDirectionsUrl(target)).catch(() => showToast(t("maps.directionsFailed")));
}
