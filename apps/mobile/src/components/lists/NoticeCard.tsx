import type { ReactNode } from "react";
import { View } from "react-native";

import type { Visual } from "@/theme";

import { IconTile } from "../Icon";
import { Text } from "../Text";
import { Card } from "./Card";

interface NoticeCardProps extends Visual {
  testID: string;
  title: string;
  message: string;
  /** The actions, as small `Button`s. */
  children: ReactNode;
}

export function NoticeCard({ testID, icon, color, title, message, children }: NoticeCardProps): ReactNode {
  return (
    <Card testID={testID} className="flex-row gap-3 p-3.5">
      <IconTile icon={icon} color={color} />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
        <View className="flex-row flex-wrap gap-x-1 pt-2">{children}</View>
      </View>
    </Card>
  );
}
