import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import {
  BottomBar,
  Button,
  Cover,
  IconButton,
  ListRow,
  navigateBack,
  QueryScreen,
  Screen,
  SectionHeader,
  Text,
  useDialogs,
  useOpenRecord,
} from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { deleteDocument } from "@/data/repositories/documents";
import type { LinkedVaultItem, VaultLink } from "@/data/repositories/vault";
import { useToday } from "@/services";

import { getVaultCaption } from "../format";
import { useVaultItems } from "../queries";
import { FileViewer } from "../viewer/FileViewer";
import { ShareButton } from "../viewer/ShareButton";
import { useVaultActions } from "./useVaultActions";

function TripLinkRow({ link: { trip, documentId, isPrivate } }: { link: VaultLink }): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useDialogs();
  const detachment = useLocalMutation(deleteDocument, {
    onSuccess: () => showToast(t("documents.menu.detached")),
  });
  return (
    <ListRow
      testID="vault-link"
      title={trip.name}
      subtitle={t(isPrivate ? "common.onlyMe" : "documents.shared")}
      leading={<Cover name={trip.cover} className="h-10 w-10 rounded-tile" />}
      action={
        <Button
          testID="vault-detach"
          title={t("documents.vault.detach")}
          accessibilityLabel={t("documents.vault.detachFrom", { name: trip.name })}
          variant="ghost"
          size="small"
          onPress={() => detachment.mutate({ tripId: trip.id, id: documentId })}
        />
      }
    />
  );
}

function VaultItemView({ item }: { item: LinkedVaultItem }): ReactNode {
  const { t } = useTranslation();
  const { attachToTrip, showMenu } = useVaultActions(item, navigateBack);
  const caption = getVaultCaption(item, useToday());
  return (
    <Screen
      testID="vault-item-screen"
      title={item.title}
      actions={
        <IconButton
          testID="vault-item-menu"
          icon="ellipsis-horizontal"
          label={t("common.optionsFor", { name: item.title })}
          onPress={showMenu}
        />
      }
    >
      <View className="flex-1">
        <FileViewer file={item} />
      </View>
      <View className="max-h-[30%] border-t border-border bg-surface">
        <View className={`px-3.5 pt-3 ${item.links.length === 0 ? "pb-3" : ""}`}>
          <SectionHeader
            title={t(item.links.length === 0 ? "documents.vault.unused" : "documents.vault.usedIn")}
            variant="label"
            trailing={
              <Text variant="caption" weight={600} color={caption.color} className="shrink text-right">
                {caption.text}
              </Text>
            }
          />
        </View>
        <FlatList
          data={item.links}
          keyExtractor={(link) => link.trip.id}
          alwaysBounceVertical={false}
          renderItem={({ item: link }) => <TripLinkRow link={link} />}
        />
      </View>
      <BottomBar>
        <ShareButton file={item} />
        <Button
          testID="attach-to-trip"
          title={t("documents.vault.attach")}
          icon="attach"
          onPress={attachToTrip}
          className="flex-1"
        />
      </BottomBar>
    </Screen>
  );
}

export function VaultItemScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { query } = useOpenRecord(useVaultItems(), itemId);
  return <QueryScreen query={query}>{(item) => <VaultItemView item={item} />}</QueryScreen>;
}
