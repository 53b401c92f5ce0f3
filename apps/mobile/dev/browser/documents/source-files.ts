import { getDocumentAsync } from "expo-document-picker";

import type { SourceFile } from "@/services";

import { loadHeicDecoder } from "./vendor";

export function createBlobSource(blob: Blob, name: string): SourceFile {
  const uri = URL.createObjectURL(blob);
  return {
    name,
    uri,
    sizeBytes: blob.size,
    readRange: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}

export async function pickBrowserFile(type: string): Promise<SourceFile | null> {
  const file = (await getDocumentAsync({ type, base64: false })).assets?.[0].file;
  return file ? createBlobSource(file, file.name) : null;
}

export async function convertToJpeg(image: SourceFile): Promise<SourceFile | null> {
  const blob = new Blob([await image.readRange(0, image.sizeBytes)]);
  const jpeg = await loadHeicDecoder()
    .then((decodeHeic) => decodeHeic({ blob, type: "image/jpeg" }))
    .catch(() => null);
  return jpeg && createBlobSource(jpeg, image.name);
}
