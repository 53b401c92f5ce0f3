import { t } from "i18next";
import type { ReactNode } from "react";
import { z } from "zod";

import { Banner, FormScreen, SubmitButton, TextField } from "@/components";
import { useIsOnline } from "@/services";

import { StepIntro } from "../StepIntro";
import { useRequestField } from "../useRequestField";
import type { SignInReason } from "./sign-in-request";

interface EmailStepProps {
  reason: SignInReason;
  initialEmail: string;
  submitEmail(email: string): Promise<void>;
}

export function EmailStep({ reason, initialEmail, submitEmail }: EmailStepProps): ReactNode {
  const isOnline = useIsOnline();
  const { inputProps, submission } = useRequestField({
    schema: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.email(t("auth.email.invalid"))),
    initialValue: initialEmail,
    sendRequest: submitEmail,
  });

  return (
    <FormScreen
      testID="sign-in-screen"
      title={t("auth.title")}
      submitButton={<SubmitButton title={t("auth.email.submit")} {...submission} />}
    >
      <StepIntro
        icon="mail"
        title={t(`auth.reasons.${reason}.title`)}
        message={t(`auth.reasons.${reason}.message`)}
      />
      <TextField
        testID="sign-in-email"
        label={t("auth.email.label")}
        placeholder={t("auth.email.placeholder")}
        hint={t("auth.email.hint")}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        {...inputProps}
      />
      {!isOnline && (
        <Banner testID="sign-in-offline" icon="cloud-offline-outline" message={t("auth.offline")} />
      )}
    </FormScreen>
  );
}
