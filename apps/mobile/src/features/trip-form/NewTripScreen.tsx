import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getDatabase } from "@/data/database";
import { useDefaultCurrency } from "@/data/preferences";
import { createTrip } from "@/data/repositories/trips";
import { addDays } from "@/domain/dates";
import { useOwnerName } from "@/features/trips";
import { useServices, useToday } from "@/services";
import { DEFAULT_COVER } from "@/theme";

import { TripForm } from "./TripForm";

const DEFAULT_DAY_COUNT = 7;

export function NewTripScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const baseCurrency = useDefaultCurrency();
  const ownerName = useOwnerName();
  const database = getDatabase(useServices());

  return (
    <TripForm
      title={t("tripForm.newTitle")}
      submitLabel={t("tripForm.create")}
      defaultValues={{
        name: "",
        startDate: today,
        endDate: addDays(today, DEFAULT_DAY_COUNT - 1),
        countries: [],
        baseCurrency,
        budget: "",
        cover: DEFAULT_COVER,
      }}
      save={(fields) => database.write((context) => createTrip(context, { ...fields, ownerName }))}
      onSaved={(trip) => router.replace(`/trips/${trip.id}/itinerary`)}
    />
  );
}
