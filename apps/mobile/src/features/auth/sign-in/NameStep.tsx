import { t } from "i18next";
import type { ReactNode } from "react";
import { z } from "zod";

import { FormScreen, SubmitButton, TextField } from "@/components";
import { MAX_MEMBER_NAME_LENGTH } from "@/domain/trips";

import { StepIntro } from "../StepIntro";
import { useRequestField } from "../useRequestField";

export function NameStep({ submitName }: { submitName(name: string): Promise<void> }): ReactNode {
  const { inputProps, submission } = useRequestField({
    schema: z
      .string()
      .trim()
      .min(1, t("common.nameRequired"))
      .max(MAX_MEMBER_NAME_LENGTH, t("common.tooLong", { max: MAX_MEMBER_NAME_LENGTH })),
    sendRequest: submitName,
  });

  return (
    <FormScreen
      testID="sign-in-screen"
      title={t("auth.title")}
      submitButton={<SubmitButton title={t("auth.continue")} {...submission} />}
    >
      <StepIntro icon="happy" title={t("auth.name.title")} message={t("auth.name.message")} />
      <TextField
        testID="sign-in-name"
        label={t("auth.name.label")}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
        {...inputProps}
      />
    </FormScreen>
  );
}
