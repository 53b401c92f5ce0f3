import { Directory, File, Paths } from "expo-file-system";

import { FILE_DIRECTORY } from "@/domain/documents";
import type { FileStore } from "@/services";

/** Also creates the parent directory, so the file can be written or be a download's destination. */
export function resolveStoredFile(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ idempotent: true });
  return file;
}

export const fileStore: FileStore = {
  async getUri(path) {
    const file = resolveStoredFile(path);
    return file.exists ? file.uri : null;
  },
  readBytes: async (path) => resolveStoredFile(path).bytes(),
  async writeBytes(path, bytes) {
    const file = resolveStoredFile(path);
    file.create({ overwrite: true });
    file.write(bytes);
  },
  async listPaths() {
    const directory = new Directory(Paths.document, FILE_DIRECTORY);
    return directory.exists ? directory.list().map(({ name }) => `${FILE_DIRECTORY}/${name}`) : [];
  },
  async deleteFile(path) {
    const file = resolveStoredFile(path);
    if (file.exists) file.delete();
  },
};
