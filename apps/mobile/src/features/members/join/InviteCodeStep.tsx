import { t } from "i18next";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { View } from "react-native";
import { z } from "zod";

import { Banner, FormScreen, SubmitButton, TextField } from "@/components";
import { useIsSignedIn } from "@/data/auth-store";
import { formatInviteCode, parseInviteCode } from "@/domain/codes";
import { PasteButton, StepIntro, useRequestField } from "@/features/auth";
import { useIsOnline } from "@/services";

const CODE_STYLE = { letterSpacing: 2 };

interface InviteCodeStepProps {
  linkedCode: string;
  submitCode(code: string): Promise<void>;
}

export function InviteCodeStep({ linkedCode, submitCode }: InviteCodeStepProps): ReactNode {
  const isOnline = useIsOnline();
  const isSignedIn = useIsSignedIn();
  const { inputProps, submission } = useRequestField({
    schema: z
      .string()
      .transform(parseInviteCode)
      .pipe(z.string(t("members.join.codeInvalid"))),
    initialValue: linkedCode,
    sendRequest: submitCode,
  });

  const submitLinkedCode = useEffectEvent(() => {
    if (linkedCode !== "" && isSignedIn) submission.submit();
  });
  useEffect(() => submitLinkedCode(), []);

  return (
    <FormScreen
      testID="join-screen"
      title={t("members.join.title")}
      submitButton={<SubmitButton title={t("auth.continue")} {...submission} />}
    >
      <StepIntro
        icon="ticket"
        title={t(linkedCode ? "members.join.linkTitle" : "members.join.codeTitle")}
        message={t(linkedCode ? "members.join.linkMessage" : "members.join.codeMessage")}
      />
      <TextField
        testID="join-code"
        label={t("members.invite.code")}
        hint={isSignedIn ? undefined : t("members.join.signInHint")}
        variant="title"
        style={CODE_STYLE}
        autoFocus={linkedCode === ""}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        {...inputProps}
      />
      <View className="flex-row">
        <PasteButton
          parseCode={parseInviteCode}
          onPaste={(code) => inputProps.onChangeText(formatInviteCode(code))}
        />
      </View>
      {!isOnline && (
        <Banner testID="join-offline" icon="cloud-offline-outline" message={t("members.join.offline")} />
      )}
    </FormScreen>
  );
}
