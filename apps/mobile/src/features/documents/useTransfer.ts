import type { TripDocument } from "@/data/repositories/documents";
import { retryTransfer, useTransferProgress } from "@/data/sync";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

import { getTransferStatus, type TransferStatus } from "./transfer-status";

interface Transfer {
  status: TransferStatus;
  /** From 0 to 1. */
  progress: number;
  /** Resolves when the transfer queue is idle. */
  retry(): Promise<void>;
}

export function useTransfer(document: TripDocument): Transfer {
  const services = useServices();
  const { trip } = useCurrentTrip();
  const progress = useTransferProgress(document.id);
  return {
    status: getTransferStatus(document, trip, progress),
    progress: progress ?? 0,
    retry: () => retryTransfer(services, document),
  };
}
