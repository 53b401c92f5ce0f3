import { t } from "i18next";
import type { z } from "zod";

/** Counts code points, as the server's record validation does. */
export function findLengthError(text: string | null | undefined, maxLength: number): string | undefined {
  if ([...(text ?? "")].length > maxLength) return t("common.tooLong", { max: maxLength });
}

/** Reports each message of `errors` at its field. A nested field's name is a dotted path. */
export function addFieldErrors(
  context: z.RefinementCtx,
  errors: Record<string, string | false | undefined>,
): void {
  for (const [field, message] of Object.entries(errors)) {
    if (message) context.addIssue({ code: "custom", path: field.split("."), message });
  }
}
