import type { DocumentServices } from "@/services";

import { deleteExportedFiles, shareFile } from "../core/sharing";
import { camera } from "./camera";
import { fileStore } from "./file-store";
import { NativePdfView } from "./NativePdfView";
import { convertToJpeg, pickFile, pickPhoto } from "./source-files";

export function createNativeDocumentServices(): DocumentServices {
  deleteExportedFiles();
  return { fileStore, camera, PdfView: NativePdfView, pickFile, pickPhoto, convertToJpeg, shareFile };
}
