import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { sanitizeFileName } from "@/domain/text";
import type { OutputFile } from "@/services";

const OUTPUT_DIRECTORY = "exports";

/** Android's receiving app reads a file after `shareAsync` resolves, so exports are deleted at the next launch. */
export function deleteExportedFiles(): void {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY);
  if (directory.exists) directory.delete();
}

export async function shareFile({ fileName, mimeType, writeContent }: OutputFile): Promise<void> {
  const file = new File(Paths.cache, OUTPUT_DIRECTORY, sanitizeFileName(fileName));
  file.create({ intermediates: true, overwrite: true });
  try {
    const handle = file.open();
    await writeContent((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    file.delete();
    throw error;
  }
}
