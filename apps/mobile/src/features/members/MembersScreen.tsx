import type { ReactNode } from "react";
import { View } from "react-native";

import { ScrollBody } from "@/components";

import { MemberList } from "./list/MemberList";

export function MembersScreen(): ReactNode {
  return (
    <ScrollBody testID="members-screen">
      <View className="gap-3 pt-2">
        <MemberList />
      </View>
    </ScrollBody>
  );
}
