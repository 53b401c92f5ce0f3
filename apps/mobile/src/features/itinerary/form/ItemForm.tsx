import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormScreen, FormTextField, IconButton, navigateBack, useFormSubmission } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import { insertItem, saveItem } from "@/data/repositories/itinerary-items";
import type { ItineraryItem, NewItem } from "@/domain/itinerary";
import { DocumentField } from "@/features/documents";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

import { useDeleteItem } from "../actions/useDeleteItem";
import { getSavedItemStore } from "../saved-item-store";
import {
  createFormValues,
  hasPlaceField,
  itemSchema,
  suggestTitle,
  type ItemFormValues,
} from "./item-schema";
import { KindField } from "./KindField";
import { LegFields } from "./LegFields";
import { PlaceField } from "./PlaceField";
import { ScheduleFields } from "./ScheduleFields";

/** Edits `item` if it has an id, and otherwise adds it. */
export function ItemForm({ item }: { item: NewItem | ItineraryItem }): ReactNode {
  const { t } = useTranslation();
  const { id: tripId } = useCurrentTrip().trip;
  const savedItemStore = getSavedItemStore(useServices());
  const deleteItem = useDeleteItem();
  const isStored = "id" in item;

  const form = useForm<ItemFormValues, unknown, NewItem>({
    resolver: zodResolver(itemSchema),
    defaultValues: createFormValues(item),
  });
  const { control } = form;
  const { value: kind, onChange: setKind } = useController({ control, name: "kind" }).field;
  const { value: documentId, onChange: setDocumentId } = useController({ control, name: "documentId" }).field;
  const [title, place, leg] = useWatch({ control, name: ["title", "place", "leg"] });
  const suggestedTitle = suggestTitle({ kind, place, leg });

  const write = useLocalMutation(
    (context, fields: NewItem) =>
      isStored ? saveItem(context, { tripId, id: item.id }, fields) : insertItem(context, tripId, fields),
    {
      onSuccess(itemId, { dayId }) {
        if (!isStored || dayId !== item.dayId) savedItemStore.setState({ itemId });
      },
    },
  );
  const submission = useFormSubmission({ form, save: write.mutateAsync });

  function deleteAndClose(storedItem: ItineraryItem): void {
    // Marks the form as unchanged, so that closing it does not ask about discarding.
    form.reset(form.getValues());
    deleteItem(storedItem, { onSuccess: navigateBack });
  }

  return (
    <FormScreen
      testID="item-form-screen"
      title={t(isStored ? "itinerary.form.editTitle" : "itinerary.form.newTitle")}
      submitLabel={t(isStored ? "itinerary.form.save" : "itinerary.form.add")}
      submission={submission}
      actions={
        isStored && (
          <IconButton
            testID="delete-item"
            icon="trash-outline"
            label={t("common.delete")}
            onPress={() => deleteAndClose(item)}
          />
        )
      }
    >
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
    </FormScreen>
  );
}
