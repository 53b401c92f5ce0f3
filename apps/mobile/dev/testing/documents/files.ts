import type { Bytes, FileStore, SourceFile } from "@/services";

const SIGNATURES = {
  pdf: "%PDF-1.4\n",
  jpeg: "\xff\xd8\xff\xe0",
  png: "\x89PNG\r\n\x1a\n",
  heic: "\x00\x00\x00\x18ftypheic",
};

/** Returns the signature of `format` followed by `content`, one byte per character. */
export function createFileBytes(format: keyof typeof SIGNATURES, content = ""): Bytes {
  return Uint8Array.from(SIGNATURES[format] + content, (character) => character.charCodeAt(0));
}

export function createSourceFile(name: string, bytes: Uint8Array = createFileBytes("pdf")): SourceFile {
  return {
    name,
    uri: `file:///cache/${name}`,
    sizeBytes: bytes.length,
    readRange: jest.fn(async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length))),
    release: jest.fn(),
  };
}

/** `files` is keyed by absolute URI, so a test can move the document directory. */
export function createMemoryFileStore(
  directoryUri = "file:///container/Documents/",
  files = new Map<string, Bytes>(),
): FileStore {
  return {
    getUri: async (path) => (files.has(directoryUri + path) ? directoryUri + path : null),
    async readBytes(path) {
      const bytes = files.get(directoryUri + path);
      if (!bytes) throw new Error(`No stored file at path=${path}`);
      return bytes;
    },
    writeBytes: async (path, bytes) => void files.set(directoryUri + path, bytes),
    listPaths: async () => [...files.keys()].map((uri) => uri.slice(directoryUri.length)),
    deleteFile: async (path) => void files.delete(directoryUri + path),
  };
}
