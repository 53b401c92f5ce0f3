import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components";
import type { PdfErrorCode } from "@/services";

interface FileProblemProps {
  code: PdfErrorCode | "missing" | "unreadableImage";
  message?: string;
  children?: ReactNode;
}

export function FileProblem({ code, message, children }: FileProblemProps): ReactNode {
  const { t } = useTranslation();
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
