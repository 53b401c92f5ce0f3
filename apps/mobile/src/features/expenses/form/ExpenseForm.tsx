import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "i18next";
import { useMemo, useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import { FormScreen, SaveButton } from "@/components";
import { getDatabase, type WriteContext } from "@/data/database";
import type { ExpenseFields } from "@/data/repositories/expenses";
import { shareImportedReceipt } from "@/data/repositories/receipts";
import { useCurrentTrip } from "@/features/trips";
import { useServices } from "@/services";

import { createExpenseSchema } from "./expense-schema";
import { buildExpenseValues, type ExpenseDraft } from "./expense-values";
import { ExpenseFormFields, type ExpenseFormFieldsProps } from "./ExpenseFormFields";
import { ThousandKey } from "./ThousandKey";
import { ExpenseFormContext } from "./useExpenseForm";

interface ExpenseFormProps<Result> extends Pick<ExpenseFormFieldsProps, "expenses" | "isScopeEditable"> {
  title: string;
  actions?: ReactNode;
  draft: ExpenseDraft;
  write(context: WriteContext, fields: ExpenseFields): Promise<Result>;
  onSaved(result: Result): void;
}

export function ExpenseForm<Result>({
  title,
  actions,
  draft,
  write,
  onSaved,
  ...fieldsProps
}: ExpenseFormProps<Result>): ReactNode {
  const { trip, activeMembers } = useCurrentTrip();
  const database = getDatabase(useServices());
  const resolver = useMemo(() => zodResolver(createExpenseSchema(trip)), [trip]);
  const [defaultValues] = useState(() =>
    buildExpenseValues(
      draft,
      trip.baseCurrency,
      activeMembers.map((member) => member.id),
    ),
  );
  const form = useForm({ resolver, defaultValues });
  const { control, setValue } = form;
  const [hasFailedValidation, setHasFailedValidation] = useState(false);
  const formHandle = useMemo(
    () => ({ control, setValue, hasFailedValidation }),
    [control, setValue, hasFailedValidation],
  );

  const [focusedMemberId, setFocusedMemberId] = useState<string | null>(null);
  const [importedReceiptId, setImportedReceiptId] = useState<string>();

  async function writeExpense(context: WriteContext, fields: ExpenseFields): Promise<Result> {
    if (fields.scope !== "trip" || fields.receiptDocumentId !== importedReceiptId)
      return write(context, fields);
    const receiptDocumentId = await shareImportedReceipt(context, { tripId: trip.id, id: importedReceiptId });
    return write(context, { ...fields, receiptDocumentId });
  }

  return (
    <ExpenseFormContext value={formHandle}>
      <FormScreen
        testID="expense-form-screen"
        title={title}
        actions={actions}
        submitButton={
          <SaveButton
            title={t("expenses.form.save")}
            form={form}
            save={async (fields) => onSaved(await database.write((context) => writeExpense(context, fields)))}
            onInvalid={() => setHasFailedValidation(true)}
          />
        }
        accessory={<ThousandKey memberId={focusedMemberId} />}
      >
        <ExpenseFormFields
          {...fieldsProps}
          onFocusAmount={setFocusedMemberId}
          importedReceiptId={importedReceiptId}
          onImportReceipt={setImportedReceiptId}
        />
      </FormScreen>
    </ExpenseFormContext>
  );
}
