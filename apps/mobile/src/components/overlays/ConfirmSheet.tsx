import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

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
  const { t } = useTranslation();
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
