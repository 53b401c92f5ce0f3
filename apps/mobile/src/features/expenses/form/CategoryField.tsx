import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { IconTile, Text } from "@/components";
import { splitIntoChunks } from "@/domain/collections";
import { EXPENSE_CATEGORIES, type ExpenseCategory } from "@/domain/money";
import { playHaptic } from "@/theme";

import { CATEGORY_VISUALS, getCategoryLabel } from "../labels";

/** Where one row is too narrow, the groups wrap into two rows of equal length. */
const CATEGORY_GROUPS = splitIntoChunks(EXPENSE_CATEGORIES, EXPENSE_CATEGORIES.length / 2);

interface CategoryFieldProps {
  value: ExpenseCategory;
  onChange(category: ExpenseCategory): void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps): ReactNode {
  const renderOption = (category: ExpenseCategory): ReactNode => (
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
      className="min-w-[54px] items-center gap-1 active:opacity-70"
    >
      <IconTile {...CATEGORY_VISUALS[category]} size={46} isFilled={category === value} />
      <Text variant="badge" weight={category === value ? 700 : 500}>
        {getCategoryLabel(category)}
      </Text>
    </Pressable>
  );

  return (
    <View
      role="radiogroup"
      aria-label={t("expenses.form.category")}
      className="-mx-1.5 flex-row flex-wrap gap-y-2"
    >
      {CATEGORY_GROUPS.map((categories) => (
        <View key={categories[0]} className="grow flex-row justify-around">
          {categories.map(renderOption)}
        </View>
      ))}
    </View>
  );
}
