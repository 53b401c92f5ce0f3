import Big from "big.js";

import { getMinorUnitFactor } from "./currencies";

export type Conversion = {
  fromCurrency: string;
  toCurrency: string;
  /** Major units of `toCurrency` per major unit of `fromCurrency`, as a decimal string. */
  rate: string;
};

// Rounding a quotient up keeps an exact half, such as 130 VND at 26,000 per USD, from falling below half a cent.
const PreciseBig = Big();
PreciseBig.DP = 30;
PreciseBig.RM = Big.roundUp;

export function invertRate(rate: string): string {
  return new PreciseBig(1).div(rate).toFixed();
}

type Fraction = { numerator: bigint; denominator: bigint };

/** Thousands of expenses share a few rates, and parsing a rate costs more than applying it. */
const fractionByRate = new Map<string, Fraction>();

function getRateFraction(rate: string): Fraction {
  let fraction = fractionByRate.get(rate);
  if (!fraction) {
    const [integerDigits = "", fractionDigits = ""] = new Big(rate).toFixed().split(".");
    fraction = {
      numerator: BigInt(integerDigits + fractionDigits),
      denominator: BigInt(`1${"0".repeat(fractionDigits.length)}`),
    };
    fractionByRate.set(rate, fraction);
  }
  return fraction;
}

/** Converts minor units of `fromCurrency` to minor units of `toCurrency`, rounding half away from zero. */
export function convertAmount(amountMinor: number, { fromCurrency, toCurrency, rate }: Conversion): number {
  if (fromCurrency === toCurrency) return amountMinor;
  const { numerator, denominator } = getRateFraction(rate);
  const dividend = BigInt(amountMinor) * numerator * BigInt(getMinorUnitFactor(toCurrency));
  const divisor = denominator * BigInt(getMinorUnitFactor(fromCurrency));
  const half = (amountMinor < 0 ? -divisor : divisor) / 2n;
  return Number((dividend + half) / divisor);
}
