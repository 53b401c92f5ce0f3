import { t } from "i18next";
import { z } from "zod";

import { DOCUMENT_TYPES, MAX_DOCUMENT_TITLE_LENGTH } from "@/domain/documents";

export const documentSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, { error: () => t("documents.form.titleRequired") })
    .refine((title) => [...title].length <= MAX_DOCUMENT_TITLE_LENGTH, {
      error: () => t("common.tooLong", { max: MAX_DOCUMENT_TITLE_LENGTH }),
    }),
  type: z.enum(DOCUMENT_TYPES),
  isPrivate: z.boolean(),
  expiryDate: z.string().nullable(),
});

export type DocumentFormValues = z.infer<typeof documentSchema>;
