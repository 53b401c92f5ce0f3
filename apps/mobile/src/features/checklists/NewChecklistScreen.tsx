import { zodResolver } from "@hookform/resolvers/zod";
import { t as translate } from "i18next";
import { useState, type ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import {
  Card,
  CheckMark,
  FormScreen,
  FormTextField,
  IconTile,
  ListRow,
  RowGroup,
  SaveButton,
  SectionHeader,
  SegmentedControl,
  SwitchRow,
} from "@/components";
import { getDatabase } from "@/data/database";
import { createChecklist, MAX_CHECKLIST_TITLE_LENGTH } from "@/data/repositories/checklists";
import { useCurrentTrip } from "@/features/trips";
import { joinParts } from "@/i18n";
import { useServices } from "@/services";

import { listTemplates, useOtherTripLists, type ChecklistSource } from "./sources";
import { useExpandedList } from "./useExpandedList";

const KINDS = ["packing", "todo"] as const;

const checklistSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, { error: () => translate("common.nameRequired") })
    .max(MAX_CHECKLIST_TITLE_LENGTH, {
      error: () => translate("common.tooLong", { max: MAX_CHECKLIST_TITLE_LENGTH }),
    }),
  kind: z.enum(KINDS),
  isPrivate: z.boolean(),
});

export function NewChecklistScreen(): ReactNode {
  const { t } = useTranslation();
  const { trip } = useCurrentTrip();
  const { data: otherTripLists = [] } = useOtherTripLists(trip.id);
  const [source, setSource] = useState<ChecklistSource | null>(null);
  const [, setExpandedId] = useExpandedList(trip.id);
  const database = getDatabase(useServices());
  const form = useForm({
    resolver: zodResolver(checklistSchema),
    defaultValues: { title: "", kind: "packing" as const, isPrivate: false },
  });
  const items = source?.itemTexts.map((text) => ({ text, isDone: false })) ?? [];

  async function writeChecklist(values: z.output<typeof checklistSchema>): Promise<void> {
    const listId = await database.write((context) =>
      createChecklist(context, { ...values, tripId: trip.id, items }),
    );
    setExpandedId(listId);
  }

  function selectSource(nextSource: ChecklistSource | null): void {
    const hasCustomTitle = !["", source?.title].includes(form.getValues("title"));
    if (!hasCustomTitle)
      form.setValue("title", nextSource?.title ?? "", {
        shouldDirty: true,
        shouldValidate: nextSource !== null,
      });
    if (nextSource) form.setValue("kind", nextSource.kind);
    if (nextSource?.isPrivate) form.setValue("isPrivate", true);
    setSource(nextSource);
  }

  const renderSource = (option: ChecklistSource): ReactNode => (
    <ListRow
      key={option.id}
      testID={`source-${option.id}`}
      title={option.title}
      subtitle={joinParts([t("checklists.itemCount", { count: option.itemTexts.length }), option.tripName])}
      leading={<IconTile {...option.visual} />}
      isChecked={option.id === source?.id}
      trailing={<CheckMark isChecked={option.id === source?.id} />}
      onPress={() => selectSource(option)}
    />
  );

  return (
    <FormScreen
      testID="checklist-form-screen"
      title={t("checklists.newList")}
      submitButton={<SaveButton title={t("checklists.create")} form={form} save={writeChecklist} />}
    >
      <Controller
        control={form.control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            testID="checklist-kind"
            options={KINDS.map((value) => ({ value, label: t(`checklists.kinds.${value}`) }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        testID="checklist-title"
        control={form.control}
        name="title"
        label={t("checklists.name")}
        autoFocus
        returnKeyType="done"
      />
      <Card>
        <Controller
          control={form.control}
          name="isPrivate"
          render={({ field }) => (
            <SwitchRow
              testID="checklist-private"
              title={t("common.onlyMe")}
              subtitle={t("checklists.onlyMeDescription")}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <SectionHeader title={t("checklists.startFrom")} variant="label" />
      <RowGroup>
        <ListRow
          testID="source-blank"
          title={t("checklists.blank")}
          leading={<IconTile icon="add" color="other" />}
          isChecked={source === null}
          trailing={<CheckMark isChecked={source === null} />}
          onPress={() => selectSource(null)}
        />
        {listTemplates().map(renderSource)}
      </RowGroup>
      {otherTripLists.length > 0 && (
        <>
          <SectionHeader title={t("checklists.fromOtherTrips")} variant="label" />
          <RowGroup>{otherTripLists.map(renderSource)}</RowGroup>
        </>
      )}
    </FormScreen>
  );
}
