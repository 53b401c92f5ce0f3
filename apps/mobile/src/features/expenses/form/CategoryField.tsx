import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView } from "react-native";

import { IconTile, Text } from "@/components";
import { EXPENSE_CATEGORIES, type ExpenseCategory } from "@/domain/money";
import { playHaptic } from "@/theme";

import { CATEGORY_VISUALS, getCategoryLabel } from "../labels";

export function CategoryField({
  value,
  onChange,
}: {
  value: ExpenseCategory;
  onChange(category: ExpenseCategory): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t("expenses.form.category")}
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter"
      contentContainerClassName="grow justify-evenly gap-1 px-1.5"
    >
      {EXPENSE_CATEGORIES.map((category) => (
        <Pressable
          key={category}
          testID={`expense-category-${category}`}
          role="radio"
          aria-label={getCategoryLabel(category)}
          aria-checked={category === value}
          onPress={() => {
            playHaptic("selection");
            onChange(category);
          }}
          className="items-center gap-1 active:opacity-70"
        >
          <IconTile {...CATEGORY_VISUALS[category]} size={46} isFilled={category === value} />
          <Text variant="badge" weight={category === value ? 700 : 500}>
            {getCategoryLabel(category)}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
