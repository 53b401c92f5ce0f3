import { t } from "i18next";
import { useRef, useState, type ReactNode } from "react";
import { FlatList, ScrollView, View, type LayoutChangeEvent } from "react-native";

import { matchesSearchQuery } from "@/domain/text";

import { SearchField } from "../forms/SearchField";
import { Icon } from "../Icon";
import { GroupedRow, RowGroup } from "../lists/Card";
import { ListRow } from "../lists/ListRow";
import { Text } from "../Text";
import { Sheet } from "./Sheet";

const MAX_INLINE_OPTIONS = 12;
/** This many rows are visible on the smallest phone without scrolling. */
const MIN_VISIBLE_OPTIONS = 5;
const PRECEDING_ROWS_HEIGHT = 150;

export interface Option<Value extends string> {
  /** The row's test id is `option-${value}`. */
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface SelectOptions<Value extends string> {
  title: string;
  message?: string;
  options: Option<Value>[];
  selectedValue?: Value | null;
  /** The option that a long list without a search field opens on. */
  initialValue?: Value;
  /** Adds a search field with this label. */
  searchLabel?: string;
}

/** Rows vary in height, so all of them are mounted to measure the offset of row `initialIndex`. */
function ScrolledRows({ rows, initialIndex }: { rows: ReactNode[]; initialIndex: number }): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const scrollToRow = ({ nativeEvent }: LayoutChangeEvent): void =>
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y - PRECEDING_ROWS_HEIGHT, animated: false });

  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" contentContainerClassName="px-gutter">
      {rows.map((row, index) => (
        <View key={index} onLayout={index === initialIndex ? scrollToRow : undefined}>
          <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
            {row}
          </GroupedRow>
        </View>
      ))}
    </ScrollView>
  );
}

export function OptionSheet<Value extends string>({
  title,
  message,
  options,
  selectedValue,
  initialValue,
  searchLabel,
  onClose,
}: SelectOptions<Value> & { onClose(value?: Value): void }): ReactNode {
  const [query, setQuery] = useState("");

  const renderOption = ({ value, label, description, leading }: Option<Value>): ReactNode => (
    <ListRow
      key={value}
      testID={`option-${value}`}
      title={label}
      subtitle={description}
      leading={leading}
      isChecked={selectedValue === undefined ? undefined : value === selectedValue}
      trailing={value === selectedValue && <Icon name="checkmark-circle" size={24} color="primary" />}
      onPress={() => onClose(value)}
    />
  );

  if (searchLabel === undefined && options.length <= MAX_INLINE_OPTIONS) {
    return (
      <Sheet title={title} message={message} onClose={onClose}>
        <RowGroup>{options.map(renderOption)}</RowGroup>
      </Sheet>
    );
  }

  const initialIndex = options.findIndex(({ value }) => value === initialValue);
  if (searchLabel === undefined && initialIndex >= MIN_VISIBLE_OPTIONS) {
    return (
      <Sheet title={title} onClose={onClose} isFullHeight>
        <ScrolledRows rows={options.map(renderOption)} initialIndex={initialIndex} />
      </Sheet>
    );
  }

  const matches = options.filter((option) =>
    matchesSearchQuery(`${option.label} ${option.description ?? ""}`, query),
  );
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      {searchLabel !== undefined && (
        <SearchField
          testID="option-search"
          label={searchLabel}
          value={query}
          onChangeText={setQuery}
          className="mx-gutter mb-3"
        />
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-gutter"
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderOption(item)}
          </GroupedRow>
        )}
        ListEmptyComponent={
          <Text color="textSecondary" className="py-8 text-center">
            {t("common.noMatches", { query })}
          </Text>
        }
      />
    </Sheet>
  );
}
