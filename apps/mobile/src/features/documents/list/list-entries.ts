import type { TripDocument } from "@/data/repositories/documents";
import { groupByKey } from "@/domain/collections";
import { isDocumentNeededOn } from "@/domain/documents";
import type { ItineraryItem } from "@/domain/itinerary";

type Section = "today" | "trip" | "vault";

export type ListEntry = { key: string } & (
  | { kind: "header"; section: Section }
  | { kind: "card"; document: TripDocument; item: ItineraryItem }
  | { kind: "row"; document: TripDocument; item?: ItineraryItem; isFirst: boolean; isLast: boolean }
);

function prependHeader(section: Section, entries: ListEntry[]): ListEntry[] {
  return entries.length === 0 ? [] : [{ kind: "header", key: section, section }, ...entries];
}

/** Lists each document once. Those needed `today` come first, in the order of `items`. */
export function buildListEntries(
  documents: TripDocument[],
  items: ItineraryItem[],
  today: string,
): ListEntry[] {
  const remainingDocuments = new Map<string | null, TripDocument>(
    documents.map((document) => [document.id, document]),
  );
  const cards: ListEntry[] = [];
  for (const item of items) {
    const document = remainingDocuments.get(item.documentId);
    if (!document || !isDocumentNeededOn(item, today)) continue;
    cards.push({ kind: "card", key: document.id, document, item });
    remainingDocuments.delete(document.id);
  }

  const itemsByDocumentId = groupByKey(items, (item) => item.documentId);
  const sections = groupByKey([...remainingDocuments.values()], ({ vaultItemId }) =>
    vaultItemId ? "vault" : "trip",
  );
  const buildRows = (section: "trip" | "vault"): ListEntry[] =>
    (sections.get(section) ?? []).map((document, index, { length }) => ({
      kind: "row",
      key: document.id,
      document,
      item: itemsByDocumentId.get(document.id)?.[0],
      isFirst: index === 0,
      isLast: index === length - 1,
    }));

  return [
    ...prependHeader("today", cards),
    ...prependHeader("trip", buildRows("trip")),
    ...prependHeader("vault", buildRows("vault")),
  ];
}
