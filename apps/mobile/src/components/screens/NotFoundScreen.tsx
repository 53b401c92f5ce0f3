import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../buttons/Button";
import { EmptyState } from "../states/EmptyState";
import { Screen } from "./Screen";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen testID="not-found-screen" title="">
      <EmptyState
        illustration="no-results"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
      >
        <Button
          testID="not-found-trips"
          title={t("common.notFound.action")}
          onPress={() => router.dismissTo("/")}
        />
      </EmptyState>
    </Screen>
  );
}
