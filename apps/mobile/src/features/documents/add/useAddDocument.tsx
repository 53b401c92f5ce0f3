import { t } from "i18next";

import { IconTile, useDialogs } from "@/components";
import { getDatabase } from "@/data/database";
import { useLocalMutation } from "@/data/mutations";
import { insertDocument, listDocuments, type TripDocument } from "@/data/repositories/documents";
import { attachVaultItem, insertVaultItem, listVaultItems, type VaultItem } from "@/data/repositories/vault";
import { useServices } from "@/services";

import { DOCUMENT_TYPE_VISUALS, formatFileSummary } from "../format";
import { useFileImport, type DocumentDefaults } from "./useFileImport";

const MIN_SEARCHABLE_COUNT = 10;

interface AddDocumentOptions extends DocumentDefaults {
  tripId: string;
  /** Also offers the documents that the trip already has. */
  canChooseExisting?: boolean;
  onImport?(documentId: string): void;
}

/** The returned function resolves to the new item's id, or to undefined if it is cancelled. */
export function useAddVaultItem(): () => Promise<string | undefined> {
  const { selectSource, importFromSource } = useFileImport();
  return async () => {
    const source = await selectSource();
    return source && importFromSource(source, { target: "vault", insertRecord: insertVaultItem });
  };
}

/** The returned function resolves to the document's id, or to undefined if it is cancelled. */
export function useAddDocument(): (options: AddDocumentOptions) => Promise<string | undefined> {
  const database = getDatabase(useServices());
  const dialogs = useDialogs();
  const { selectSource, importFromSource } = useFileImport();
  const addVaultItem = useAddVaultItem();
  const attachment = useLocalMutation((context, link: { vaultItemId: string; tripId: string }) =>
    attachVaultItem(context, link.vaultItemId, link.tripId),
  );

  function selectRecord(title: string, records: (TripDocument | VaultItem)[]): Promise<string | undefined> {
    return dialogs.selectOption({
      title,
      searchLabel: records.length >= MIN_SEARCHABLE_COUNT ? t("documents.add.search") : undefined,
      options: records.map((record) => ({
        value: record.id,
        label: record.title,
        description: `${t(`documents.types.${record.type}`)} · ${formatFileSummary(record)}`,
        leading: <IconTile {...DOCUMENT_TYPE_VISUALS[record.type]} />,
      })),
    });
  }

  async function selectVaultItem(): Promise<string | undefined> {
    const vaultItems = await database.read(listVaultItems);
    if (vaultItems.length > 0) return selectRecord(t("documents.add.vault"), vaultItems);
    const isConfirmed = await dialogs.confirmAction({
      title: t("documents.vault.empty.title"),
      message: t("documents.vault.empty.message"),
      confirmLabel: t("documents.vault.empty.action"),
    });
    return isConfirmed ? addVaultItem() : undefined;
  }

  return async ({ tripId, canChooseExisting, onImport, ...defaults }) => {
    const documents = canChooseExisting ? await database.read((db) => listDocuments(db, tripId)) : [];
    const source = await selectSource(documents.length > 0 ? ["trip", "vault"] : ["vault"]);
    if (source === undefined) return undefined;
    if (source === "trip") return selectRecord(t("documents.add.trip"), documents);
    if (source === "vault") {
      const vaultItemId = await selectVaultItem();
      return vaultItemId && attachment.mutateAsync({ vaultItemId, tripId }).catch(() => undefined);
    }
    const id = await importFromSource(source, {
      target: "trip",
      defaults,
      insertRecord: (context, fields) => insertDocument(context, tripId, fields),
    });
    if (id) onImport?.(id);
    return id;
  };
}
