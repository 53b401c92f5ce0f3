import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";

import { ITEM_KINDS, MAX_NIGHT_COUNT } from "@/domain/itinerary";
import { ReadOnlyRedirect, useCurrentTrip } from "@/features/trips";
import { useToday } from "@/services";

import { resolveTripDate } from "../useSelectedDay";
import { ItemForm } from "./ItemForm";

const paramsSchema = z.object({
  date: z.string().optional().catch(undefined),
  kind: z.enum(ITEM_KINDS).catch("place"),
  nightCount: z.coerce.number().int().min(1).max(MAX_NIGHT_COUNT).catch(1),
});

export function NewItemScreen(): ReactNode {
  const { trip, isReadOnly } = useCurrentTrip();
  const today = useToday();
  const { date, kind, nightCount } = paramsSchema.parse(useLocalSearchParams());
  if (isReadOnly) return <ReadOnlyRedirect section="itinerary" />;
  return <ItemForm item={{ kind, nightCount, title: "", dayId: resolveTripDate(trip, date, today) }} />;
}
