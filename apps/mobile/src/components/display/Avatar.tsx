import { AVATAR_COLORS } from "@slowboat/tokens";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../Icon";
import { Text } from "../Text";

const MAX_STACKED_AVATARS = 4;
const INITIAL_SIZE_RATIO = 0.4;

export interface Person {
  displayName: string;
  colorIndex: number;
}

/** A null `text` draws a person icon. */
function AvatarCircle({
  text,
  colorIndex,
  size,
}: {
  text: string | null;
  colorIndex: number;
  size: number;
}): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-pill"
      style={{ width: size, height: size, backgroundColor: AVATAR_COLORS[colorIndex % AVATAR_COLORS.length] }}
    >
      {text === null ? (
        <Icon name="person" size={size / 2} color="onCover" />
      ) : (
        <Text
          color="onCover"
          weight={700}
          allowFontScaling={false}
          style={{ fontSize: size * INITIAL_SIZE_RATIO, lineHeight: size * 0.6 }}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

export function Avatar({ person, size = 32 }: { person: Person; size?: number }): ReactNode {
  const isUnnamed = person.displayName === t("trips.ownerName");
  const [initial = ""] = person.displayName.normalize("NFC").trim();
  return (
    <AvatarCircle
      text={isUnnamed ? null : initial.toUpperCase()}
      colorIndex={person.colorIndex}
      size={size}
    />
  );
}

export function AvatarStack({ people, size = 26 }: { people: Person[]; size?: number }): ReactNode {
  const visiblePeople =
    people.length > MAX_STACKED_AVATARS ? people.slice(0, MAX_STACKED_AVATARS - 1) : people;
  const hiddenCount = people.length - visiblePeople.length;
  const ringClassName = "-ml-2 rounded-pill border-2 border-surface";
  return (
    <View
      accessible
      role="img"
      aria-label={people.map((person) => person.displayName).join(", ")}
      className="flex-row pl-2"
    >
      {visiblePeople.map((person, index) => (
        <View key={index} className={ringClassName}>
          <Avatar person={person} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View className={ringClassName}>
          <AvatarCircle text={`+${hiddenCount}`} colorIndex={AVATAR_COLORS.length - 1} size={size} />
        </View>
      )}
    </View>
  );
}
