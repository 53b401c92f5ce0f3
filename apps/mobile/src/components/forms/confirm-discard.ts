import { t } from "i18next";

import type { Dialogs } from "../overlays/useDialogs";

export function confirmDiscard(dialogs: Dialogs): Promise<boolean> {
  return dialogs.confirmAction({
    title: t("common.discard.title"),
    message: t("common.discard.message"),
    confirmLabel: t("common.discard.confirm"),
    cancelLabel: t("common.discard.cancel"),
    isDestructive: true,
  });
}
