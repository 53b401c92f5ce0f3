import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "@/components";
import { usePreference } from "@/data/preferences";
import { ThemeProvider } from "@/theme";

export function CrashScreen({ retry }: Pick<ErrorBoundaryProps, "retry">): ReactNode {
  const { t } = useTranslation();
  const [appearance] = usePreference("appearance");
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeProvider appearance={appearance}>
      <ErrorState title={t("common.crash.title")} message={t("common.crash.message")} onRetry={retry} />
    </ThemeProvider>
  );
}
