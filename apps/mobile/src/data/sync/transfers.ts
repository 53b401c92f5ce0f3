import { and, eq, isNull, ne, or } from "drizzle-orm";
import { backOff } from "exponential-backoff";
import { createStore, useStore } from "zustand";

import { memoizePerServices, useServices, type Services } from "@/services";

import { ApiError, getApiClient, type ApiSchemas } from "../api";
import { documents, getDatabase, matchRecord, trips, type Connection, type RecordKey } from "../database";
import { storeFiles } from "../documents/stored-files";
import { matchUnsentFiles } from "./counts";
import { downloadFile, uploadFile, type DocumentRow, type ProgressListener } from "./file-requests";
import { findSession, isSessionCurrent, type Session } from "./session";
import { createSingleFlight } from "./single-flight";

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1_000;
const FAILED_DOWNLOAD_PAUSE_MS = 10 * 60_000;

/** `interrupted`: the server is unavailable or the device is signed out, which consumes no retry. */
type TransferOutcome = "completed" | "failed" | "interrupted";

const getTransferQueue = memoizePerServices((services) => ({
  progressStore: createStore<{ documentId: string | null; ratio: number }>(() => ({
    documentId: null,
    ratio: 0,
  })),
  /** By document id, the time before which a failed download is not repeated. */
  downloadResumeTimes: new Map<string, number>(),
  requestedIds: new Set<string>(),
  run: createSingleFlight((): Promise<void> => drainQueue(services)),
}));

/** Smallest first, so that tickets arrive before photos on a slow connection. */
async function listPendingDocuments(db: Connection, accountId: string): Promise<DocumentRow[]> {
  const needsUpload = and(matchUnsentFiles(), ne(documents.uploadState, "failed"));
  const needsDownload = and(
    eq(documents.deleted, false),
    eq(documents.isPrivate, false),
    isNull(documents.localPath),
  );
  const rows = await db
    .select({ document: documents })
    .from(documents)
    .innerJoin(trips, eq(trips.id, documents.tripId))
    .where(and(eq(trips.accountId, accountId), isNull(trips.readOnlyReason), or(needsUpload, needsDownload)))
    .orderBy(documents.sizeBytes);
  return rows.map(({ document }) => document);
}

async function setFileColumns(
  services: Services,
  key: RecordKey,
  columns: Partial<Pick<DocumentRow, "localPath" | "uploadState">>,
): Promise<void> {
  await getDatabase(services).write(({ db }) =>
    db.update(documents).set(columns).where(matchRecord(documents, key)),
  );
}

/** A failed transfer and an unavailable server raise the same errors, so a small request tells them apart. */
async function isServerAvailable(services: Services): Promise<boolean> {
  try {
    const { data } = await getApiClient(services).get<ApiSchemas["HealthResponse"]>("/health");
    // Some captive portals answer with JSON of their own.
    return data.status === "ok";
  } catch (error) {
    return isRefusal(error);
  }
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.kind === "rejected";
}

async function runWithRetries(session: Session, transfer: () => Promise<void>): Promise<TransferOutcome> {
  let isInterrupted = false;
  try {
    await backOff(transfer, {
      numOfAttempts: 1 + MAX_RETRY_COUNT,
      startingDelay: FIRST_RETRY_DELAY_MS,
      async retry(error: unknown) {
        isInterrupted =
          !isSessionCurrent(session) || !(isRefusal(error) || (await isServerAvailable(session.services)));
        return !isInterrupted && !isRefusal(error);
      },
    });
    return "completed";
  } catch {
    return isInterrupted ? "interrupted" : "failed";
  }
}

async function uploadDocument(
  session: Session,
  document: DocumentRow,
  path: string,
  onProgress: ProgressListener,
): Promise<TransferOutcome> {
  await setFileColumns(session.services, document, { uploadState: "uploading" });
  onProgress(0);
  const outcome = await runWithRetries(session, () => uploadFile(session, document, path, onProgress));
  const uploadState = ({ completed: "uploaded", failed: "failed", interrupted: "local" } as const)[outcome];
  await setFileColumns(session.services, document, { uploadState });
  return outcome;
}

async function downloadDocument(
  session: Session,
  document: DocumentRow,
  onProgress: ProgressListener,
): Promise<TransferOutcome> {
  const { services } = session;
  const outcome = await runWithRetries(session, async () => {
    const bytes = await downloadFile(session, document, onProgress);
    if (!bytes) return;
    await storeFiles(services, async (reservePath) => {
      const localPath = reservePath(document.mimeType);
      await services.fileStore.writeBytes(localPath, bytes);
      await setFileColumns(services, document, { localPath, uploadState: "uploaded" });
    });
  });
  if (outcome === "failed") {
    const resumeTime = services.getCurrentTime().getTime() + FAILED_DOWNLOAD_PAUSE_MS;
    getTransferQueue(services).downloadResumeTimes.set(document.id, resumeTime);
  }
  return outcome;
}

async function transferDocument(session: Session, document: DocumentRow): Promise<TransferOutcome> {
  const { progressStore } = getTransferQueue(session.services);
  const onProgress: ProgressListener = (transferredBytes) =>
    progressStore.setState({
      documentId: document.id,
      ratio: Math.min(transferredBytes / document.sizeBytes, 1),
    });
  try {
    return document.localPath === null
      ? await downloadDocument(session, document, onProgress)
      : await uploadDocument(session, document, document.localPath, onProgress);
  } finally {
    progressStore.setState({ documentId: null });
  }
}

async function findNextDocument(
  { services, accountId }: Session,
  attemptedIds: Set<string>,
): Promise<DocumentRow | undefined> {
  const { requestedIds, downloadResumeTimes } = getTransferQueue(services);
  const pending = await getDatabase(services).read((db) => listPendingDocuments(db, accountId));
  const now = services.getCurrentTime().getTime();
  return (
    pending.find(({ id }) => requestedIds.has(id)) ??
    pending.find(({ id }) => !attemptedIds.has(id) && now >= (downloadResumeTimes.get(id) ?? 0))
  );
}

async function drainQueue(services: Services): Promise<void> {
  const session = findSession(services);
  const attemptedIds = new Set<string>();
  while (session) {
    const document = await findNextDocument(session, attemptedIds);
    if (!document) return;
    attemptedIds.add(document.id);
    getTransferQueue(services).requestedIds.delete(document.id);
    if ((await transferDocument(session, document)) === "interrupted") return;
  }
}

/** Uploads and downloads the files of synced documents, one at a time. */
export function transferFiles(services: Services): Promise<void> {
  return getTransferQueue(services).run();
}

/** Puts a document's upload or download first in the queue, with its retries restored. Resolves when the queue is idle. */
export async function retryTransfer(services: Services, key: RecordKey): Promise<void> {
  getTransferQueue(services).requestedIds.add(key.id);
  await getDatabase(services).write(({ db }) =>
    db
      .update(documents)
      .set({ uploadState: "local" })
      .where(and(matchRecord(documents, key), eq(documents.uploadState, "failed"))),
  );
  await transferFiles(services);
}

/** Returns a ratio from 0 to 1 while the document's file is in transit, and otherwise null. */
export function useTransferProgress(documentId: string): number | null {
  const { progressStore } = getTransferQueue(useServices());
  return useStore(progressStore, (progress) => (progress.documentId === documentId ? progress.ratio : null));
}
