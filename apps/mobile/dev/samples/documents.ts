import { getDatabase, type WriteContext } from "@/data/database";
import { storeFiles } from "@/data/documents/stored-files";
import { insertDocument, linkDocumentToItem, type StoredFile } from "@/data/repositories/documents";
import { getItinerary } from "@/data/repositories/itinerary";
import {
  attachVaultItem,
  insertVaultItem,
  listVaultItems,
  type VaultItemFields,
} from "@/data/repositories/vault";
import { addDays } from "@/domain/dates";
import { DOCUMENT_TYPES, isPrivateByDefault, type DocumentType } from "@/domain/documents";
import type { ItineraryItem } from "@/domain/itinerary";

import { createPdf } from "./pdf";
import { SAMPLE_SIZES, type SampleContext } from "./sample";

const SHOWCASE_TICKET_COUNT = 3;
const PASSPORT_VALIDITY_DAYS = 1_620;
const CONDITIONS_PAGE = ["Conditions", "Arrive 30 minutes early.", "Show this page and your passport."];

interface SampleDocument {
  title: string;
  type: DocumentType;
  item?: ItineraryItem;
}

function buildItemDocument(item: ItineraryItem): SampleDocument {
  const { from, to } = item.leg ?? {};
  return {
    title: from && to ? `${from.name} → ${to.name}` : item.title,
    type: item.leg ? "ticket" : "booking",
    item,
  };
}

function listSampleDocuments({ kind, random }: SampleContext, items: ItineraryItem[]): SampleDocument[] {
  const legs = items.filter((item) => item.leg);
  const stays = items.filter((item) => item.kind === "stay");
  if (kind === "showcase")
    return [...legs.slice(0, SHOWCASE_TICKET_COUNT), ...stays.slice(1, 2)].map(buildItemDocument);
  const linkedDocuments = [...legs, ...stays].map(buildItemDocument);
  return Array.from(
    { length: SAMPLE_SIZES[kind].documentCount },
    (_, index) =>
      linkedDocuments[index] ?? { title: `Scan ${index + 1}`, type: random.drawElement(DOCUMENT_TYPES) },
  );
}

function createSamplePdf({ title, item }: Omit<SampleDocument, "type">): Uint8Array<ArrayBuffer> {
  const heading = title
    .replace("→", "to")
    .normalize("NFD")
    .replace(/[^ -~]/g, "");
  const lines = item ? [`Date: ${item.dayId}`, `Time: ${item.time ?? "14:00"}`, "Reference: SB-000000"] : [];
  return createPdf([[heading, "Name: Alex", ...lines], CONDITIONS_PAGE]);
}

export async function addSampleDocuments(sample: SampleContext): Promise<void> {
  const { services, kind, trip } = sample;
  const vaultFields: VaultItemFields[] = [
    { title: "Passport", type: "passport", expiryDate: addDays(trip.startDate, PASSPORT_VALIDITY_DAYS) },
    { title: "Travel insurance", type: "insurance", expiryDate: null },
  ];

  await storeFiles(services, (reservePath) => {
    async function storePdf(document: Omit<SampleDocument, "type">): Promise<StoredFile> {
      const bytes = createSamplePdf(document);
      const localPath = reservePath("application/pdf");
      await services.fileStore.writeBytes(localPath, bytes);
      return { localPath, mimeType: "application/pdf", fileName: "sample.pdf", sizeBytes: bytes.length };
    }

    async function attachVaultItems(context: WriteContext): Promise<void> {
      const existingItems = await listVaultItems(context.db);
      for (const fields of vaultFields) {
        const id =
          existingItems.find(({ title }) => title === fields.title)?.id ??
          (await insertVaultItem(context, { ...fields, ...(await storePdf(fields)) }));
        await attachVaultItem(context, id, trip.id);
      }
    }

    return getDatabase(services).write(async (context) => {
      const { items } = await getItinerary(context.db, trip.id);
      for (const { title, type, item } of listSampleDocuments(sample, items)) {
        const file = await storePdf({ title, item });
        const id = await insertDocument(context, trip.id, {
          title,
          type,
          isPrivate: isPrivateByDefault(type),
          ...file,
        });
        if (item) await linkDocumentToItem(context, { tripId: trip.id, id: item.id }, id);
      }
      if (kind === "showcase") await attachVaultItems(context);
    });
  });
}
