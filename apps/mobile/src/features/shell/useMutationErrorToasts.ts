import { useQueryClient } from "@tanstack/react-query";
import { t } from "i18next";
import { useEffect } from "react";

import { useDialogs } from "@/components";
import { ApiError } from "@/data/api";
import { getApiErrorMessage } from "@/data/api/error-message";

const STORAGE_FULL_PATTERN = /disk is full|no space left|ENOSPC|out of space|enough space/i;

function getErrorMessage(error: Error): string {
  if (error instanceof ApiError) return getApiErrorMessage(error);
  // Drizzle puts SQLite's message in `cause`.
  const isStorageFull = STORAGE_FULL_PATTERN.test(String(error.cause ?? error));
  return t(isStorageFull ? "common.errors.storageFull" : "common.errors.saveFailed");
}

export function useMutationErrorToasts(): void {
  const queryClient = useQueryClient();
  const { showToast } = useDialogs();

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== "updated" || event.action.type !== "error" || event.mutation.meta?.handlesError)
          return;
        showToast(getErrorMessage(event.action.error));
      }),
    [queryClient, showToast],
  );
}
