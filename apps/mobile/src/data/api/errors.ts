/**
 * `offline`: no answer from our server, which includes a timeout and a captive portal's page.
 * `server`: a 5xx status. `rejected`: our own 4xx answer, whose `code` names the cause.
 */
type ApiErrorKind = "offline" | "server" | "rejected";

interface ApiErrorDetails {
  status?: number;
  code?: string;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly details: ApiErrorDetails;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(`API request failed: kind=${kind} status=${details.status} code=${details.code}`);
    this.kind = kind;
    this.details = details;
  }
}

export function getApiErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.details.code : undefined;
}
