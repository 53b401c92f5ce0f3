import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, navigateBack, NotFoundScreen, QueryScreen, useDialogs } from "@/components";
import { useLocalMutation } from "@/data/mutations";
import {
  deleteExpense,
  restoreExpense,
  updateExpense,
  type StoredExpense,
} from "@/data/repositories/expenses";
import { useCurrentTrip } from "@/features/trips";

import { getExpenseTitle } from "../labels";
import { useInitialExpenses } from "../queries";
import { ExpenseDetails } from "./ExpenseDetails";
import { ExpenseForm } from "./ExpenseForm";

function ExpenseEditor({
  expense,
  expenses,
}: {
  expense: StoredExpense;
  expenses: StoredExpense[];
}): ReactNode {
  const { t } = useTranslation();
  const { trip, isReadOnly } = useCurrentTrip();
  const dialogs = useDialogs();
  const restoration = useLocalMutation(restoreExpense);
  const deletion = useLocalMutation(deleteExpense, {
    onSuccess: () => dialogs.showUndoToast(getExpenseTitle(expense), () => restoration.mutate(expense)),
  });

  // Navigation waits for the render that unmounts the form, and with it the discard guard.
  useEffect(() => {
    if (deletion.isSuccess) navigateBack();
  }, [deletion.isSuccess]);

  if (isReadOnly || deletion.isSuccess) return <ExpenseDetails expense={expense} />;
  return (
    <ExpenseForm
      title={t(expense.isRefund ? "expenses.form.editRefundTitle" : "expenses.form.editTitle")}
      actions={
        <IconButton
          testID="delete-expense"
          icon="trash-outline"
          label={t("expenses.form.delete")}
          isDisabled={deletion.isPending}
          onPress={() => deletion.mutate(expense)}
        />
      }
      draft={expense}
      expenses={expenses}
      isScopeEditable={expense.createdBy === trip.selfMemberId}
      write={(context, fields) => updateExpense(context, expense, fields)}
      onSaved={(isSaved) => {
        if (!isSaved) dialogs.showToast(t("expenses.form.deletedElsewhere"));
      }}
    />
  );
}

/** Keeps the expense as it was when the screen opened, because deleting it or changing its scope removes its id. */
function ExpenseSnapshot({
  expenseId,
  expenses,
}: {
  expenseId: string;
  expenses: StoredExpense[];
}): ReactNode {
  const [expense] = useState(() => expenses.find(({ id }) => id === expenseId));
  return expense ? <ExpenseEditor expense={expense} expenses={expenses} /> : <NotFoundScreen />;
}

export function EditExpenseScreen({ expenseId }: { expenseId: string }): ReactNode {
  const query = useInitialExpenses(useCurrentTrip().trip.id);
  return (
    <QueryScreen query={query}>
      {(expenses) => <ExpenseSnapshot key={expenseId} expenseId={expenseId} expenses={expenses} />}
    </QueryScreen>
  );
}
