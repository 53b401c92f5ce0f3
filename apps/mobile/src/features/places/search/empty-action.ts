import { t } from "i18next";

import type { ButtonProps } from "@/components";

import type { CategorySearch } from "./useCategorySearch";

/** Returns the next step after a search without results: a wider area, else an empty query. */
export function getEmptyAction({ area, selectArea, setText }: CategorySearch): {
  message: string;
  button: ButtonProps;
} {
  if (area.kind === "everywhere") {
    return {
      message: t("places.search.emptyMessage"),
      button: { testID: "clear-search", title: t("places.search.clear"), onPress: () => setText("") },
    };
  }
  return {
    message: t("places.search.emptyAreaMessage"),
    button: {
      testID: "search-everywhere",
      title: t("places.search.searchEverywhere"),
      onPress: () => selectArea({ kind: "everywhere" }),
    },
  };
}
