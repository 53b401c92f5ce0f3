import { t } from "i18next";
import { memo, type ReactNode } from "react";
import { useController, useWatch, type Control } from "react-hook-form";

import { FormTextField } from "@/components";
import type { NewItem } from "@/domain/itinerary";
import { DocumentField } from "@/features/documents";
import { useCurrentTrip } from "@/features/trips";

import { hasPlaceField, type ItemFormValues } from "./item-schema";
import { KindField } from "./KindField";
import { LegFields } from "./LegFields";
import { PlaceField } from "./PlaceField";
import { ScheduleFields } from "./ScheduleFields";
import { useGeneratedTitle } from "./useGeneratedTitle";

interface ItemFieldsProps {
  control: Control<ItemFormValues, unknown, NewItem>;
  isStored: boolean;
}

/** Memoized, because each read of the itinerary renders the form again. */
export const ItemFields = memo(function ItemFields({ control, isStored }: ItemFieldsProps): ReactNode {
  const { id: tripId } = useCurrentTrip().trip;
  const { value: kind, onChange: setKind } = useController({ control, name: "kind" }).field;
  const { value: documentId, onChange: setDocumentId } = useController({ control, name: "documentId" }).field;
  const title = useWatch({ control, name: "title" });
  const suggestedTitle = useGeneratedTitle(control);

  return (
    <>
      <KindField value={kind} onChange={setKind} />
      <FormTextField
        testID="item-title-input"
        control={control}
        name="title"
        label={t("itinerary.form.title")}
        placeholder={suggestedTitle || t(`itinerary.form.titlePlaceholders.${kind}`)}
        autoFocus={!isStored}
        returnKeyType="done"
      />
      {hasPlaceField(kind) && <PlaceField control={control} />}
      {kind === "transport" ? <LegFields control={control} /> : <ScheduleFields control={control} />}
      <FormTextField
        testID="item-note"
        control={control}
        name="note"
        label={t("itinerary.form.note")}
        placeholder={t("itinerary.form.notePlaceholder")}
        multiline
      />
      <DocumentField
        testID="item-document-field"
        tripId={tripId}
        label={t("itinerary.form.document")}
        value={documentId}
        defaultTitle={title.trim() || suggestedTitle || undefined}
        defaultType={kind === "stay" ? "booking" : "ticket"}
        onChange={setDocumentId}
      />
    </>
  );
});
