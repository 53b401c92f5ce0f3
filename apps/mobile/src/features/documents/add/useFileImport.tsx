import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";

import { IconTile, useDialogs, type Option } from "@/components";
import type { WriteContext } from "@/data/database";
import { importFile, InvalidFileError, prepareFile, type ValidatedFile } from "@/data/documents/import-file";
import type { StoredFile } from "@/data/repositories/documents";
import { MAX_DOCUMENT_BYTES, MAX_DOCUMENT_TITLE_LENGTH, suggestTitle, suggestType } from "@/domain/documents";
import { truncateText } from "@/domain/text";
import { formatFileSize } from "@/i18n";
import { useServices, type SourceFile } from "@/services";
import { playHaptic, type Visual } from "@/theme";

import type { DocumentFormValues } from "../form/document-schema";
import { DocumentFormSheet, type DocumentFormOptions } from "../form/DocumentFormSheet";
import { CameraScreen } from "./CameraScreen";

/** The smallest size that `formatFileSize` does not round to the limit. */
const MIN_REPORTED_OVERSIZE_BYTES = MAX_DOCUMENT_BYTES + 100 * 1_024;

type FileSource = "file" | "photo" | "camera";
type StoredSource = "trip" | "vault";

const SOURCE_VISUALS: Record<FileSource | StoredSource, Visual> = {
  file: { icon: "folder-open", color: "transport" },
  photo: { icon: "images", color: "stay" },
  camera: { icon: "camera", color: "food" },
  trip: { icon: "ticket", color: "shopping" },
  vault: { icon: "lock-closed", color: "primary" },
};

export type DocumentDefaults = Partial<Omit<DocumentFormValues, "expiryDate">>;

interface ImportOptions {
  target: DocumentFormOptions["target"];
  defaults?: DocumentDefaults;
  insertRecord(context: WriteContext, fields: DocumentFormValues & StoredFile): Promise<string>;
}

/** Each function resolves to undefined if it is cancelled or its failure has been shown. */
interface FileImport {
  selectSource<Source extends StoredSource = never>(
    storedSources?: Source[],
  ): Promise<FileSource | Source | undefined>;
  /** Picks a file, asks for its details and resolves to the id of the new record. */
  importFromSource(source: FileSource, options: ImportOptions): Promise<string | undefined>;
}

export function useFileImport(): FileImport {
  const services = useServices();
  const dialogs = useDialogs();
  const limit = formatFileSize(MAX_DOCUMENT_BYTES);

  async function takePhoto(): Promise<SourceFile | undefined> {
    if (await services.camera.requestPermission())
      return dialogs.openOverlay<SourceFile>((close) => <CameraScreen onClose={close} />);
    const isConfirmed = await dialogs.confirmAction({
      title: t("documents.camera.denied.title"),
      message: t("documents.camera.denied.message"),
      confirmLabel: t("documents.camera.denied.action"),
    });
    if (isConfirmed) await services.camera.openPermissionSettings();
  }

  function confirmRetry({ code, sizeBytes }: InvalidFileError): Promise<boolean> {
    playHaptic("warning");
    const size = formatFileSize(Math.max(sizeBytes, MIN_REPORTED_OVERSIZE_BYTES));
    return dialogs.confirmAction({
      title: t(`documents.invalidFile.${code}.title`),
      message: t(`documents.invalidFile.${code}.message`, { size, limit }),
      confirmLabel: t("documents.invalidFile.chooseAnother"),
    });
  }

  async function pickValidFile(source: FileSource): Promise<ValidatedFile | undefined> {
    const pickers = { file: services.pickFile, photo: services.pickPhoto, camera: takePhoto };
    const file = await pickers[source]();
    if (!file) return undefined;
    try {
      return await prepareFile(services, file);
    } catch (error) {
      if (!(error instanceof InvalidFileError)) throw error;
      return (await confirmRetry(error)) ? pickValidFile(source) : undefined;
    }
  }

  // The app shell shows a toast for a failed mutation.
  const filePicking = useMutation({ mutationFn: pickValidFile });

  return {
    selectSource<Source extends StoredSource>(storedSources: Source[] = []) {
      const sources: (FileSource | Source)[] = ["file", "photo", "camera", ...storedSources];
      const options = sources.map((value): Option<FileSource | Source> => {
        const source: FileSource | StoredSource = value;
        return {
          value,
          label: t(`documents.add.${source}`),
          leading: <IconTile {...SOURCE_VISUALS[source]} />,
        };
      });
      return dialogs.selectOption({
        title: t("documents.add.title"),
        message: t("documents.add.limits", { limit }),
        options,
      });
    },

    async importFromSource(source, { target, defaults = {}, insertRecord }) {
      const file = await filePicking.mutateAsync(source).catch(() => undefined);
      if (!file) return undefined;
      // A photo's name is a serial number, which makes no title.
      const title = defaults.title || (source === "file" ? suggestTitle(file.name) : "");
      const defaultValues = {
        title: truncateText(title, MAX_DOCUMENT_TITLE_LENGTH),
        type: defaults.type ?? suggestType(file.name) ?? (target === "trip" ? "ticket" : "other"),
        isPrivate: defaults.isPrivate ?? false,
        expiryDate: null,
      };
      const id = await dialogs.openOverlay<string>((close) => (
        <DocumentFormSheet
          target={target}
          file={file}
          defaultValues={defaultValues}
          save={(values) =>
            importFile(services, file, (context, storedFile) =>
              insertRecord(context, { ...values, ...storedFile }),
            )
          }
          onClose={close}
        />
      ));
      file.release();
      return id;
    },
  };
}
