import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, RowGroup, Screen, ScrollBody, SectionHeader, SkeletonRows, Text } from "@/components";
import { useCountryOptions, useRateTable } from "@/data/content";
import { useDefaultCurrency } from "@/data/preferences";
import {
  buildRateQuote,
  convertAmount,
  formatAmount,
  getMinorUnitFactor,
  getTableRate,
  groupDigits,
  type Conversion,
  type RateTable,
} from "@/domain/money";
import { formatDate } from "@/i18n";

import { ConverterCard, type CurrencyPair } from "./ConverterCard";
import { useCurrentCountry } from "./useCurrentCountry";

const BANKNOTE_MULTIPLES = [1, 2, 5, 10, 20, 50, 100];

/** Returns round amounts in minor units, starting from the largest power of ten that one US dollar buys. */
function listCommonAmounts(currency: string, table: RateTable): number[] {
  const exponent = Math.max(0, Math.floor(Math.log10(Number(table.perUsd[currency] ?? 1))));
  return BANKNOTE_MULTIPLES.map((multiple) => multiple * 10 ** exponent * getMinorUnitFactor(currency));
}

function RateDetails({ conversion, table }: { conversion: Conversion; table: RateTable }): ReactNode {
  const { t } = useTranslation();
  const quote = buildRateQuote(conversion);
  return (
    <>
      <Text
        testID="converter-rate"
        variant="caption"
        weight={600}
        color="textSecondary"
        className="text-center"
      >
        {t("handbook.converter.rate", {
          ...quote,
          value: groupDigits(quote.value),
          date: formatDate(table.date, "dayMonthYear"),
        })}
      </Text>
      <SectionHeader variant="label" title={t("handbook.converter.commonAmounts")} />
      <RowGroup>
        {listCommonAmounts(conversion.fromCurrency, table).map((amountMinor) => (
          <View key={amountMinor} accessible className="flex-row items-center gap-2 px-3.5 py-2.5">
            <Text tabular numberOfLines={1} adjustsFontSizeToFit className="flex-1">
              {formatAmount(amountMinor, conversion.fromCurrency)}
            </Text>
            <Icon name="arrow-forward" size={14} color="textSecondary" />
            <Text
              variant="subheading"
              tabular
              numberOfLines={1}
              adjustsFontSizeToFit
              className="flex-1 text-right"
            >
              {formatAmount(convertAmount(amountMinor, conversion), conversion.toCurrency)}
            </Text>
          </View>
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary" className="text-center">
        {t("handbook.converter.note")}
      </Text>
    </>
  );
}

function Converter({ country }: { country: string }): ReactNode {
  const table = useRateTable();
  const defaultCurrency = useDefaultCurrency();
  const foreignCountries = useCountryOptions().filter(({ currency }) => currency !== defaultCurrency);
  const localCountry = foreignCountries.find(({ code }) => code === country) ?? foreignCountries.at(0);
  const [text, setText] = useState("");
  const [pair, setPair] = useState<CurrencyPair>({
    fromCurrency: localCountry?.currency ?? defaultCurrency,
    toCurrency: defaultCurrency,
  });
  const rate = getTableRate(table, pair.fromCurrency, pair.toCurrency);
  return (
    <ScrollBody keyboardDismissMode="on-drag">
      <ConverterCard pair={pair} rate={rate} text={text} onPairChange={setPair} onTextChange={setText} />
      {rate !== null && <RateDetails conversion={{ ...pair, rate }} table={table} />}
    </ScrollBody>
  );
}

export function ConverterScreen(): ReactNode {
  const { t } = useTranslation();
  const country = useCurrentCountry();
  return (
    <Screen testID="converter-screen" title={t("handbook.converter.title")}>
      {country === null ? <SkeletonRows /> : <Converter country={country} />}
    </Screen>
  );
}
