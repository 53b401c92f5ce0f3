import { REGION_COUNTRIES, type RegionCountry } from "@/domain/trips";
import { getCountryName } from "@/i18n";

import { useCountries } from "./hooks";
import type { Country } from "./types";

export type CountryOption = Pick<Country, "code" | "name" | "cover" | "currency">;

const BUNDLED_COUNTRIES: Record<RegionCountry, Pick<Country, "cover" | "currency">> = {
  VN: { cover: "karst-bay", currency: "VND" },
  TH: { cover: "golden-temple", currency: "THB" },
  ID: { cover: "volcano", currency: "IDR" },
  MY: { cover: "jungle-waterfall", currency: "MYR" },
  LA: { cover: "river-slowboat", currency: "LAK" },
  PH: { cover: "island-beach", currency: "PHP" },
  KH: { cover: "khmer-temple", currency: "KHR" },
  MM: { cover: "highland-lake", currency: "MMK" },
  TL: { cover: "island-beach", currency: "USD" },
  BN: { cover: "jungle-waterfall", currency: "BND" },
  SG: { cover: "city-skyline", currency: "SGD" },
};

/** Returns the server's countries, or the bundled ones until the server has been reached once. */
export function useCountryOptions(): CountryOption[] {
  return (
    useCountries().data ??
    REGION_COUNTRIES.map((code) => ({ code, name: getCountryName(code), ...BUNDLED_COUNTRIES[code] }))
  );
}
