import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { useEffect, useState, type ReactNode } from "react";

import { Button, Text, useDialogs } from "@/components";
import { useServices } from "@/services";

const RESEND_DELAY_MS = 30_000;
const MS_PER_SECOND = 1_000;

/** Shows a countdown after each code, because a new code invalidates the one in transit. */
export function ResendButton({ resendCode }: { resendCode(): Promise<void> }): ReactNode {
  const { getCurrentTime } = useServices();
  const { showToast } = useDialogs();
  const [sentAt, setSentAt] = useState(() => getCurrentTime().getTime());
  const [elapsedMs, setElapsedMs] = useState(0);
  const isWaiting = elapsedMs < RESEND_DELAY_MS;

  useEffect(() => {
    if (!isWaiting) return;
    const interval = setInterval(() => setElapsedMs(getCurrentTime().getTime() - sentAt), MS_PER_SECOND);
    return () => clearInterval(interval);
  }, [getCurrentTime, isWaiting, sentAt]);

  const request = useMutation({
    mutationFn: resendCode,
    onSuccess() {
      setSentAt(getCurrentTime().getTime());
      setElapsedMs(0);
      showToast(t("auth.code.resent"));
    },
  });

  if (isWaiting) {
    const seconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / MS_PER_SECOND);
    return (
      <Text variant="caption" color="textSecondary" tabular className="self-center px-1">
        {t("auth.code.resendIn", { seconds })}
      </Text>
    );
  }
  return (
    <Button
      testID="resend-code"
      title={t("auth.code.resend")}
      variant="ghost"
      size="small"
      isLoading={request.isPending}
      onPress={request.mutate}
    />
  );
}
