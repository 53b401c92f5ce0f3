import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sanitizeFileName } from "@/domain/text";
import type { CoreServices } from "@/services";

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export const shareTextFile: CoreServices["shareTextFile"] = async ({ fileName, mimeType, text }) => {
  const file = new File(Paths.cache, sanitizeFileName(fileName));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};
