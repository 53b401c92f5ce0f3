import { t } from "i18next";

import type { Transfer } from "@/domain/money";

import { useMemberLookup } from "../useMemberLookup";

export function useTransferTitle({ fromId, toId }: Transfer, status: "suggested" | "paid"): string {
  const getMember = useMemberLookup();
  const sender = getMember(fromId);
  const receiver = getMember(toId);
  const names = { from: sender.label, to: receiver.label };
  if (sender.isSelf) return t(`expenses.balances.${status}.fromSelf`, names);
  return t(`expenses.balances.${status}.${receiver.isSelf ? "toSelf" : "others"}`, names);
}
