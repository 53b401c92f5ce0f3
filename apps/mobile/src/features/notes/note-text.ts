import { t } from "i18next";

/** A note's first line is its title. */
export function splitNoteText(text: string): { title: string; body: string } {
  const [title, ...bodyLines] = text.trim().split(/\s*\n\s*/);
  return { title: title || t("notes.untitled"), body: bodyLines.join("\n") };
}
