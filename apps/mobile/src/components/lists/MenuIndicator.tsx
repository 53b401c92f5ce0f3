import { t } from "i18next";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useTheme } from "@/theme";

import { Icon } from "../Icon";

/** Marks a row that opens a menu, and spins while the chosen action runs. */
export function MenuIndicator({ isPending }: { isPending: boolean }): ReactNode {
  const { colors } = useTheme();
  if (isPending) return <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />;
  return <Icon name="ellipsis-horizontal" size={18} color="textSecondary" />;
}
