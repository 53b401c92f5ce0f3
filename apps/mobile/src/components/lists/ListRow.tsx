import type { ColorName } from "@slowboat/tokens";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "../Icon";
import { Text } from "../Text";

export interface ListRowProps {
  testID: string;
  title: string;
  titleColor?: ColorName;
  /** Uses the body weight, for settings and menus. */
  isPlain?: boolean;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Content at the end of the pressable area. A string is drawn as a secondary value. */
  trailing?: ReactNode;
  /** A control beside the pressable area, because screen readers cannot reach a nested control. */
  action?: ReactNode;
  hasChevron?: boolean;
  /** Gives the row the checkbox role. */
  isChecked?: boolean;
  onPress?(): void;
}

function renderCaption(content: ReactNode, className = ""): ReactNode {
  if (typeof content !== "string") return content;
  return (
    <Text variant="caption" color="textSecondary" numberOfLines={2} className={className}>
      {content}
    </Text>
  );
}

export function ListRow({
  testID,
  title,
  titleColor,
  isPlain,
  subtitle,
  leading,
  trailing,
  action,
  hasChevron,
  isChecked,
  onPress,
}: ListRowProps): ReactNode {
  const className = `min-h-[54px] flex-1 flex-row items-center gap-3 py-3 pl-3.5 ${action ? "pr-1" : "pr-3.5"}`;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant={isPlain ? "body" : "subheading"} color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {renderCaption(subtitle)}
      </View>
      {renderCaption(trailing, "max-w-[45%] text-right")}
      {hasChevron && <Icon name="chevron-forward" size={17} color="textSecondary" />}
    </>
  );
  return (
    <View className={`flex-row items-center ${action ? "pr-2" : ""}`}>
      {onPress ? (
        <Pressable
          testID={testID}
          role={isChecked === undefined ? "button" : "checkbox"}
          aria-checked={isChecked}
          onPress={() => onPress()}
          className={`${className} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View testID={testID} className={className}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}
