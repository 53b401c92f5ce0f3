import {
  createFileName,
  detectMimeType,
  FILE_SIGNATURE_BYTES,
  MAX_DOCUMENT_BYTES,
  type DocumentMimeType,
} from "@/domain/documents";
import type { Services, SourceFile } from "@/services";

import { getDatabase, type WriteContext } from "../database";
import type { StoredFile } from "../repositories/documents";
import { storeFiles } from "./stored-files";

export type InvalidFileCode = "tooLarge" | "empty" | "unsupportedType";

export class InvalidFileError extends Error {
  readonly code: InvalidFileCode;
  readonly sizeBytes: number;

  constructor(code: InvalidFileCode, { name, sizeBytes }: SourceFile) {
    super(`File name=${name} with sizeBytes=${sizeBytes} is refused with code=${code}`);
    this.code = code;
    this.sizeBytes = sizeBytes;
  }
}

export type ValidatedFile = SourceFile & { mimeType: DocumentMimeType };

async function validateFile(source: SourceFile): Promise<ValidatedFile> {
  try {
    if (source.sizeBytes > MAX_DOCUMENT_BYTES) throw new InvalidFileError("tooLarge", source);
    const mimeType = detectMimeType(await source.readRange(0, FILE_SIGNATURE_BYTES));
    if (!mimeType) throw new InvalidFileError(source.sizeBytes === 0 ? "empty" : "unsupportedType", source);
    return { ...source, mimeType };
  } catch (error) {
    source.release();
    throw error;
  }
}

/**
 * Validates `source` by size and content, and converts HEIC to JPEG, which every member's device can decode.
 * It takes ownership of `source`; the caller releases the returned file.
 */
export async function prepareFile(services: Services, source: SourceFile): Promise<ValidatedFile> {
  const file = await validateFile(source);
  const jpeg = file.mimeType === "image/heic" ? await services.convertToJpeg(file) : null;
  if (!jpeg) return file;
  file.release();
  return validateFile(jpeg);
}

/** Copies `file` into the file store and commits its record. A failure leaves neither. */
export function importFile<Result>(
  services: Services,
  file: ValidatedFile,
  insertRecord: (context: WriteContext, storedFile: StoredFile) => Promise<Result>,
): Promise<Result> {
  const { mimeType, sizeBytes } = file;
  const fileName = createFileName(file.name.normalize("NFC"), mimeType);
  return storeFiles(services, async (reservePath) => {
    const localPath = reservePath(mimeType);
    await services.fileStore.writeBytes(localPath, await file.readRange(0, sizeBytes));
    return getDatabase(services).write((context) =>
      insertRecord(context, { mimeType, sizeBytes, fileName, localPath }),
    );
  });
}
