import { Image } from "expo-image";
import { t } from "i18next";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { ILLUSTRATIONS, type IllustrationName } from "@/theme";

import { Button } from "../buttons/Button";
import { Text } from "../Text";

/** The illustration takes only the spare height, so that the actions stay visible on a small phone. */
const ILLUSTRATION_STYLE = { flexGrow: 1, height: 110, maxHeight: 210 };

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  testID?: string;
  /** The actions, as `Button`s. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, testID, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      testID={testID}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow justify-center gap-2 px-9 pb-10 pt-4"
    >
      <Image source={ILLUSTRATIONS[illustration]} alt="" contentFit="contain" style={ILLUSTRATION_STYLE} />
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
      <View className="gap-2.5 pt-3">{children}</View>
    </ScrollView>
  );
}

export function ErrorState({
  title,
  message,
  onRetry,
}: {
  title?: string;
  message?: string;
  onRetry(): void;
}): ReactNode {
  return (
    <EmptyState
      testID="error-state"
      illustration="offline"
      title={title ?? t("common.errors.loadFailedTitle")}
      message={message ?? t("common.errors.loadFailedMessage")}
    >
      <Button testID="retry" title={t("common.retry")} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
