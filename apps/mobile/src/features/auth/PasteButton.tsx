import { getStringAsync } from "expo-clipboard";
import { t } from "i18next";
import type { ReactNode } from "react";

import { Button, useDialogs } from "@/components";

interface PasteButtonProps {
  /** Returns null if `text` contains no code. */
  parseCode(text: string): string | null;
  onPaste(code: string): void;
}

export function PasteButton({ parseCode, onPaste }: PasteButtonProps): ReactNode {
  const { showToast } = useDialogs();

  async function pasteCode(): Promise<void> {
    // A refused clipboard permission reads as an empty clipboard.
    const code = parseCode(await getStringAsync().catch(() => ""));
    if (code) onPaste(code);
    else showToast(t("auth.nothingToPaste"));
  }

  return (
    <Button
      testID="paste-code"
      title={t("auth.paste")}
      icon="clipboard-outline"
      variant="secondary"
      size="small"
      onPress={pasteCode}
    />
  );
}
