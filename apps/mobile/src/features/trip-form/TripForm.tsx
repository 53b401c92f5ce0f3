import { zodResolver } from "@hookform/resolvers/zod";
import { t } from "i18next";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import {
  DateField,
  Flag,
  FormScreen,
  FormTextField,
  SaveButton,
  SelectField,
  useDialogs,
} from "@/components";
import type { TripFields } from "@/data/repositories/trips";
import { addDays, countDays } from "@/domain/dates";
import { formatAmount, getCurrency, parseAmount } from "@/domain/money";

import { CountriesField } from "./CountriesField";
import { CoverField } from "./CoverField";
import { tripSchema, type TripFormValues } from "./trip-schema";

const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface TripFormProps<Result> {
  title: string;
  submitLabel: string;
  defaultValues: TripFormValues;
  /** The reason why the currency cannot change. */
  currencyLockMessage?: string;
  save(fields: TripFields): Promise<Result | null>;
  onSaved?(result: Result): void;
}

export function TripForm<Result>({
  title,
  submitLabel,
  defaultValues,
  currencyLockMessage,
  save,
  onSaved,
}: TripFormProps<Result>): ReactNode {
  const dialogs = useDialogs();
  const form = useForm({ resolver: zodResolver(tripSchema), defaultValues });
  const { control, setValue } = form;
  const [cover, startDate, endDate, countries, baseCurrency, budget] = useWatch({
    control,
    name: ["cover", "startDate", "endDate", "countries", "baseCurrency", "budget"],
  });
  const dayCount = countDays({ startDate, endDate });
  const currency = getCurrency(baseCurrency);
  const dailyBudgetMinor = dayCount > 0 ? Math.round((parseAmount(budget, baseCurrency) ?? 0) / dayCount) : 0;

  function changeStartDate(date: string): void {
    setValue("startDate", date, AS_USER_EDIT);
    // A start after the end also shifts the end, which keeps the trip's length.
    setValue("endDate", date > endDate ? addDays(date, Math.max(0, dayCount - 1)) : endDate, AS_USER_EDIT);
  }

  async function changeCurrency(): Promise<void> {
    const code = await dialogs.selectCurrency(baseCurrency);
    if (code) setValue("baseCurrency", code, AS_USER_EDIT);
  }

  return (
    <FormScreen
      testID="trip-form-screen"
      title={title}
      submitButton={<SaveButton title={submitLabel} form={form} save={save} onSaved={onSaved} />}
    >
      <CoverField value={cover} onChange={(name) => setValue("cover", name, AS_USER_EDIT)} />
      <FormTextField
        testID="trip-name"
        control={control}
        name="name"
        label={t("tripForm.name")}
        placeholder={t("tripForm.namePlaceholder")}
        autoFocus={defaultValues.name === ""}
        returnKeyType="done"
      />
      <View className="flex-row gap-2.5">
        <DateField
          testID="trip-start"
          label={t("tripForm.start")}
          value={startDate}
          onChange={changeStartDate}
          className="flex-1"
        />
        <DateField
          testID="trip-end"
          label={
            dayCount > 0
              ? `${t("tripForm.end")} · ${t("common.units.days", { count: dayCount })}`
              : t("tripForm.end")
          }
          value={endDate}
          error={form.formState.errors.endDate?.message}
          onChange={(date) => setValue("endDate", date, AS_USER_EDIT)}
          className="flex-1"
        />
      </View>
      <CountriesField value={countries} onChange={(codes) => setValue("countries", codes, AS_USER_EDIT)} />
      <SelectField
        testID="trip-currency"
        label={t("tripForm.currency")}
        value={currency.code}
        detail={currency.name}
        leading={<Flag country={currency.flagCountry} />}
        trailingIcon={currencyLockMessage ? "lock-closed-outline" : "chevron-down"}
        hint={currencyLockMessage}
        isDisabled={currencyLockMessage !== undefined}
        onPress={changeCurrency}
      />
      <FormTextField
        testID="trip-budget"
        control={control}
        name="budget"
        label={t("tripForm.budget")}
        inputMode="decimal"
        prefix={currency.symbol}
        suffix={
          dailyBudgetMinor > 0
            ? t("tripForm.budgetPerDay", { amount: formatAmount(dailyBudgetMinor, baseCurrency) })
            : undefined
        }
      />
    </FormScreen>
  );
}
