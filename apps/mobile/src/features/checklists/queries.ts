import { checklistItems, checklists } from "@/data/database";
import type { LocalQuery } from "@/data/queries";
import { listChecklists, type Checklist } from "@/data/repositories/checklists";

export function buildChecklistsQuery(tripId: string): LocalQuery<Checklist[]> {
  return {
    queryKey: ["checklists", tripId],
    tables: [checklists, checklistItems],
    read: (db) => listChecklists(db, tripId),
  };
}
