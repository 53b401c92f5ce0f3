import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sanitizeFileName } from "@/domain/text";
import type { CoreServices, OutputFile } from "@/services";

const OUTPUT_DIRECTORY = "exports";

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** Android's receiving app reads a file after `shareAsync` resolves, so exports are deleted at the next launch. */
export function deleteExportedFiles(): void {
  const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY);
  if (directory.exists) directory.delete();
}

export async function shareFile({ fileName, mimeType, writeContent }: OutputFile): Promise<void> {
  // expo-file-system leaves square brackets unescaped, and Android's java.net.URI rejects them in a path.
  const safeName = sanitizeFileName(fileName).replaceAll("[", "(").replaceAll("]", ")");
  const file = new File(Paths.cache, OUTPUT_DIRECTORY, safeName);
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

export const shareTextFile: CoreServices["shareTextFile"] = ({ text, ...file }) =>
  shareFile({ ...file, writeContent: async (appendBytes) => appendBytes(new TextEncoder().encode(text)) });
