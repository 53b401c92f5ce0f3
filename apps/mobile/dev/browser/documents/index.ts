import { sanitizeFileName } from "@/domain/text";
import type { DocumentServices } from "@/services";

import { downloadBlob } from "../download";
import { BrowserPdfView } from "./BrowserPdfView";
import { camera } from "./camera";
import { fileStore } from "./file-store";
import { convertToJpeg, pickBrowserFile } from "./source-files";

export function createBrowserDocumentServices(): DocumentServices {
  return {
    fileStore,
    camera,
    PdfView: BrowserPdfView,
    pickFile: () => pickBrowserFile("*/*"),
    pickPhoto: () => pickBrowserFile("image/*,.heic"),
    convertToJpeg,
    async shareFile({ fileName, mimeType, writeContent }) {
      const parts: Blob[] = [];
      await writeContent((bytes) => parts.push(new Blob([bytes])));
      downloadBlob(new Blob(parts, { type: mimeType }), sanitizeFileName(fileName));
    },
  };
}
