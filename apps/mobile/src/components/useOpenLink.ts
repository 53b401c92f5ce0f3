import { t } from "i18next";
import { useCallback } from "react";

import { useServices } from "@/services";

import { useDialogs } from "./overlays/useDialogs";

/** Returns a function that opens a web page in the in-app browser, or shows a toast with the reason why it cannot. */
export function useOpenLink(): (url: string) => void {
  const { network, openBrowser } = useServices();
  const { showToast } = useDialogs();
  return useCallback(
    (url) => {
      if (!network.isOnline()) showToast(t("handbook.link.offline"));
      else openBrowser(url).catch(() => showToast(t("handbook.link.failed")));
    },
    [network, openBrowser, showToast],
  );
}
