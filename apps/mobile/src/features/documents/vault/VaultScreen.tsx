import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import {
  Banner,
  Button,
  EmptyState,
  FloatingButton,
  GroupedRow,
  IconButton,
  IconTile,
  ListRow,
  QueryView,
  Screen,
  Text,
  useListBottomPadding,
} from "@/components";
import type { LinkedVaultItem } from "@/data/repositories/vault";
import { useToday } from "@/services";

import { useAddVaultItem } from "../add/useAddDocument";
import { DOCUMENT_TYPE_VISUALS, getVaultCaption } from "../format";
import { useVaultItems } from "../queries";
import { useVaultActions } from "./useVaultActions";

function VaultItemRow({ item }: { item: LinkedVaultItem }): ReactNode {
  const { t } = useTranslation();
  const { showMenu } = useVaultActions(item);
  const caption = getVaultCaption(item, useToday());
  return (
    <ListRow
      testID="vault-item"
      title={item.title}
      subtitle={
        <Text variant="caption" color="textSecondary">
          <Text variant="caption" color={caption.color}>
            {caption.text}
          </Text>
          {item.links.length > 0 && ` · ${t("documents.vault.tripCount", { count: item.links.length })}`}
        </Text>
      }
      leading={<IconTile {...DOCUMENT_TYPE_VISUALS[item.type]} />}
      action={
        <IconButton
          testID="vault-item-menu"
          icon="ellipsis-horizontal"
          label={t("common.optionsFor", { name: item.title })}
          variant="plain"
          onPress={showMenu}
        />
      }
      onPress={() => router.push(`/vault/${item.id}`)}
    />
  );
}

export function VaultScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useVaultItems();
  const addVaultItem = useAddVaultItem();
  const paddingBottom = useListBottomPadding();

  function renderItems(items: LinkedVaultItem[]): ReactNode {
    if (items.length === 0)
      return (
        <EmptyState
          illustration="no-documents"
          title={t("documents.vault.empty.title")}
          message={t("documents.vault.empty.message")}
        >
          <Button
            testID="add-vault-item"
            title={t("documents.vault.empty.action")}
            icon="add"
            onPress={addVaultItem}
          />
        </EmptyState>
      );
    return (
      <>
        <FlatList
          data={items}
          keyExtractor={(item) => item.id}
          contentContainerClassName="px-gutter"
          ListHeaderComponent={
            <View className="pb-3 pt-1">
              <Banner
                testID="vault-privacy"
                tone="primary"
                icon="lock-closed"
                message={t("documents.vault.privacy")}
              />
            </View>
          }
          ListFooterComponent={<View style={{ paddingBottom }} />}
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
              <VaultItemRow item={item} />
            </GroupedRow>
          )}
        />
        <FloatingButton testID="add-vault-item" title={t("common.add")} onPress={addVaultItem} />
      </>
    );
  }

  return (
    <Screen testID="vault-screen" title={t("documents.vault.title")}>
      <QueryView query={query}>{renderItems}</QueryView>
    </Screen>
  );
}
