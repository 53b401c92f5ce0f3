import { t } from "i18next";
import type { ReactNode } from "react";

import { RowGroup, Sheet } from "@/components";
import type { Source } from "@/data/content";

import { formatSourceDate } from "../format";
import { LinkRow } from "../LinkRow";

export function SourcesSheet({ sources, onClose }: { sources: Source[]; onClose(): void }): ReactNode {
  return (
    <Sheet title={t("handbook.guide.sources")} message={t("handbook.guide.sourcesNote")} onClose={onClose}>
      <RowGroup>
        {sources.map(({ name, date, url }, index) => (
          <LinkRow
            key={index}
            testID="source"
            title={name}
            description={date && formatSourceDate(date)}
            url={url}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
