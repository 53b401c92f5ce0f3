import { useState, type ReactNode } from "react";

import { Chip, ChipRow, Flag } from "@/components";
import type { CountryOption } from "@/data/content";

interface CountryChipsProps {
  countries: CountryOption[];
  value: string | null;
  onChange(country: string): void;
  /** Chips before the countries. */
  children?: ReactNode;
}

export function CountryChips({ countries, value, onChange, children }: CountryChipsProps): ReactNode {
  // The initial selection goes first, so that it is visible without scrolling.
  const [firstCode] = useState(value);
  const sortedCountries = [...countries].sort(
    (first, second) => Number(second.code === firstCode) - Number(first.code === firstCode),
  );
  return (
    <ChipRow>
      {children}
      {sortedCountries.map(({ code, name }) => (
        <Chip
          key={code}
          testID={`country-${code}`}
          label={name}
          leading={<Flag country={code} width={18} />}
          isSelected={code === value}
          onPress={() => onChange(code)}
        />
      ))}
    </ChipRow>
  );
}
