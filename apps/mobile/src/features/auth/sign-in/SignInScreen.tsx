import { useLocalSearchParams, useNavigation } from "expo-router";
import { useState, type ReactNode } from "react";

import { navigateBack } from "@/components";
import {
  requestEmailCode,
  saveDisplayName,
  startSession,
  verifyEmailCode,
  type Credentials,
} from "@/data/accounts/account";
import { useAuthState } from "@/data/auth-store";
import { useServices } from "@/services";
import { playHaptic } from "@/theme";

import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";
import { NameStep } from "./NameStep";
import { SIGN_IN_REASONS, useResumeOnClose } from "./sign-in-request";
import { useAccountSwitchConfirmation } from "./useAccountSwitchConfirmation";

type Step = { name: "email" | "code"; email: string } | { name: "displayName"; accessToken: string };

export function SignInScreen(): ReactNode {
  const services = useServices();
  const navigation = useNavigation();
  const params = useLocalSearchParams();
  const previousEmail = useAuthState(({ account }) => account?.email ?? "");
  const confirmAccountSwitch = useAccountSwitchConfirmation();
  const [step, setStep] = useState<Step>({ name: "email", email: previousEmail });
  useResumeOnClose();

  async function submitEmail(email: string): Promise<void> {
    if (!(await confirmAccountSwitch(email))) return;
    await requestEmailCode(services, email);
    setStep({ name: "code", email });
  }

  /** A session starts only once the account has a name, so that no trip is shared without one. */
  async function acceptCredentials({ accessToken, user }: Credentials): Promise<void> {
    if (user.displayName === null) return setStep({ name: "displayName", accessToken });
    await startSession(services, { accessToken, user });
    playHaptic("success");
    // The traveller can close the screen while the request is in flight.
    if (navigation.isFocused()) navigateBack();
  }

  switch (step.name) {
    case "email":
      return (
        <EmailStep
          reason={SIGN_IN_REASONS.find((reason) => reason === params.reason) ?? "general"}
          initialEmail={step.email}
          submitEmail={submitEmail}
        />
      );
    case "code":
      return (
        <CodeStep
          email={step.email}
          submitCode={async (code) =>
            acceptCredentials(await verifyEmailCode(services, { email: step.email, code }))
          }
          resendCode={() => requestEmailCode(services, step.email)}
          onChangeEmail={() => setStep({ name: "email", email: step.email })}
        />
      );
    case "displayName": {
      const { accessToken } = step;
      return (
        <NameStep
          submitName={async (name) =>
            acceptCredentials({ accessToken, user: await saveDisplayName(services, name, accessToken) })
          }
        />
      );
    }
  }
}
