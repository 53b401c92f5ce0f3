import type { ReactNode } from "react";

import type { PdfViewProps } from "@/services";

export function BrowserPdfView({ uri }: PdfViewProps): ReactNode {
  return <embed src={uri} type="application/pdf" style={{ flex: 1 }} />;
}
