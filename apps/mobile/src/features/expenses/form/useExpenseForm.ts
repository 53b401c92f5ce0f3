import { createContext, useContext } from "react";
import { useWatch, type Control, type UseFormSetValue } from "react-hook-form";

import type { ExpenseFields } from "@/data/repositories/expenses";

import type { ExpenseValues, Participant } from "./expense-values";

interface ExpenseFormHandle {
  control: Control<ExpenseValues, unknown, ExpenseFields>;
  setValue: UseFormSetValue<ExpenseValues>;
  /**
   * Errors show once this is true. Fields derive them from `values`, because most depend on several fields
   * and react-hook-form revalidates only the one that changed.
   */
  hasFailedValidation: boolean;
}

/** Replaces `FormProvider`, whose value changes with every step of a submission and renders all fields again. */
export const ExpenseFormContext = createContext<ExpenseFormHandle | null>(null);

interface ExpenseFormState extends Omit<ExpenseFormHandle, "setValue"> {
  values: ExpenseValues;
  updateValues(changes: Partial<ExpenseValues>): void;
  updateParticipant(memberId: string, changes: Partial<Participant>): void;
}

/** Returns the state of the enclosing `ExpenseForm`. */
export function useExpenseForm(): ExpenseFormState {
  const handle = useContext(ExpenseFormContext);
  if (!handle) throw new Error("useExpenseForm requires an ExpenseFormContext");
  const { control, setValue, hasFailedValidation } = handle;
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

  return { control, values, hasFailedValidation, updateValues, updateParticipant };
}
