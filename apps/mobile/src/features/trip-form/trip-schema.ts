import { t } from "i18next";
import { z } from "zod";

import type { TripFields } from "@/data/repositories/trips";
import { countDays } from "@/domain/dates";
import { formatAmount, getMaxAmountMinor, parseAmount } from "@/domain/money";
import { MAX_TRIP_DAYS, MAX_TRIP_NAME_LENGTH } from "@/domain/trips";
import { addFieldErrors, findLengthError } from "@/i18n";

const tripValuesSchema = z.object({
  name: z.string().trim(),
  startDate: z.string(),
  endDate: z.string(),
  countries: z.array(z.string()),
  baseCurrency: z.string(),
  budget: z.string().trim(),
  cover: z.string(),
});

export type TripFormValues = z.infer<typeof tripValuesSchema>;

function findNameError({ name }: TripFormValues): string | undefined {
  if (name === "") return t("tripForm.errors.nameRequired");
  return findLengthError(name, MAX_TRIP_NAME_LENGTH);
}

function findEndDateError(values: TripFormValues): string | undefined {
  const dayCount = countDays(values);
  if (dayCount < 1) return t("tripForm.errors.endBeforeStart");
  if (dayCount > MAX_TRIP_DAYS) return t("tripForm.errors.tooLong", { max: MAX_TRIP_DAYS, count: dayCount });
}

function findBudgetError({ budget, baseCurrency }: TripFormValues): string | undefined {
  if (budget === "") return undefined;
  const budgetMinor = parseAmount(budget, baseCurrency);
  const maxMinor = getMaxAmountMinor(baseCurrency);
  if (budgetMinor === null || budgetMinor <= 0) return t("tripForm.errors.budgetUnreadable");
  if (budgetMinor > maxMinor)
    return t("tripForm.errors.budgetTooLarge", { max: formatAmount(maxMinor, baseCurrency) });
}

export const tripSchema = tripValuesSchema
  .superRefine((values, context) => {
    const errors = {
      name: findNameError(values),
      endDate: findEndDateError(values),
      budget: findBudgetError(values),
    };
    addFieldErrors(context, errors);
  })
  .transform(({ budget, ...fields }): TripFields => ({
    ...fields,
    budgetMinor: parseAmount(budget, fields.baseCurrency),
  }));
