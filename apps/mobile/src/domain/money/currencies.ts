export type Currency = {
  /** ISO 4217 code. */
  code: string;
  name: string;
  symbol: string;
  /** Decimal digits of the minor unit: 0 for the currencies quoted in thousands, otherwise as in ISO 4217. */
  minorDigits: number;
  /** ISO 3166-1 alpha-2 code of the issuer, or "EU". */
  flagCountry: string;
};

/** In picker order: Southeast Asia, then USD, EUR and GBP, then the others by name. */
export const CURRENCIES: readonly Currency[] = [
  { code: "VND", name: "Vietnamese dong", symbol: "₫", minorDigits: 0, flagCountry: "VN" },
  { code: "THB", name: "Thai baht", symbol: "฿", minorDigits: 2, flagCountry: "TH" },
  { code: "LAK", name: "Lao kip", symbol: "₭", minorDigits: 0, flagCountry: "LA" },
  { code: "KHR", name: "Cambodian riel", symbol: "៛", minorDigits: 0, flagCountry: "KH" },
  { code: "MYR", name: "Malaysian ringgit", symbol: "RM", minorDigits: 2, flagCountry: "MY" },
  { code: "SGD", name: "Singapore dollar", symbol: "S$", minorDigits: 2, flagCountry: "SG" },
  { code: "IDR", name: "Indonesian rupiah", symbol: "Rp", minorDigits: 0, flagCountry: "ID" },
  { code: "PHP", name: "Philippine peso", symbol: "₱", minorDigits: 2, flagCountry: "PH" },
  { code: "MMK", name: "Myanmar kyat", symbol: "Ks", minorDigits: 0, flagCountry: "MM" },
  { code: "BND", name: "Brunei dollar", symbol: "B$", minorDigits: 2, flagCountry: "BN" },
  { code: "USD", name: "US dollar", symbol: "$", minorDigits: 2, flagCountry: "US" },
  { code: "EUR", name: "Euro", symbol: "€", minorDigits: 2, flagCountry: "EU" },
  { code: "GBP", name: "British pound", symbol: "£", minorDigits: 2, flagCountry: "GB" },
  { code: "ARS", name: "Argentine peso", symbol: "AR$", minorDigits: 2, flagCountry: "AR" },
  { code: "AUD", name: "Australian dollar", symbol: "A$", minorDigits: 2, flagCountry: "AU" },
  { code: "BRL", name: "Brazilian real", symbol: "R$", minorDigits: 2, flagCountry: "BR" },
  { code: "CAD", name: "Canadian dollar", symbol: "C$", minorDigits: 2, flagCountry: "CA" },
  { code: "CLP", name: "Chilean peso", symbol: "CL$", minorDigits: 0, flagCountry: "CL" },
  { code: "CNY", name: "Chinese yuan", symbol: "CN¥", minorDigits: 2, flagCountry: "CN" },
  { code: "COP", name: "Colombian peso", symbol: "CO$", minorDigits: 2, flagCountry: "CO" },
  { code: "CZK", name: "Czech koruna", symbol: "Kč", minorDigits: 2, flagCountry: "CZ" },
  { code: "DKK", name: "Danish krone", symbol: "kr", minorDigits: 2, flagCountry: "DK" },
  { code: "HKD", name: "Hong Kong dollar", symbol: "HK$", minorDigits: 2, flagCountry: "HK" },
  { code: "HUF", name: "Hungarian forint", symbol: "Ft", minorDigits: 2, flagCountry: "HU" },
  { code: "ISK", name: "Icelandic króna", symbol: "kr", minorDigits: 0, flagCountry: "IS" },
  { code: "INR", name: "Indian rupee", symbol: "₹", minorDigits: 2, flagCountry: "IN" },
  { code: "ILS", name: "Israeli shekel", symbol: "₪", minorDigits: 2, flagCountry: "IL" },
  { code: "JPY", name: "Japanese yen", symbol: "¥", minorDigits: 0, flagCountry: "JP" },
  { code: "MXN", name: "Mexican peso", symbol: "MX$", minorDigits: 2, flagCountry: "MX" },
  { code: "TWD", name: "New Taiwan dollar", symbol: "NT$", minorDigits: 2, flagCountry: "TW" },
  { code: "NZD", name: "New Zealand dollar", symbol: "NZ$", minorDigits: 2, flagCountry: "NZ" },
  { code: "NOK", name: "Norwegian krone", symbol: "kr", minorDigits: 2, flagCountry: "NO" },
  { code: "PLN", name: "Polish złoty", symbol: "zł", minorDigits: 2, flagCountry: "PL" },
  { code: "RON", name: "Romanian leu", symbol: "lei", minorDigits: 2, flagCountry: "RO" },
  { code: "RUB", name: "Russian rouble", symbol: "₽", minorDigits: 2, flagCountry: "RU" },
  { code: "ZAR", name: "South African rand", symbol: "R", minorDigits: 2, flagCountry: "ZA" },
  { code: "KRW", name: "South Korean won", symbol: "₩", minorDigits: 0, flagCountry: "KR" },
  { code: "SEK", name: "Swedish krona", symbol: "kr", minorDigits: 2, flagCountry: "SE" },
  { code: "CHF", name: "Swiss franc", symbol: "CHF", minorDigits: 2, flagCountry: "CH" },
  { code: "TRY", name: "Turkish lira", symbol: "₺", minorDigits: 2, flagCountry: "TR" },
  { code: "AED", name: "UAE dirham", symbol: "AED", minorDigits: 2, flagCountry: "AE" },
  { code: "UAH", name: "Ukrainian hryvnia", symbol: "₴", minorDigits: 2, flagCountry: "UA" },
];

const CURRENCY_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

const CODES_QUOTED_IN_THOUSANDS = new Set(["VND", "IDR", "LAK", "KHR", "MMK"]);

const EUR_REGIONS = new Set(
  "AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK".split(" "),
);
const USD_REGIONS = new Set(["EC", "GU", "PA", "PR", "SV", "TL"]);

const MAX_AMOUNT = 1_000_000;

/** An unlisted `code`, which a newer client can sync, gets two minor digits and itself as the symbol. */
export function getCurrency(code: string): Currency {
  return (
    CURRENCY_BY_CODE.get(code) ?? {
      code,
      name: code,
      symbol: code,
      minorDigits: 2,
      flagCountry: code.slice(0, 2),
    }
  );
}

/** Returns the currency code of an ISO 3166-1 alpha-2 region, or null if it is not in `CURRENCIES`. */
export function getRegionCurrency(regionCode: string | null | undefined): string | null {
  const region = regionCode?.toUpperCase() ?? "";
  if (EUR_REGIONS.has(region)) return "EUR";
  if (USD_REGIONS.has(region)) return "USD";
  return CURRENCIES.find((currency) => currency.flagCountry === region)?.code ?? null;
}

export function isQuotedInThousands(currency: string): boolean {
  return CODES_QUOTED_IN_THOUSANDS.has(currency);
}

/** Returns the number of minor units in one major unit of `currency`. */
export function getMinorUnitFactor(currency: string): number {
  return 10 ** getCurrency(currency).minorDigits;
}

export function convertToMinorUnits(amountMajor: number, currency: string): number {
  return Math.round(amountMajor * getMinorUnitFactor(currency));
}

/** Returns the inclusive upper limit of one expense, in minor units of `currency`. */
export function getMaxAmountMinor(currency: string): number {
  return MAX_AMOUNT * (isQuotedInThousands(currency) ? 1000 : getMinorUnitFactor(currency));
}
