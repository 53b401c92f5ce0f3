import type { ReactNode } from "react";
import { View } from "react-native";

import { IconTile, Text } from "@/components";
import type { IconName } from "@/theme";

export function StepIntro({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message: string;
}): ReactNode {
  return (
    <View className="gap-1.5 pb-1.5 pt-2">
      <IconTile icon={icon} color="primary" size={52} />
      <Text role="heading" variant="title" className="pt-2">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}
