import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { IconTile, Text } from "@/components";
import { ITEM_KINDS, type ItemKind } from "@/domain/itinerary";
import { ITEM_KIND_VISUALS, playHaptic } from "@/theme";

export function KindField({
  value,
  onChange,
}: {
  value: ItemKind;
  onChange(kind: ItemKind): void;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label={t("itinerary.form.kind")} className="flex-row">
      {ITEM_KINDS.map((kind) => (
        <Pressable
          key={kind}
          testID={`item-kind-${kind}`}
          role="radio"
          aria-label={t(`itinerary.kinds.${kind}`)}
          aria-checked={kind === value}
          onPress={() => {
            playHaptic("selection");
            onChange(kind);
          }}
          className="shrink grow items-center gap-1.5 active:opacity-70"
        >
          <IconTile {...ITEM_KIND_VISUALS[kind]} size={50} isFilled={kind === value} />
          <Text
            variant="badge"
            weight={kind === value ? 700 : 500}
            color={kind === value ? "text" : "textSecondary"}
            numberOfLines={1}
          >
            {t(`itinerary.kinds.${kind}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
