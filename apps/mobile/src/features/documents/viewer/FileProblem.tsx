import { t } from "i18next";
import type { ReactNode } from "react";

import { EmptyState } from "@/components";
import type { PdfErrorCode } from "@/services";

interface FileProblemProps {
  code: PdfErrorCode | "missing" | "unreadableImage";
  message?: string;
  children?: ReactNode;
}

export function FileProblem({ code, message, children }: FileProblemProps): ReactNode {
  return (
    <EmptyState
      testID="file-problem"
      illustration="no-documents"
      title={t(`documents.viewer.${code}.title`)}
      message={message ?? t(`documents.viewer.${code}.message`)}
    >
      {children}
    </EmptyState>
  );
}
