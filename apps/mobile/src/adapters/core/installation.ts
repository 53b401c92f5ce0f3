import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

/**
 * System backups omit the cache directory, so a phone that was set up from another gets its own id. If the system
 * clears the cache, the new id can cause a redundant conflict copy of a note, but never a lost text.
 */
export function getInstallationId(): string {
  const file = new File(Paths.cache, "installation-id");
  const storedId = file.exists ? file.textSync() : "";
  if (storedId) return storedId;
  const id = randomUUID();
  file.create({ overwrite: true });
  file.write(id);
  return id;
}
