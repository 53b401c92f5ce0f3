import { t } from "i18next";
import { useState, type ReactNode } from "react";

import { EmptyState, SearchField, Sheet } from "@/components";
import { MAX_PAGE_SIZE, searchDestinations, useDestinationSearch, type Destination } from "@/data/content";
import { createDestinationRef, type DestinationRef } from "@/domain/itinerary";

import { DestinationRow } from "../DestinationRow";
import { PickerList } from "./PickerList";

export interface DestinationPickerOptions {
  title?: string;
  /** Destinations in these countries are listed first until the traveller types. */
  countries?: readonly string[];
}

interface DestinationSheetProps extends DestinationPickerOptions {
  footer?: ReactNode;
  onClose(destination?: DestinationRef): void;
}

export function DestinationSheet({
  title,
  countries = [],
  footer,
  onClose,
}: DestinationSheetProps): ReactNode {
  const [text, setText] = useState("");
  // One request lists every destination, so typing filters at once.
  const query = useDestinationSearch({ limit: MAX_PAGE_SIZE });

  const getPriority = ({ country }: Destination): number =>
    Number(text.trim() === "" && countries.includes(country));
  const matches =
    query.data &&
    searchDestinations(query.data, { query: text }).sort(
      (first, second) => getPriority(second) - getPriority(first),
    );

  return (
    <Sheet
      title={title ?? t("places.picker.destinationTitle")}
      isFullHeight
      footer={footer}
      onClose={onClose}
    >
      <SearchField
        testID="destination-search"
        autoFocus
        label={t("places.picker.destinationSearch")}
        value={text}
        onChangeText={setText}
        className="mx-gutter mb-3"
      />
      <PickerList
        query={{ ...query, data: matches }}
        searchKey={text}
        empty={
          <EmptyState
            illustration="no-results"
            title={t("places.picker.noDestinationsTitle")}
            message={t("places.search.emptyMessage")}
          />
        }
        renderRow={(destination) => (
          <DestinationRow
            destination={destination}
            onPress={() => onClose(createDestinationRef(destination))}
          />
        )}
      />
    </Sheet>
  );
}
