import { t } from "i18next";
import { useState, type ReactNode } from "react";

import { Chip, ChipGroup, Field, Flag } from "@/components";
import { useCountryOptions } from "@/data/content";
import { REGION_COUNTRIES } from "@/domain/trips";
import { getCountryName } from "@/i18n";

const COLLAPSED_COUNTRY_COUNT = 5;

export function CountriesField({
  value,
  onChange,
}: {
  value: string[];
  onChange(countries: string[]): void;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const catalogCountries = useCountryOptions().map((country) => country.code);
  // The bundled countries come first, so that the chips do not move when the server answers.
  const countries = [...new Set([...REGION_COUNTRIES, ...catalogCountries, ...value])];
  const visibleCountries = countries.filter(
    (country, index) => isExpanded || index < COLLAPSED_COUNTRY_COUNT || value.includes(country),
  );
  const hiddenCount = countries.length - visibleCountries.length;

  return (
    <Field label={t("tripForm.countries")}>
      <ChipGroup>
        {visibleCountries.map((country) => (
          <Chip
            key={country}
            testID={`country-${country}`}
            label={getCountryName(country)}
            leading={<Flag country={country} width={18} />}
            isSelected={value.includes(country)}
            onPress={() =>
              onChange(
                value.includes(country) ? value.filter((code) => code !== country) : [...value, country],
              )
            }
          />
        ))}
        {hiddenCount > 0 && (
          <Chip
            testID="more-countries"
            label={t("tripForm.moreCountries", { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ChipGroup>
    </Field>
  );
}
