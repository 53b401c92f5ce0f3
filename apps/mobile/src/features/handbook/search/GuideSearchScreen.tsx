import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import {
  Button,
  Chip,
  ChipGroup,
  ContentView,
  EmptyState,
  SavedResultsBanner,
  Screen,
  ScrollBody,
  SearchField,
  SectionHeader,
  SkeletonRows,
} from "@/components";
import { useCountryOptions, useDebouncedQuery, useGuides } from "@/data/content";

import { CountryChips } from "../CountryChips";
import { TopicResults } from "./TopicResults";

function Suggestions({ onSelect }: { onSelect(text: string): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <View className="gap-1.5 pt-3">
        <SectionHeader variant="label" title={t("handbook.search.suggestionsTitle")} />
        <ChipGroup>
          {t("handbook.search.suggestions", { returnObjects: true }).map((text) => (
            <Chip
              key={text}
              testID="guide-suggestion"
              icon="search"
              label={text}
              onPress={() => onSelect(text)}
            />
          ))}
        </ChipGroup>
      </View>
    </ScrollBody>
  );
}

/** A null `initialCountry` searches every guide. */
export function GuideSearchScreen({ initialCountry }: { initialCountry: string | null }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [country, setCountry] = useState(initialCountry);
  const query = useDebouncedQuery(text);
  const countries = useCountryOptions();
  const guidesQuery = useGuides(country ? [country] : countries.map(({ code }) => code), {
    isNeeded: text !== "",
  });

  const emptyState = guidesQuery.isFetching ? (
    <SkeletonRows />
  ) : (
    <EmptyState
      illustration="no-results"
      title={t("handbook.search.emptyTitle")}
      message={t("common.noMatches", { query })}
    >
      {country !== null && (
        <Button
          testID="search-all-guides"
          variant="secondary"
          title={t("handbook.search.searchAll")}
          onPress={() => setCountry(null)}
        />
      )}
    </EmptyState>
  );

  return (
    <Screen testID="guide-search-screen" title={t("handbook.search.title")}>
      <SearchField
        testID="guide-query"
        label={t("handbook.search.title")}
        placeholder={t("handbook.search.placeholder")}
        autoFocus
        value={text}
        onChangeText={setText}
        className="mx-gutter my-1"
      />
      <CountryChips countries={countries} value={country} onChange={setCountry}>
        <Chip
          testID="country-all"
          label={t("handbook.search.allCountries")}
          isSelected={country === null}
          onPress={() => setCountry(null)}
        />
      </CountryChips>
      <SavedResultsBanner query={guidesQuery} className="px-gutter py-1" />
      {query === "" && guidesQuery.status !== "offline" ? (
        <Suggestions onSelect={setText} />
      ) : (
        <ContentView query={guidesQuery}>
          {(guides) => <TopicResults guides={guides} query={query} empty={emptyState} />}
        </ContentView>
      )}
    </Screen>
  );
}
