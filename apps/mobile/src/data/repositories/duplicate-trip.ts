import {
  checklistItems,
  checklists,
  days,
  insertRecords,
  items,
  matchLiveRecords,
  notes,
  type WriteContext,
} from "../database";
import { getItinerary } from "./itinerary";
import { createTrip, type Trip } from "./trips";

/**
 * Copies the plan, the unticked lists and the notes into a new local trip. Record ids are unique per trip,
 * so the copies keep theirs, and with them every reference between records.
 */
export async function duplicateTrip(
  context: WriteContext,
  source: Trip,
  names: { name: string; ownerName: string },
): Promise<Trip> {
  const { db } = context;
  const { startDate, endDate, countries, baseCurrency, budgetMinor, cover } = source;
  const copy = await createTrip(context, {
    ...names,
    startDate,
    endDate,
    countries,
    baseCurrency,
    budgetMinor,
    cover,
  });
  const tripId = copy.id;

  const itinerary = await getItinerary(db, source.id);
  await insertRecords(
    context,
    days,
    itinerary.days.map((day) => ({ ...day, tripId })),
  );
  await insertRecords(
    context,
    items,
    itinerary.items.map((item) => ({ ...item, tripId, documentId: null })),
  );

  const lists = await db.select().from(checklists).where(matchLiveRecords(checklists, source.id));
  await insertRecords(
    context,
    checklists,
    lists.map((list) => ({ ...list, tripId })),
  );

  const listItems = await db.select().from(checklistItems).where(matchLiveRecords(checklistItems, source.id));
  await insertRecords(
    context,
    checklistItems,
    listItems.map((item) => ({ ...item, tripId, isDone: false })),
  );

  const sourceNotes = await db.select().from(notes).where(matchLiveRecords(notes, source.id));
  await insertRecords(
    context,
    notes,
    sourceNotes.map((note) => ({ ...note, tripId, editedBy: copy.selfMemberId, baseUpdatedAt: null })),
  );
  return copy;
}
