import { useState, type ReactNode } from "react";

import { ContentView, OfflineState, Screen, SkeletonRows } from "@/components";
import { useCountryOptions, useGuide, type Guide } from "@/data/content";

import { CountryChips } from "../CountryChips";
import { useCurrentCountry } from "./useCurrentCountry";

interface CountryToolScreenProps {
  testID: string;
  title: string;
  /** Defaults to the country that the traveller is in. */
  initialCountry?: string;
  children(guide: Guide): ReactNode;
}

/** A screen that shows one part of the selected country's guide. */
export function CountryToolScreen({
  testID,
  title,
  initialCountry,
  children,
}: CountryToolScreenProps): ReactNode {
  const [selectedCountry, setSelectedCountry] = useState(initialCountry);
  const currentCountry = useCurrentCountry();
  const countries = useCountryOptions();
  const country = selectedCountry ?? currentCountry;
  const query = useGuide(country);
  return (
    <Screen testID={testID} title={title}>
      {country === null ? (
        <SkeletonRows />
      ) : (
        <>
          <CountryChips countries={countries} value={country} onChange={setSelectedCountry} />
          <ContentView
            key={country}
            query={query}
            offline={<OfflineState subject="guide" onRetry={query.refetch} />}
          >
            {children}
          </ContentView>
        </>
      )}
    </Screen>
  );
}
