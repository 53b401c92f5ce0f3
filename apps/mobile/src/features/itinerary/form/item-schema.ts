import { t } from "i18next";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

import {
  computeLegDurationMinutes,
  ITEM_KINDS,
  MAX_ENDPOINT_NAME_LENGTH,
  MAX_ITEM_NOTE_LENGTH,
  MAX_ITEM_TITLE_LENGTH,
  TRANSPORT_MODES,
  type ItemKind,
  type ItemLeg,
  type ItemPlace,
  type LegEndpoint,
  type NewItem,
} from "@/domain/itinerary";
import { addFieldErrors, findLengthError } from "@/i18n";

const endpointSchema = z.custom<LegEndpoint>().nullable();

/** Holds the fields of every kind, so that switching the kind and back loses nothing. */
const itemValuesSchema = z.object({
  kind: z.enum(ITEM_KINDS),
  title: z.string().trim(),
  dayId: z.string(),
  time: z.string().nullable(),
  note: z.string().trim(),
  documentId: z.string().nullable(),
  place: z.custom<ItemPlace>().nullable(),
  nightCount: z.number(),
  leg: z.object({
    mode: z.enum(TRANSPORT_MODES),
    from: endpointSchema,
    to: endpointSchema,
    arrivalTime: z.string().nullable(),
    arrivalDayOffset: z.number(),
    routeId: z.string().nullable(),
    borderCrossingId: z.string().nullable(),
  }),
});

export type ItemFormValues = z.infer<typeof itemValuesSchema>;
export type ItemFormApi = UseFormReturn<ItemFormValues, unknown, NewItem>;

const EMPTY_LEG: ItemLeg = {
  mode: "bus",
  from: null,
  to: null,
  arrivalTime: null,
  arrivalDayOffset: 0,
  routeId: null,
  borderCrossingId: null,
};

export function createFormValues(item: NewItem): ItemFormValues {
  return {
    kind: item.kind,
    title: item.title,
    dayId: item.dayId,
    time: item.time ?? null,
    note: item.note ?? "",
    documentId: item.documentId ?? null,
    place: item.place ?? null,
    nightCount: item.nightCount ?? 1,
    leg: item.leg ?? EMPTY_LEG,
  };
}

export function hasPlaceField(kind: ItemKind): boolean {
  return kind !== "transport" && kind !== "text";
}

/** Returns the title that an empty title field stands for, or "" if the other fields suggest none. */
export function suggestTitle({ kind, place, leg }: Pick<ItemFormValues, "kind" | "place" | "leg">): string {
  if (hasPlaceField(kind)) return place?.name ?? "";
  const to = kind === "transport" && leg.to?.name.trim();
  return to ? t("itinerary.leg.title", { mode: t(`common.modes.${leg.mode}`), to }) : "";
}

function trimEndpoint(endpoint: LegEndpoint | null): LegEndpoint | null {
  return endpoint?.name.trim() ? { ...endpoint, name: endpoint.name.trim() } : null;
}

function convertToItem(values: ItemFormValues): Required<NewItem> {
  const { kind, leg } = values;
  return {
    ...values,
    title: values.title || suggestTitle(values),
    note: values.note || null,
    place: hasPlaceField(kind) ? values.place : null,
    nightCount: kind === "stay" ? values.nightCount : null,
    leg: kind === "transport" ? { ...leg, from: trimEndpoint(leg.from), to: trimEndpoint(leg.to) } : null,
  };
}

/** Without both time zones, an earlier arrival time can be correct. */
function findArrivalError({ time, leg }: Required<NewItem>): string | undefined {
  if (!leg?.from?.destination || !leg.to?.destination) return undefined;
  if ((computeLegDurationMinutes(time, leg) ?? 0) < 0)
    return t("itinerary.form.errors.arrivalBeforeDeparture");
}

export const itemSchema = itemValuesSchema.transform(convertToItem).superRefine((item, context) => {
  const errors = {
    title:
      item.title === ""
        ? t("itinerary.form.errors.titleRequired")
        : findLengthError(item.title, MAX_ITEM_TITLE_LENGTH),
    note: findLengthError(item.note, MAX_ITEM_NOTE_LENGTH),
    "leg.from": findLengthError(item.leg?.from?.name, MAX_ENDPOINT_NAME_LENGTH),
    "leg.to": findLengthError(item.leg?.to?.name, MAX_ENDPOINT_NAME_LENGTH),
    "leg.arrivalDayOffset": findArrivalError(item),
  };
  addFieldErrors(context, errors);
});
