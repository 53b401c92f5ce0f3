import { t } from "i18next";

import type { Person } from "@/components";
import { getMemberLabel, useCurrentTrip } from "@/features/trips";

interface LedgerMember extends Person {
  /** "You" for the traveller, otherwise `displayName`. */
  label: string;
  isSelf: boolean;
  isFormer: boolean;
}

/** The lookup always succeeds, because an expense can sync before the record of a member that it names. */
export function useMemberLookup(): (memberId: string) => LedgerMember {
  const { trip, members } = useCurrentTrip();

  return (memberId) => {
    const member = members.find(({ id }) => id === memberId);
    const displayName = member?.displayName ?? t("expenses.unknownMember");
    return {
      displayName,
      colorIndex: member?.colorIndex ?? members.length,
      label: getMemberLabel({ id: memberId, displayName }, trip),
      isSelf: memberId === trip.selfMemberId,
      isFormer: member !== undefined && member.removedAt !== null,
    };
  };
}
