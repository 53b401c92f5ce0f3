import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Avatar,
  Button,
  ChipRow,
  EmptyState,
  IconTile,
  QueryView,
  Screen,
  SearchField,
  Text,
  useScrollReset,
} from "@/components";
import type { StoredExpense } from "@/data/repositories/expenses";
import { EXPENSE_CATEGORIES, EXPENSE_SCOPES, formatAmount } from "@/domain/money";
import { useCurrentTrip } from "@/features/trips";

import { CATEGORY_VISUALS, getCategoryLabel } from "../labels";
import { useExpenses } from "../queries";
import { useMemberLookup } from "../useMemberLookup";
import { EMPTY_FILTER, filterExpenses, type ExpenseFilter } from "./expense-filter";
import { ExpenseList } from "./ExpenseList";
import { FilterChip } from "./FilterChip";
import { useSpending } from "./useSpending";

interface SearchResultsProps {
  expenses: StoredExpense[];
  filter: ExpenseFilter;
  onClear(): void;
}

function SearchResults({ expenses, filter, onClear }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const { baseCurrency } = useCurrentTrip().trip;
  const matches = useMemo(
    () => filterExpenses(expenses, filter, t("expenses.categories", { returnObjects: true })),
    [expenses, filter, t],
  );
  const spending = useSpending(matches);
  const list = useScrollReset<StoredExpense>(filter);

  if (matches.length === 0) {
    return (
      <EmptyState
        illustration="no-results"
        title={t("expenses.search.emptyTitle")}
        message={t("expenses.search.emptyMessage")}
      >
        <Button
          testID="clear-filters"
          title={t("expenses.search.clear")}
          variant="secondary"
          onPress={onClear}
        />
      </EmptyState>
    );
  }

  return (
    <ExpenseList
      ref={list}
      expenses={matches}
      spending={spending}
      initialRowCount={9}
      header={
        <Text testID="search-summary" aria-live="polite" variant="subheading" className="px-0.5 pt-2">
          {t("expenses.search.summary", {
            count: matches.length,
            amount: formatAmount(spending.totalMinor, baseCurrency),
          })}
        </Text>
      }
    />
  );
}

export function ExpenseSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { trip, members } = useCurrentTrip();
  const getMember = useMemberLookup();
  const expensesQuery = useExpenses(trip.id);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const deferredFilter = useDeferredValue(filter);
  const updateFilter = (changes: Partial<ExpenseFilter>): void =>
    setFilter((current) => ({ ...current, ...changes }));

  return (
    <Screen testID="expense-search-screen" title={t("expenses.search.title")}>
      <SearchField
        testID="expense-query"
        autoFocus
        label={t("expenses.search.placeholder")}
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
        className="mx-gutter mb-1.5"
      />
      <ChipRow>
        <FilterChip
          testID="filter-category"
          title={t("expenses.search.filters.category")}
          options={EXPENSE_CATEGORIES.map((value) => ({
            value,
            label: getCategoryLabel(value),
            leading: <IconTile {...CATEGORY_VISUALS[value]} size={32} />,
          }))}
          value={filter.category}
          onChange={(category) => updateFilter({ category })}
        />
        <FilterChip
          testID="filter-payer"
          title={t("expenses.search.filters.payerId")}
          options={members.map((member) => ({
            value: member.id,
            label: getMember(member.id).label,
            leading: <Avatar person={member} />,
          }))}
          value={filter.payerId}
          onChange={(payerId) => updateFilter({ payerId })}
        />
        <FilterChip
          testID="filter-scope"
          title={t("expenses.search.filters.scope")}
          options={EXPENSE_SCOPES.map((value) => ({ value, label: t(`expenses.scopes.${value}`) }))}
          value={filter.scope}
          onChange={(scope) => updateFilter({ scope })}
        />
      </ChipRow>
      <QueryView query={expensesQuery}>
        {(expenses) => (
          <SearchResults
            expenses={expenses}
            filter={deferredFilter}
            onClear={() => setFilter(EMPTY_FILTER)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
