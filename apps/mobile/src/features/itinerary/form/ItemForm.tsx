import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "i18next";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import { FormScreen, IconButton, navigateBack, SaveButton } from "@/components";
import { getDatabase } from "@/data/database";
import { insertItem, saveItem } from "@/data/repositories/itinerary-items";
import type { ItineraryItem, NewItem } from "@/domain/itinerary";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

import { useDeleteItem } from "../actions/useDeleteItem";
import { getSavedItemStore } from "../saved-item-store";
import { createFormValues, itemSchema, type ItemFormValues } from "./item-schema";
import { ItemFields } from "./ItemFields";

/** Edits `item` if it has an id, and otherwise adds it. */
export function ItemForm(props: { item: NewItem | ItineraryItem }): ReactNode {
  // Changes are measured against the version that the form opened with.
  const [item] = useState(props.item);
  const { id: tripId } = useCurrentTrip().trip;
  const services = useServices();
  const deleteItem = useDeleteItem();
  const isStored = "id" in item;

  const form = useForm<ItemFormValues, unknown, NewItem>({
    resolver: zodResolver(itemSchema),
    defaultValues: createFormValues(item),
  });

  async function writeItem(fields: NewItem): Promise<void> {
    const itemId = await getDatabase(services).write((context) =>
      isStored ? saveItem(context, { ...item, tripId }, fields) : insertItem(context, tripId, fields),
    );
    const isRescheduled = fields.dayId !== item.dayId || fields.time !== item.time;
    if (!isStored || isRescheduled) getSavedItemStore(services).setState({ itemId });
  }

  function deleteAndClose(storedItem: ItineraryItem): void {
    // Marks the form as unchanged, so that closing it does not ask about discarding.
    form.reset(form.getValues());
    deleteItem(storedItem, { onSuccess: navigateBack });
  }

  return (
    <FormScreen
      testID="item-form-screen"
      title={t(isStored ? "itinerary.form.editTitle" : "itinerary.form.newTitle")}
      submitButton={
        <SaveButton
          title={t(isStored ? "itinerary.form.save" : "itinerary.form.add")}
          form={form}
          save={writeItem}
        />
      }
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
      <ItemFields control={form.control} isStored={isStored} />
    </FormScreen>
  );
}
