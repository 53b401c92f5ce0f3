import { useFormContext, useFormState, useWatch, type Control } from "react-hook-form";

import type { ExpenseValues, Participant } from "./expense-values";

interface ExpenseFormState {
  control: Control<ExpenseValues>;
  values: ExpenseValues;
  /**
   * Errors show once this is true. Fields derive them from `values`, because most depend on several fields
   * and react-hook-form revalidates only the one that changed.
   */
  isSubmitted: boolean;
  updateValues(changes: Partial<ExpenseValues>): void;
  updateParticipant(memberId: string, changes: Partial<Participant>): void;
}

/** Returns the state of the enclosing `ExpenseForm`. */
export function useExpenseForm(): ExpenseFormState {
  const { control, setValue } = useFormContext<ExpenseValues>();
  const { isSubmitted } = useFormState({ control });
  // Every field has a default value, so none is undefined.
  const values = useWatch({ control }) as ExpenseValues;

  function updateValues(changes: Partial<ExpenseValues>): void {
    for (const [name, value] of Object.entries(changes))
      setValue(name as keyof ExpenseValues, value, { shouldDirty: true });
  }

  function updateParticipant(memberId: string, changes: Partial<Participant>): void {
    const participants = values.participants.map((participant) =>
      participant.memberId === memberId ? { ...participant, ...changes } : participant,
    );
    updateValues({ participants });
  }

  return { control, values, isSubmitted, updateValues, updateParticipant };
}
