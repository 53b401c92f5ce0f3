import type { ReactNode } from "react";
import PdfRendererView from "react-native-pdf-renderer";

import type { PdfViewProps } from "@/services";

export function NativePdfView({ uri, onPageChange, onError }: PdfViewProps): ReactNode {
  return (
    <PdfRendererView
      source={uri}
      onPageChange={(pageIndex, pageCount) => onPageChange({ pageIndex, pageCount })}
      onError={() => onError("damaged")}
      style={{ backgroundColor: "transparent" }}
    />
  );
}
