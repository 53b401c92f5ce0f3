import { t } from "i18next";
import type { ReactNode } from "react";

import { Card, Stat, StatRow } from "@/components";
import { useRateTable, type Guide } from "@/data/content";
import { useDefaultCurrency } from "@/data/preferences";
import {
  buildRateQuote,
  convertAmount,
  formatAmount,
  getMinorUnitFactor,
  getTableRate,
} from "@/domain/money";

function RateStat({ currency }: { currency: string }): ReactNode {
  const defaultCurrency = useDefaultCurrency();
  const rate = getTableRate(useRateTable(), defaultCurrency, currency);
  if (rate === null || currency === defaultCurrency)
    return <Stat label={t("handbook.guide.currency")} value={currency} />;

  const { unitCurrency, quoteCurrency, value } = buildRateQuote({
    fromCurrency: defaultCurrency,
    toCurrency: currency,
    rate,
  });
  const unitMinor = getMinorUnitFactor(unitCurrency);
  const quoteMinor = convertAmount(unitMinor, {
    fromCurrency: unitCurrency,
    toCurrency: quoteCurrency,
    rate: value,
  });
  return (
    <Stat
      label={t("handbook.guide.buys", { amount: formatAmount(unitMinor, unitCurrency) })}
      value={formatAmount(quoteMinor, quoteCurrency)}
    />
  );
}

export function QuickFacts({ guide }: { guide: Guide }): ReactNode {
  const [{ service, number }] = guide.emergencyNumbers;
  return (
    <Card testID="quick-facts" className="px-3.5 py-3">
      <StatRow>
        <RateStat currency={guide.currency} />
        <Stat
          label={t("handbook.guide.sections.plugs")}
          value={t("handbook.guide.plugs", { types: guide.plugTypes.join(", "), voltage: guide.voltage })}
        />
        <Stat
          label={t(
            service === "general" ? "handbook.emergency.title" : `handbook.emergency.services.${service}`,
          )}
          value={number}
        />
      </StatRow>
    </Card>
  );
}
