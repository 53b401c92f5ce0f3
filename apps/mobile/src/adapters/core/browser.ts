import { openBrowserAsync, WebBrowserResultType } from "expo-web-browser";
import { AppState } from "react-native";

function waitUntilForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

export async function openBrowser(url: string): Promise<void> {
  const { type } = await openBrowserAsync(url);
  // iOS resolves when the browser closes; Android resolves with OPENED as soon as it opens.
  if (type === WebBrowserResultType.OPENED) await waitUntilForeground();
}
