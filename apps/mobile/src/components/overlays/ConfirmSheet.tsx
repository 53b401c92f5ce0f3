import { t } from "i18next";
import type { ReactNode } from "react";

import { Button } from "../buttons/Button";
import { Sheet } from "./Sheet";

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: ConfirmOptions & { onClose(isConfirmed?: boolean): void }): ReactNode {
  return (
    <Sheet
      title={title}
      message={message}
      onClose={onClose}
      footer={
        <>
          <Button
            testID="confirm"
            title={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            onPress={() => onClose(true)}
          />
          <Button
            testID="cancel"
            title={cancelLabel ?? t("common.cancel")}
            variant="neutral"
            onPress={onClose}
          />
        </>
      }
    />
  );
}
