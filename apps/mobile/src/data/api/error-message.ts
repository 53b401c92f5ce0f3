import { t } from "i18next";

import { sync } from "@/i18n/en";

import type { ApiError } from "./errors";

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3_600;

type ErrorCode = keyof typeof sync.errors;

const isTranslatedCode = (code: string): code is ErrorCode => Object.hasOwn(sync.errors, code);

function getRateLimitMessage(retryAfterSeconds: number): string {
  return retryAfterSeconds > SECONDS_PER_HOUR
    ? t("sync.retryInHours", { count: Math.ceil(retryAfterSeconds / SECONDS_PER_HOUR) })
    : t("sync.retryInMinutes", { count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE) });
}

/** Returns the text that the traveller sees for `error`. A code from a newer server gets a general message. */
export function getApiErrorMessage({ kind, details: { code, retryAfterSeconds } }: ApiError): string {
  if (code === "rateLimited" && retryAfterSeconds) return getRateLimitMessage(retryAfterSeconds);
  if (code && isTranslatedCode(code)) return t(`sync.errors.${code}`);
  return t(kind === "rejected" ? "common.errors.saveFailed" : `common.errors.${kind}`);
}
