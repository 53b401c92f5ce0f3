import { del, get, keys, set } from "idb-keyval";

import { FILE_DIRECTORY } from "@/domain/documents";
import type { Bytes, FileStore } from "@/services";

import { prefetchPdfjs } from "./vendor";

/** Keeps files in IndexedDB, so that they survive a reload. */
export const fileStore: FileStore = {
  async getUri(path) {
    const bytes = await get<Bytes>(path);
    return bytes ? URL.createObjectURL(new Blob([bytes])) : null;
  },
  async readBytes(path) {
    const bytes = await get<Bytes>(path);
    if (!bytes) throw new Error(`No stored file at path=${path}`);
    return bytes;
  },
  async writeBytes(path, bytes) {
    // IndexedDB stores a view's whole buffer, so the bytes are copied to a buffer of their own.
    await set(path, bytes.slice()).catch((error: DOMException) => {
      throw error.name === "QuotaExceededError" ? new Error(`ENOSPC: cannot write path=${path}`) : error;
    });
  },
  async listPaths() {
    const paths = (await keys()).map(String).filter((key) => key.startsWith(`${FILE_DIRECTORY}/`));
    // The app lists its files at launch and after each import, and a stored PDF must open offline.
    if (paths.some((path) => path.endsWith(".pdf"))) prefetchPdfjs();
    return paths;
  },
  deleteFile: (path) => del(path),
};
