import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useTranslation } from "react-i18next";

import { useDialogs } from "../overlays/useDialogs";

export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await dialogs.confirmAction({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
