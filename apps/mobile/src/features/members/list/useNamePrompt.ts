import { t } from "i18next";

import { useDialogs } from "@/components";
import type { Member } from "@/data/repositories/members";
import { MAX_MEMBER_NAME_LENGTH } from "@/domain/trips";
import { useCurrentTrip } from "@/features/trips";

/** Diacritics stay, because Thúy and Thùy are different names. */
const normalizeName = (name: string): string => name.normalize("NFC").toLowerCase();

/** Returns a function that asks for a new name for `member`, or for a new companion's name. */
export function useNamePrompt(): (member?: Member) => Promise<string | undefined> {
  const { activeMembers } = useCurrentTrip();
  const { promptText } = useDialogs();

  return (member) => {
    const otherNames = activeMembers
      .filter(({ id }) => id !== member?.id)
      .map(({ displayName }) => normalizeName(displayName));
    return promptText({
      title: member ? t("common.rename") : t("members.add.title"),
      label: t("members.name"),
      initialValue: member?.displayName,
      submitLabel: member ? t("common.save") : t("common.add"),
      maxLength: MAX_MEMBER_NAME_LENGTH,
      validate: (name) =>
        otherNames.includes(normalizeName(name)) ? t("members.nameTaken", { name }) : undefined,
    });
  };
}
