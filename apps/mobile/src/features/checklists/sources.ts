import type { UseQueryResult } from "@tanstack/react-query";
import { t } from "i18next";

import { checklistItems, checklists, trips } from "@/data/database";
import { useLocalQuery } from "@/data/queries";
import { listChecklists, type Checklist } from "@/data/repositories/checklists";
import { listTrips } from "@/data/repositories/trips";
import { useAccountId } from "@/features/trips";
import type { Visual } from "@/theme";

export const CHECKLIST_VISUALS: Record<Checklist["kind"], Visual> = {
  packing: { icon: "bag-check", color: "primary" },
  todo: { icon: "list", color: "shopping" },
};

const TEMPLATES = [
  { id: "essentials", kind: "packing", visual: CHECKLIST_VISUALS.packing },
  { id: "motorbike", kind: "packing", visual: { icon: "bicycle", color: "activities" } },
  { id: "beforeFlight", kind: "todo", visual: { icon: "airplane", color: "transport" } },
] as const;

/** A template, or a list of another trip, that a new list can start from. */
export interface ChecklistSource extends Pick<Checklist, "id" | "kind" | "title"> {
  visual: Visual;
  itemTexts: readonly string[];
  tripName?: string;
  isPrivate?: boolean;
}

export function listTemplates(): ChecklistSource[] {
  return TEMPLATES.map((template) => ({
    ...template,
    title: t(`checklists.templates.${template.id}.title`),
    itemTexts: t(`checklists.templates.${template.id}.items`, { returnObjects: true }),
  }));
}

export function useOtherTripLists(currentTripId: string): UseQueryResult<ChecklistSource[]> {
  const accountId = useAccountId();
  return useLocalQuery({
    queryKey: ["checklistSources", currentTripId, accountId],
    tables: [trips, checklists, checklistItems],
    async read(db) {
      const otherTrips = (await listTrips(db, accountId)).filter(({ trip }) => trip.id !== currentTripId);
      const sources: ChecklistSource[] = [];
      for (const { trip } of otherTrips) {
        for (const { id, kind, title, isPrivate, items } of await listChecklists(db, trip.id)) {
          sources.push({
            id: `${trip.id}-${id}`,
            kind,
            title,
            isPrivate,
            visual: CHECKLIST_VISUALS[kind],
            itemTexts: items.map((item) => item.text),
            tripName: trip.name,
          });
        }
      }
      return sources;
    },
  });
}
