import { router } from "expo-router";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CoverHeader, IconButton, TabStrip, Text } from "@/components";
import type { Guide } from "@/data/content";
import { GUIDE_SECTIONS, type GuideSection } from "@/domain/guides";

import { PackButton, PackIndicator } from "../packs/PackButton";
import { usePackControl } from "../packs/usePackControl";

const EXPANDED_HEIGHT = 176;
const COMPACT_HEIGHT = 56;

/** The scroll offset at which the visible part of the expanded header is as tall as the compact one. */
export const COLLAPSE_OFFSET = EXPANDED_HEIGHT - COMPACT_HEIGHT;

function GuideTitle({ guide }: { guide: Guide }): ReactNode {
  const control = usePackControl(guide.country, guide.name);
  return (
    <View className="min-h-touch flex-row flex-wrap-reverse items-center justify-between gap-x-2">
      <Text role="heading" variant="display" color="onCover">
        {guide.name}
      </Text>
      <PackButton control={control}>
        <View className="flex-row items-center gap-1.5 rounded-pill bg-scrim/70 p-1 pr-3">
          <PackIndicator state={control.state} ratio={control.ratio} />
          <Text variant="badge" color="onCover">
            {control.state === "missing" ? t("handbook.pack.save") : control.stateLabel}
          </Text>
        </View>
      </PackButton>
    </View>
  );
}

interface GuideHeaderProps {
  guide: Guide;
  section: GuideSection;
  isCompact?: boolean;
  onSectionChange(section: GuideSection): void;
}

export function GuideHeader({ guide, section, isCompact, onSectionChange }: GuideHeaderProps): ReactNode {
  const searchButton = (
    <IconButton
      testID="search-guides"
      icon="search"
      variant="cover"
      label={t("handbook.search.title")}
      onPress={() => router.push(`/guides/search?country=${guide.country}`)}
    />
  );
  return (
    <>
      {isCompact ? (
        <CoverHeader cover={guide.cover} position="bottom" title={guide.name} actions={searchButton} />
      ) : (
        <CoverHeader cover={guide.cover} position="bottom" height={EXPANDED_HEIGHT} actions={searchButton}>
          <GuideTitle guide={guide} />
        </CoverHeader>
      )}
      <TabStrip
        testID="guide-section"
        options={GUIDE_SECTIONS.map((value) => ({ value, label: t(`handbook.guide.sections.${value}`) }))}
        value={section}
        onChange={onSectionChange}
      />
    </>
  );
}
