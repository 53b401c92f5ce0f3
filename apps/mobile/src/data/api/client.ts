import { create, HttpStatusCode, isAxiosError, isCancel, type AxiosResponse } from "axios";

import { memoizePerServices } from "@/services";

import { getAuthStore } from "../auth-store";
import { ApiError } from "./errors";

export const REQUEST_TIMEOUT_MS = 15_000;

function findResponseError({ status, data, headers }: AxiosResponse): ApiError | null {
  if (status === 204 || status === 304) return null;
  if (status === HttpStatusCode.NetworkAuthenticationRequired) return new ApiError("offline", { status });
  if (status >= 500) return new ApiError("server", { status, code: data?.code });
  // axios leaves a body that is not JSON, such as a captive portal's page, as a string.
  if (typeof data !== "object" || data === null) return new ApiError("offline", { status });
  if (status < 300) return null;
  if (typeof data.code !== "string") return new ApiError("offline", { status });
  return new ApiError("rejected", {
    status,
    code: data.code,
    retryAfterSeconds: Number(headers["retry-after"]) || undefined,
  });
}

/** A JSON client whose requests reject with `ApiError`, unless they are cancelled. */
export const getApiClient = memoizePerServices((services) => {
  const authStore = getAuthStore(services);
  const client = create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  client.interceptors.request.use((config) => {
    if (!services.network.isOnline()) throw new ApiError("offline");
    const { accessToken } = authStore.getState();
    if (accessToken) config.headers.Authorization ??= `Bearer ${accessToken}`;
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      const error = findResponseError(response);
      if (!error) return response;
      const isCurrentToken =
        response.config.headers.Authorization === `Bearer ${authStore.getState().accessToken}`;
      if (response.status === 401 && error.details.code === "unauthorized" && isCurrentToken)
        authStore.setState({ accessToken: null, hasExpired: true });
      throw error;
    },
    (error: unknown) => {
      throw isAxiosError(error) && !isCancel(error) ? new ApiError("offline") : error;
    },
  );
  return client;
});
