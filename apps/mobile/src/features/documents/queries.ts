import type { UseQueryResult } from "@tanstack/react-query";

import { documents, trips, vaultItems } from "@/data/database";
import { useLocalQuery, type LocalQuery } from "@/data/queries";
import { listDocuments, type TripDocument } from "@/data/repositories/documents";
import { listLinkedVaultItems, type LinkedVaultItem } from "@/data/repositories/vault";
import { useAccountId } from "@/features/trips";

export function buildDocumentsQuery(tripId: string): LocalQuery<TripDocument[]> {
  return {
    queryKey: ["documents", tripId],
    tables: [documents, vaultItems],
    read: (db) => listDocuments(db, tripId),
  };
}

export function useTripDocuments(tripId: string): UseQueryResult<TripDocument[]> {
  return useLocalQuery(buildDocumentsQuery(tripId));
}

export function buildVaultQuery(accountId: string | null): LocalQuery<LinkedVaultItem[]> {
  return {
    queryKey: ["vault", accountId],
    tables: [vaultItems, documents, trips],
    read: (db) => listLinkedVaultItems(db, accountId),
  };
}

export function useVaultItems(): UseQueryResult<LinkedVaultItem[]> {
  return useLocalQuery(buildVaultQuery(useAccountId()));
}
