import type { ComponentType, Ref } from "react";

export type Bytes = Uint8Array<ArrayBuffer>;

/** Paths are relative to the app's document directory, whose absolute location changes on an iOS update. */
export interface FileStore {
  /** Returns null if the file does not exist. The URI is valid for this launch only. */
  getUri(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Bytes>;
  writeBytes(path: string, bytes: Bytes): Promise<void>;
  /** Lists the files in `FILE_DIRECTORY`. */
  listPaths(): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
}

/** A temporary copy of a file that comes from a picker or the camera. */
export interface SourceFile {
  name: string;
  uri: string;
  sizeBytes: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(offset: number, length: number): Promise<Bytes>;
  /** Deletes the temporary copy. */
  release(): void;
}

export interface OutputFile {
  fileName: string;
  mimeType: string;
  writeContent(appendBytes: (bytes: Bytes) => void): Promise<void>;
}

export interface CameraHandle {
  takePhoto(): Promise<SourceFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  Preview: ComponentType<CameraPreviewProps>;
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
}

export type PdfErrorCode = "damaged" | "passwordRequired";

export interface PdfViewProps {
  uri: string;
  password?: string;
  onPageChange(position: { pageIndex: number; pageCount: number }): void;
  onError(code: PdfErrorCode): void;
}

export interface DocumentServices {
  fileStore: FileStore;
  camera: Camera;
  PdfView: ComponentType<PdfViewProps>;
  /** Resolves to null if the picker is cancelled. */
  pickFile(): Promise<SourceFile | null>;
  /** Resolves to null if the picker is cancelled. */
  pickPhoto(): Promise<SourceFile | null>;
  /** Resolves to null if this device cannot decode `image`. */
  convertToJpeg(image: SourceFile): Promise<SourceFile | null>;
  /** Writes a temporary file and opens the share sheet. If `writeContent` rejects, the file is deleted. */
  shareFile(file: OutputFile): Promise<void>;
}
