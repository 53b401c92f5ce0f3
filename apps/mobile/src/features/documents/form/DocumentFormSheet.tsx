import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "i18next";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";

import {
  Button,
  Card,
  Chip,
  ChipGroup,
  confirmDiscard,
  Field,
  FormTextField,
  SelectField,
  Sheet,
  SwitchRow,
  useDialogs,
  useExclusiveMutation,
} from "@/components";
import { DOCUMENT_TYPES, isPrivateByDefault, type DocumentType } from "@/domain/documents";
import { formatDate } from "@/i18n";
import { useToday } from "@/services";
import { playHaptic } from "@/theme";

import { DOCUMENT_TYPE_VISUALS } from "../format";
import { documentSchema, type DocumentFormValues } from "./document-schema";
import { FilePreview, type PreviewFile } from "./FilePreview";

const AS_USER_EDIT = { shouldDirty: true, shouldTouch: true };

export interface DocumentFormOptions {
  /** A trip document has a visibility, and a vault item has an expiry date. */
  target: "trip" | "vault";
  /** If `isPrivate` is true, the form does not offer to change it. */
  defaultValues: DocumentFormValues;
  /** The file of a new document. */
  file?: PreviewFile;
  /** Resolves to the record's id. */
  save(values: DocumentFormValues): Promise<string>;
}

export function DocumentFormSheet({
  target,
  defaultValues,
  file,
  save,
  onClose,
}: DocumentFormOptions & { onClose(id?: string): void }): ReactNode {
  const dialogs = useDialogs();
  const today = useToday();
  const { control, setValue, handleSubmit, formState } = useForm({
    resolver: zodResolver(documentSchema),
    defaultValues: {
      ...defaultValues,
      isPrivate: defaultValues.isPrivate || (file !== undefined && isPrivateByDefault(defaultValues.type)),
    },
  });
  const { isDirty, touchedFields } = formState;
  const [type, isPrivate, expiryDate] = useWatch({ control, name: ["type", "isPrivate", "expiryDate"] });
  const mutation = useExclusiveMutation({
    mutationFn: (values: DocumentFormValues) => save(values),
    onSuccess(id) {
      playHaptic("success");
      onClose(id);
    },
    isFinal: () => true,
  });

  function changeType(newType: DocumentType): void {
    setValue("type", newType, AS_USER_EDIT);
    if (file && !touchedFields.isPrivate)
      setValue("isPrivate", defaultValues.isPrivate || isPrivateByDefault(newType));
  }

  async function pickExpiryDate(): Promise<void> {
    const title = t("documents.form.expiryDate");
    const date = await dialogs.pickDateTime({ mode: "date", title, value: expiryDate ?? today });
    if (date) setValue("expiryDate", date, AS_USER_EDIT);
  }

  async function requestClose(): Promise<void> {
    if (mutation.isLocked()) return;
    if (!isDirty || (await confirmDiscard(dialogs))) onClose();
  }

  return (
    <Sheet
      title={t(file ? "documents.form.newTitle" : "documents.form.editTitle")}
      onClose={requestClose}
      footer={
        <Button
          testID="document-save"
          title={t("common.save")}
          isLoading={mutation.isPending}
          onPress={() => handleSubmit(mutation.mutate)()}
        />
      }
    >
      {file && <FilePreview file={file} />}
      <FormTextField
        testID="document-title"
        control={control}
        name="title"
        label={t("documents.form.title")}
        placeholder={t(
          target === "trip" ? "documents.form.titlePlaceholder" : "documents.form.vaultTitlePlaceholder",
        )}
        autoFocus={defaultValues.title === ""}
        returnKeyType="done"
      />
      <Field label={t("documents.form.type")}>
        <ChipGroup>
          {DOCUMENT_TYPES.map((value) => (
            <Chip
              key={value}
              testID={`document-type-${value}`}
              label={t(`documents.types.${value}`)}
              icon={DOCUMENT_TYPE_VISUALS[value].icon}
              isSelected={value === type}
              onPress={() => changeType(value)}
            />
          ))}
        </ChipGroup>
      </Field>
      {target === "vault" && (
        <SelectField
          testID="document-expiry"
          label={t("documents.form.expiryDate")}
          icon="calendar-outline"
          value={expiryDate && formatDate(expiryDate, "dayMonthYear")}
          placeholder={t("documents.form.noExpiryDate")}
          onPress={pickExpiryDate}
          onClear={() => setValue("expiryDate", null, AS_USER_EDIT)}
        />
      )}
      {target === "trip" && file && !defaultValues.isPrivate && (
        <Card>
          <SwitchRow
            testID="document-shared"
            title={t("documents.form.share")}
            subtitle={t(isPrivate ? "documents.form.privateHint" : "documents.form.sharedHint")}
            value={!isPrivate}
            onChange={(isShared) => setValue("isPrivate", !isShared, AS_USER_EDIT)}
          />
        </Card>
      )}
    </Sheet>
  );
}
