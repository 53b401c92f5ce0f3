import { Image } from "expo-image";
import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar, Button, Card, IconTile, ListRow, MenuIndicator, Text } from "@/components";
import { useAuthState, type Account } from "@/data/auth-store";
import { APP_ICON } from "@/theme";

import { useRequireSignIn } from "../sign-in/sign-in-request";
import { useAccountMenu } from "./useAccountMenu";

const PICTURE_SIZE = 52;

function SignedInCard({ account }: { account: Account }): ReactNode {
  const { showAccountMenu, isPending } = useAccountMenu(account);
  const displayName = account.displayName ?? account.email;
  return (
    <Card className="py-1">
      <ListRow
        testID="account-card"
        title={displayName}
        subtitle={account.email}
        leading={<Avatar person={{ displayName, colorIndex: 0 }} size={PICTURE_SIZE} />}
        trailing={<MenuIndicator isPending={isPending} />}
        onPress={isPending ? undefined : showAccountMenu}
      />
    </Card>
  );
}

function SignedOutCard({
  state,
  email = "",
}: {
  state: "guest" | "signedOut" | "expired";
  email?: string;
}): ReactNode {
  const requireSignIn = useRequireSignIn();
  return (
    <Card testID="account-card" className="gap-4 p-4">
      <View className="flex-row items-center gap-3">
        {state === "expired" ? (
          <IconTile icon="key" color="warning" size={PICTURE_SIZE} />
        ) : (
          <View className="overflow-hidden rounded-control">
            <Image source={APP_ICON} alt="" style={{ width: PICTURE_SIZE, height: PICTURE_SIZE }} />
          </View>
        )}
        <View className="flex-1">
          <Text variant="subheading">{t(`auth.states.${state}.title`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`auth.states.${state}.message`, { email })}
          </Text>
        </View>
      </View>
      <Button testID="sign-in" title={t(`auth.states.${state}.action`)} onPress={requireSignIn} />
    </Card>
  );
}

export function AccountCard(): ReactNode {
  const { account, accessToken, hasExpired } = useAuthState((state) => state);
  if (!account) return <SignedOutCard state="guest" />;
  if (accessToken) return <SignedInCard account={account} />;
  return <SignedOutCard state={hasExpired ? "expired" : "signedOut"} email={account.email} />;
}
