import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Banner, Flag, Icon, ProgressBar, RowGroup, Text } from "@/components";
import type { Guide } from "@/data/content";
import { usePreference } from "@/data/preferences";
import { countDays } from "@/domain/dates";
import { isLimitUnknown, type StayLimit, type VisaStay } from "@/domain/trip-validation";
import { getCountryName } from "@/i18n";

import { formatLimitBasis } from "./format";
import { useVisaStaySheet } from "./useVisaStaySheet";

function DayCount({ dayCount, limit }: { dayCount: number; limit: StayLimit | null }): ReactNode {
  return (
    <View className="items-end">
      <Text
        testID="visa-day-count"
        variant="subheading"
        color={limit?.excessDayCount ? "danger" : "text"}
        tabular
      >
        {limit ? t("tripCheck.visa.dayCount", { count: dayCount, limit: limit.permittedDayCount }) : dayCount}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t("tripCheck.visa.unit", { count: limit?.permittedDayCount ?? dayCount })}
      </Text>
    </View>
  );
}

function VisaStayRow({ stay, onPress }: { stay: VisaStay; onPress(): void }): ReactNode {
  const [passportCountry] = usePreference("passportCountry");
  const { range, limit, rule } = stay;
  const country = getCountryName(stay.country);

  return (
    <Pressable
      testID={`visa-stay-${stay.country}`}
      role="button"
      onPress={onPress}
      className="gap-2 px-4 py-3.5 active:opacity-60"
    >
      <View className="flex-row items-center gap-3">
        <Flag country={stay.country} width={26} />
        <View className="flex-1">
          <Text variant="subheading">{country}</Text>
          <Text variant="caption" color={isLimitUnknown(stay) ? "warning" : "textSecondary"}>
            {formatLimitBasis(stay, passportCountry)}
          </Text>
        </View>
        <View className="-mr-1 flex-row items-center gap-1.5">
          {range && <DayCount dayCount={countDays(range)} limit={limit} />}
          <Icon name="chevron-forward" size={17} color="textSecondary" />
        </View>
      </View>
      {range && limit && (
        <ProgressBar
          label={t("tripCheck.visa.progress", { country })}
          ratio={countDays(range) / limit.permittedDayCount}
          color={limit.excessDayCount > 0 ? "danger" : "success"}
        />
      )}
      {rule?.note ? (
        <Text variant="caption" color="textSecondary">
          {rule.note}
        </Text>
      ) : null}
    </Pressable>
  );
}

export function VisaDaysCard({ stays, guides }: { stays: VisaStay[]; guides: Guide[] }): ReactNode {
  const openStaySheet = useVisaStaySheet(guides);
  return (
    <RowGroup>
      {stays.map((stay) => (
        <VisaStayRow key={stay.id} stay={stay} onPress={() => void openStaySheet(stay)} />
      ))}
      {stays.some(({ range }) => range === null) && (
        <View className="p-3">
          <Banner
            testID="visa-days-incomplete"
            tone="neutral"
            icon="information-circle"
            message={t("tripCheck.visa.incomplete")}
          />
        </View>
      )}
    </RowGroup>
  );
}
