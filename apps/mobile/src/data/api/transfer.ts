import { isCancel, type AxiosProgressEvent, type AxiosRequestConfig, type AxiosResponse } from "axios";
import debounce from "lodash.debounce";

import type { Services } from "@/services";

import { getApiClient, REQUEST_TIMEOUT_MS } from "./client";
import { ApiError } from "./errors";

export interface TransferOptions {
  direction: "upload" | "download";
  onProgress(transferredBytes: number): void;
  signal?: AbortSignal;
}

/** A transfer has no time limit, but fails as offline after `REQUEST_TIMEOUT_MS` without progress. */
export async function sendTransferRequest<Data>(
  services: Services,
  config: AxiosRequestConfig,
  { direction, onProgress, signal }: TransferOptions,
): Promise<AxiosResponse<Data>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const restartTimeout = debounce(abortRequest, REQUEST_TIMEOUT_MS);
  let isSettled = false;

  function handleProgress({ loaded }: AxiosProgressEvent): void {
    // axios throttles progress events, so the last one can follow the response.
    if (isSettled) return;
    restartTimeout();
    onProgress(loaded);
  }

  signal?.addEventListener("abort", abortRequest);
  restartTimeout();
  try {
    return await getApiClient(services).request<Data>({
      ...config,
      timeout: 0,
      signal: controller.signal,
      [direction === "upload" ? "onUploadProgress" : "onDownloadProgress"]: handleProgress,
    });
  } catch (error) {
    throw isCancel(error) && !signal?.aborted ? new ApiError("offline") : error;
  } finally {
    isSettled = true;
    restartTimeout.cancel();
    signal?.removeEventListener("abort", abortRequest);
  }
}
