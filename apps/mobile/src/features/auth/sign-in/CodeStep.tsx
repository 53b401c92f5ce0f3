import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";

import { Button, FormScreen, SubmitButton } from "@/components";
import { EMAIL_CODE_LENGTH, extractEmailCode } from "@/domain/codes";

import { PasteButton } from "../PasteButton";
import { StepIntro } from "../StepIntro";
import { useRequestField } from "../useRequestField";
import { CodeInput } from "./CodeInput";
import { ResendButton } from "./ResendButton";

interface CodeStepProps {
  email: string;
  submitCode(code: string): Promise<void>;
  resendCode(): Promise<void>;
  onChangeEmail(): void;
}

export function CodeStep({ email, submitCode, resendCode, onChangeEmail }: CodeStepProps): ReactNode {
  const schema = z.string().length(EMAIL_CODE_LENGTH, t("auth.code.incomplete"));
  const { inputProps, submission } = useRequestField({ schema, sendRequest: submitCode });
  const { value } = inputProps;

  function setCode(code: string): void {
    inputProps.onChangeText(code);
    if (code.length === EMAIL_CODE_LENGTH) submission.submit();
  }

  function changeText(text: string): void {
    // Input after a complete, refused code starts a new code.
    const isRestart = value.length === EMAIL_CODE_LENGTH && text.startsWith(value);
    setCode(extractEmailCode(isRestart ? text.slice(EMAIL_CODE_LENGTH) : text));
  }

  async function replaceCode(): Promise<void> {
    await resendCode();
    setCode("");
  }

  return (
    <FormScreen
      testID="sign-in-screen"
      title={t("auth.title")}
      submitButton={<SubmitButton title={t("auth.continue")} {...submission} />}
    >
      <StepIntro
        icon="mail-unread"
        title={t("auth.code.title")}
        message={t("auth.code.message", { email })}
      />
      <CodeInput {...inputProps} onChangeText={changeText} />
      <View className="flex-row flex-wrap justify-between gap-2">
        <PasteButton
          parseCode={(text) => schema.safeParse(extractEmailCode(text)).data ?? null}
          onPaste={setCode}
        />
        <ResendButton resendCode={replaceCode} />
      </View>
      <Button
        testID="change-email"
        title={t("auth.code.changeEmail")}
        variant="neutral"
        size="small"
        onPress={onChangeEmail}
      />
    </FormScreen>
  );
}
