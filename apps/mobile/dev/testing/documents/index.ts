import { createElement, useEffect, useImperativeHandle } from "react";

import type { Bytes, CameraPreviewProps, DocumentServices } from "@/services";

import { createFileBytes, createMemoryFileStore, createSourceFile } from "./files";

interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Bytes;
}

function CameraPreview({ ref, onReady }: CameraPreviewProps): null {
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => createSourceFile("photo.jpg", createFileBytes("jpeg")),
  }));
  return null;
}

export function createTestDocumentServices(): DocumentServices & { sharedFiles: SharedFile[] } {
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    fileStore: createMemoryFileStore(),
    camera: {
      Preview: CameraPreview,
      requestPermission: jest.fn(async () => true),
      openPermissionSettings: jest.fn(async () => {}),
    },
    PdfView: (props) => createElement("PdfView", { testID: "pdf-view", ...props }),
    pickFile: jest.fn(async () => null),
    pickPhoto: jest.fn(async () => null),
    convertToJpeg: jest.fn(async ({ name }) => createSourceFile(name, createFileBytes("jpeg"))),
    async shareFile({ fileName, mimeType, writeContent }) {
      const chunks: Bytes[] = [];
      await writeContent((chunk) => chunks.push(chunk));
      sharedFiles.push({ fileName, mimeType, bytes: new Uint8Array(Buffer.concat(chunks)) });
    },
  };
}
