import type { ColorName } from "@slowboat/tokens";

export type Position = "creditor" | "debtor" | "settled";

const POSITION_COLORS: Record<Position, ColorName> = {
  creditor: "success",
  debtor: "danger",
  settled: "textSecondary",
};

export function getPosition(balanceMinor: number): Position {
  if (balanceMinor === 0) return "settled";
  return balanceMinor > 0 ? "creditor" : "debtor";
}

export function getBalanceColor(balanceMinor: number): ColorName {
  return POSITION_COLORS[getPosition(balanceMinor)];
}
