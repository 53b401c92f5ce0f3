import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { QueryView, Skeleton, SkeletonBlock } from "@/components";
import type { DocumentMimeType } from "@/domain/documents";
import { useServices } from "@/services";

import { FileProblem } from "./FileProblem";
import { ImageViewer } from "./ImageViewer";
import { PdfViewer } from "./PdfViewer";

export interface LocalFile {
  title: string;
  mimeType: DocumentMimeType;
  localPath: string;
}

export function FileViewer({ file: { title, mimeType, localPath } }: { file: LocalFile }): ReactNode {
  const { fileStore } = useServices();
  const query = useQuery({
    queryKey: ["file-uri", localPath],
    queryFn: () => fileStore.getUri(localPath),
    staleTime: Infinity,
    gcTime: 0,
  });

  function renderFile(uri: string | null): ReactNode {
    if (uri === null) return <FileProblem code="missing" />;
    return mimeType === "application/pdf" ? <PdfViewer uri={uri} /> : <ImageViewer uri={uri} title={title} />;
  }

  return (
    <QueryView
      query={query}
      skeleton={
        <Skeleton>
          <SkeletonBlock className="m-gutter h-80" />
        </Skeleton>
      }
    >
      {renderFile}
    </QueryView>
  );
}
