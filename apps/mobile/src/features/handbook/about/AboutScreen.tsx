import { RADII } from "@slowboat/tokens";
import Constants from "expo-constants";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Banner,
  Card,
  RowGroup,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  Text,
} from "@/components";
import { useCredits } from "@/data/content";
import { APP_ICON } from "@/theme";

import { LinkRow } from "../LinkRow";

const ICON_STYLE = { width: 76, height: 76, borderRadius: RADII.card };

function CreditList(): ReactNode {
  const { t } = useTranslation();
  const { data: credits, status, refetch } = useCredits();
  if (status === "loading") {
    return (
      <Skeleton>
        <SkeletonBlock className="h-64" />
      </Skeleton>
    );
  }
  if (!credits)
    return (
      <Banner
        testID="credits-unavailable"
        icon="cloud-offline"
        message={t("handbook.about.creditsUnavailable")}
        onPress={refetch}
      />
    );
  return (
    <RowGroup>
      {credits.map(({ name, usage, licence, url }) => (
        <LinkRow
          key={name}
          testID="credit"
          title={name}
          description={t("handbook.about.creditDetails", { usage, licence })}
          url={url}
        />
      ))}
    </RowGroup>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen testID="about-screen" title={t("handbook.about.screenTitle")}>
      <ScrollBody>
        <View className="items-center py-2">
          <Image source={APP_ICON} alt="" style={ICON_STYLE} />
          <Text variant="title" className="pt-2">
            {t("handbook.about.appName")}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t("handbook.about.version", { version: Constants.expoConfig?.version ?? "" })}
          </Text>
        </View>
        <Card className="gap-1 p-3.5">
          <Text variant="subheading">{t("handbook.about.contentTitle")}</Text>
          <Text variant="caption" color="textSecondary">
            {t("handbook.about.contentNote")}
          </Text>
        </Card>
        <SectionHeader variant="label" title={t("handbook.about.credits")} />
        <CreditList />
      </ScrollBody>
    </Screen>
  );
}
