import { t } from "i18next";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import {
  Card,
  FieldError,
  Flag,
  Icon,
  IconButton,
  Text,
  TextInput,
  useAmountInput,
  useDialogs,
} from "@/components";
import {
  convertAmount,
  formatAmount,
  formatAmountInput,
  formatTypedAmount,
  getCurrency,
  getMaxAmountMinor,
  parseAmount,
} from "@/domain/money";

const MAX_TEXT_LENGTH = 16;
const EXAMPLE_AMOUNT_MINOR = 1_250;
/** A longer amount needs the smaller font size to fit a 320 pt screen. */
const MAX_DISPLAY_LENGTH = 12;

export interface CurrencyPair {
  fromCurrency: string;
  toCurrency: string;
}

function CurrencyButton({
  testID,
  code,
  onChange,
}: {
  testID: string;
  code: string;
  onChange(code: string): void;
}): ReactNode {
  const { selectCurrency } = useDialogs();
  const { name, flagCountry } = getCurrency(code);
  return (
    <Pressable
      testID={testID}
      role="button"
      aria-label={t("handbook.converter.changeCurrency", { name })}
      onPress={async () => onChange((await selectCurrency(code)) ?? code)}
      className="min-h-touch flex-row items-center gap-2 active:opacity-60"
    >
      <Flag country={flagCountry} width={24} />
      <Text variant="subheading">{code}</Text>
      <Text variant="caption" color="textSecondary" numberOfLines={1} className="shrink">
        {name}
      </Text>
      <Icon name="chevron-down" size={15} color="textSecondary" />
    </Pressable>
  );
}

function parseTypedAmount(text: string, currency: string): { amountMinor: number | null; error?: string } {
  // A trailing separator is an amount that is still being typed.
  const amountMinor = parseAmount(text.replace(/[.,]$/, "") || "0", currency);
  if (amountMinor === null) {
    const example = formatAmountInput(EXAMPLE_AMOUNT_MINOR, currency);
    return { amountMinor, error: t("handbook.converter.invalidAmount", { currency, example }) };
  }
  const maxAmountMinor = getMaxAmountMinor(currency);
  if (amountMinor <= maxAmountMinor) return { amountMinor };
  return {
    amountMinor: null,
    error: t("handbook.converter.tooLarge", { amount: formatAmount(maxAmountMinor, currency) }),
  };
}

function getAmountVariant(text: string): "display" | "title" {
  return text.length > MAX_DISPLAY_LENGTH ? "title" : "display";
}

interface ConverterCardProps {
  pair: CurrencyPair;
  /** Null if the rate table lacks either currency. */
  rate: string | null;
  text: string;
  onPairChange(pair: CurrencyPair): void;
  onTextChange(text: string): void;
}

export function ConverterCard({
  pair,
  rate,
  text,
  onPairChange,
  onTextChange,
}: ConverterCardProps): ReactNode {
  const { fromCurrency, toCurrency } = pair;
  const { amountMinor, error } = parseTypedAmount(text, fromCurrency);
  const resultMinor =
    amountMinor === null || rate === null ? null : convertAmount(amountMinor, { ...pair, rate });
  const inputProps = useAmountInput(text, onTextChange);
  const resultText = resultMinor === null ? "–" : formatAmount(resultMinor, toCurrency);

  function swapCurrencies(): void {
    onPairChange({ fromCurrency: toCurrency, toCurrency: fromCurrency });
    if (resultMinor) onTextChange(formatTypedAmount(resultMinor, toCurrency));
  }

  return (
    <Card className="px-4 pb-4 pt-1.5">
      <CurrencyButton
        testID="converter-from"
        code={fromCurrency}
        onChange={(code) => onPairChange({ ...pair, fromCurrency: code })}
      />
      <TextInput
        testID="converter-amount"
        label={t("handbook.converter.amount", { currency: fromCurrency })}
        variant={getAmountVariant(inputProps.value)}
        autoFocus
        inputMode={getCurrency(fromCurrency).minorDigits === 0 ? "numeric" : "decimal"}
        maxLength={MAX_TEXT_LENGTH}
        placeholder="0"
        {...inputProps}
        className="min-h-touch p-0"
      />
      <FieldError message={rate === null ? t("handbook.converter.noRate") : error} />
      <View className="flex-row items-center gap-2">
        <View className="h-px flex-1 bg-border" />
        <IconButton
          testID="converter-swap"
          icon="swap-vertical"
          variant="primary"
          label={t("handbook.converter.swap")}
          onPress={swapCurrencies}
        />
      </View>
      <CurrencyButton
        testID="converter-to"
        code={toCurrency}
        onChange={(code) => onPairChange({ ...pair, toCurrency: code })}
      />
      <Text
        testID="converter-result"
        aria-live="polite"
        variant={getAmountVariant(resultText)}
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {resultText}
      </Text>
    </Card>
  );
}
