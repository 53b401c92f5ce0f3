import { useMemo } from "react";

import type { QueryViewProps } from "@/components";
import { getAccountId } from "@/data/auth-store";
import { prefetchSavedContent, useSavedContent, type SavedContent } from "@/data/content";
import { dismissedFindings, visaStamps } from "@/data/database";
import { prefetchLocalQuery, useDeferredData, useLocalQuery, type LocalQuery } from "@/data/queries";
import type { TripDocument } from "@/data/repositories/documents";
import { getStampDates, listDismissedFindingIds } from "@/data/repositories/trip-validation";
import type { VaultItem } from "@/data/repositories/vault";
import type { Itinerary } from "@/domain/itinerary";
import { buildDocumentsQuery, buildVaultQuery, useTripDocuments, useVaultItems } from "@/features/documents";
import { buildItineraryQuery, useItinerary } from "@/features/trips";
import type { Services } from "@/services";

interface CheckState {
  stampDates: Record<string, string>;
  dismissedIds: string[];
}

interface CheckInputs extends CheckState {
  itinerary: Itinerary;
  documents: TripDocument[];
  vaultItems: VaultItem[];
  content: SavedContent;
}

function buildStateQuery(tripId: string): LocalQuery<CheckState> {
  return {
    queryKey: ["trip-check-state", tripId],
    tables: [visaStamps, dismissedFindings],
    async read(db) {
      const [stampDates, dismissedIds] = await Promise.all([
        getStampDates(db, tripId),
        listDismissedFindingIds(db, tripId),
      ]);
      return { stampDates, dismissedIds };
    },
  };
}

export function prefetchCheckInputs(services: Services, tripId: string): void {
  void prefetchLocalQuery(services, buildItineraryQuery(tripId));
  void prefetchLocalQuery(services, buildDocumentsQuery(tripId));
  void prefetchLocalQuery(services, buildVaultQuery(getAccountId(services)));
  void prefetchLocalQuery(services, buildStateQuery(tripId));
  void prefetchSavedContent(services);
}

/** Reads only what is on the device. */
export function useCheckInputs(tripId: string): QueryViewProps<CheckInputs>["query"] {
  const queries = [
    useItinerary(tripId),
    useTripDocuments(tripId),
    useVaultItems(),
    useLocalQuery(buildStateQuery(tripId)),
    useSavedContent(),
  ] as const;
  const [itineraryQuery, { data: documents }, { data: vaultItems }, { data: state }, { data: content }] =
    queries;
  // The rules run in a background render, after the screen has drawn a changed itinerary.
  const itinerary = useDeferredData(itineraryQuery.data);

  const data = useMemo(() => {
    if (!itinerary || !documents || !vaultItems || !state || !content) return undefined;
    return { itinerary, documents, vaultItems, content, ...state };
  }, [itinerary, documents, vaultItems, state, content]);

  return {
    data,
    isError: queries.some(({ isError }) => isError),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
