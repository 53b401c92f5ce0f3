import { MIN_TOUCH_TARGET } from "@slowboat/tokens";
import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { playHaptic, useTheme } from "@/theme";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { BADGE_OVERHANG, type Marker } from "./markers";

const TARGET_CLASS_NAME = "h-touch w-touch items-center justify-center";

function MarkerDisc({ marker: { kind, pin, members, diameter } }: { marker: Marker }): ReactNode {
  const { colors } = useTheme();
  const color = colors[pin.color ?? "primary"];
  return (
    <View
      className="items-center justify-center rounded-pill"
      style={[
        { width: diameter, height: diameter },
        kind === "stop"
          ? { borderWidth: 3.5, borderColor: color, backgroundColor: colors.surface }
          : {
              borderWidth: 2,
              borderColor: colors.surface,
              backgroundColor: color,
              boxShadow: `0 2px 5px ${colors.scrim}40`,
            },
      ]}
    >
      {kind === "icon" && pin.icon && <Icon name={pin.icon} size={diameter / 2} color="surface" />}
      {(kind === "number" || kind === "count") && (
        <Text variant="caption" weight={700} color="surface" allowFontScaling={false}>
          {kind === "count" ? members.length : pin.number}
        </Text>
      )}
    </View>
  );
}

export function MapMarker({ marker, onPress }: { marker: Marker; onPress?(): void }): ReactNode {
  const { kind, pin, members } = marker;
  const otherCount = members.length - 1;
  const badgeInset = (MIN_TOUCH_TARGET - marker.diameter) / 2 - BADGE_OVERHANG;
  const testID = kind === "count" ? "map-cluster" : `map-pin-${pin.id}`;
  const name = pin.number === undefined ? pin.label : `${pin.number}. ${pin.label}`;
  const label = otherCount > 0 ? t("maps.cluster", { name, count: otherCount }) : name;
  const content = (
    <>
      <MarkerDisc marker={marker} />
      {marker.hasBadge && (
        <View
          className="absolute rounded-pill border border-border bg-surface-raised px-[3px]"
          style={{ top: badgeInset, right: badgeInset }}
        >
          <Text variant="label" allowFontScaling={false} style={{ letterSpacing: -0.3 }}>
            +{otherCount}
          </Text>
        </View>
      )}
    </>
  );

  if (!onPress)
    return (
      <View testID={testID} accessible role="img" aria-label={label} className={TARGET_CLASS_NAME}>
        {content}
      </View>
    );
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={label}
      onPress={() => {
        playHaptic("selection");
        onPress();
      }}
      className={`${TARGET_CLASS_NAME} active:opacity-70`}
    >
      {content}
    </Pressable>
  );
}

export function UserLocationMarker(): ReactNode {
  return (
    <View
      testID="map-user-location"
      accessible
      role="img"
      aria-label={t("maps.yourLocation")}
      className={`${TARGET_CLASS_NAME} rounded-pill bg-transport/20`}
    >
      <View className="h-[18px] w-[18px] rounded-pill border-[3px] border-on-cover bg-transport" />
    </View>
  );
}
