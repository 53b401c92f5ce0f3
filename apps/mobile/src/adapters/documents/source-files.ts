import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import type { SourceFile } from "@/services";

export const JPEG_QUALITY = 0.85;
/** Keeps the JPEG of a 48-megapixel HEIC photo under `MAX_DOCUMENT_BYTES`. */
const MAX_CONVERTED_PIXELS = 16_000_000;

/** `uri` must be a copy in the app's cache directory, because `release` deletes it. */
export function openSourceFile(uri: string, name?: string | null): SourceFile {
  const file = new File(uri);
  return {
    uri,
    name: name ?? file.name,
    sizeBytes: file.size,
    async readRange(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(Math.max(0, Math.min(length, file.size - offset)));
      } finally {
        handle.close();
      }
    },
    release() {
      if (file.exists) file.delete();
    },
  };
}

/** The picker is not filtered by type, because it would judge a file by its extension. */
export async function pickFile(): Promise<SourceFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return assets && openSourceFile(assets[0].uri, assets[0].name);
}

/** The system's photo picker needs no permission. */
export async function pickPhoto(): Promise<SourceFile | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images", shouldDownloadFromNetwork: true });
  return assets && openSourceFile(assets[0].uri, assets[0].fileName);
}

export async function convertToJpeg({ uri, name }: SourceFile): Promise<SourceFile | null> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync().catch(() => null);
    if (!original) return null;
    const scale = Math.min(1, Math.sqrt(MAX_CONVERTED_PIXELS / (original.width * original.height)));
    const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
    const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return openSourceFile(jpeg.uri, name);
  } finally {
    context.release();
  }
}
