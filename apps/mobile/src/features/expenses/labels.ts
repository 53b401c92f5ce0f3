import { t } from "i18next";

import { groupDigits, type ExpenseCategory, type ExpenseEntry, type RateQuote } from "@/domain/money";
import { formatDate } from "@/i18n";
import type { Visual } from "@/theme";

export const CATEGORY_VISUALS: Record<ExpenseCategory, Visual> = {
  transport: { icon: "bus", color: "transport" },
  stay: { icon: "bed", color: "stay" },
  food: { icon: "restaurant", color: "food" },
  activities: { icon: "bicycle", color: "activities" },
  shopping: { icon: "bag-handle", color: "shopping" },
  other: { icon: "ellipsis-horizontal", color: "other" },
};

export function getCategoryLabel(category: ExpenseCategory): string {
  return t(`expenses.categories.${category}`);
}

export function getExpenseTitle({ title, category }: Pick<ExpenseEntry, "title" | "category">): string {
  return title || getCategoryLabel(category);
}

export function formatExpenseDate(date: string, today: string): string {
  if (date === today) return t("common.today");
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? "weekdayDayMonth" : "dayMonthYear");
}

export function formatQuote(quote: RateQuote): string {
  return t("expenses.form.quote", { ...quote, value: groupDigits(quote.value) });
}
