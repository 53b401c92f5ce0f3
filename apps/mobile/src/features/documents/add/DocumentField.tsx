import { t } from "i18next";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button, Icon, SelectField } from "@/components";
import type { DocumentType } from "@/domain/documents";

import { DOCUMENT_TYPE_VISUALS } from "../format";
import { previewDocument } from "../navigation";
import { useTripDocuments } from "../queries";
import { useAddDocument } from "./useAddDocument";

interface DocumentFieldProps {
  testID: string;
  tripId: string;
  /** An id that is not on this device, such as another member's private document, shows as no link. */
  value: string | null;
  onChange(documentId: string | null): void;
  /** Called before `onChange` when the document is a newly imported file. */
  onImport?(documentId: string): void;
  label?: string;
  placeholder?: string;
  defaultTitle?: string;
  defaultType?: DocumentType;
  /** Makes a new document "Only me" without asking. */
  isPrivate?: boolean;
}

export function DocumentField({
  testID,
  tripId,
  value,
  onChange,
  onImport,
  label,
  placeholder,
  defaultTitle,
  defaultType,
  isPrivate,
}: DocumentFieldProps): ReactNode {
  const addDocument = useAddDocument();
  const document = useTripDocuments(tripId).data?.find(({ id }) => id === value);

  async function chooseDocument(): Promise<void> {
    const id = await addDocument({
      tripId,
      title: defaultTitle,
      type: defaultType,
      isPrivate,
      onImport,
      canChooseExisting: true,
    });
    if (id) onChange(id);
  }

  return (
    <View className="flex-row items-end gap-2.5">
      <SelectField
        testID={testID}
        label={label ?? t("documents.field.label")}
        placeholder={placeholder ?? t("documents.field.placeholder")}
        value={document?.title ?? null}
        detail={document?.isPrivate ? t("common.onlyMe") : undefined}
        icon={document ? undefined : "attach"}
        leading={
          document && <Icon name={DOCUMENT_TYPE_VISUALS[document.type].icon} size={18} color="primary" />
        }
        onPress={chooseDocument}
        onClear={() => onChange(null)}
        className="flex-1"
      />
      {document && (
        <Button
          testID={`${testID}-open`}
          title={t("documents.open")}
          accessibilityLabel={t("documents.openDocument", { title: document.title })}
          variant="secondary"
          onPress={() => previewDocument(document)}
        />
      )}
    </View>
  );
}
