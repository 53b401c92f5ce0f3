import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import type { ReactNode } from "react";

import { Button } from "@/components";
import { createFileName } from "@/domain/documents";
import { useServices } from "@/services";

import type { LocalFile } from "./FileViewer";

export function ShareButton({ file: { title, mimeType, localPath } }: { file: LocalFile }): ReactNode {
  const { fileStore, shareFile } = useServices();
  const sharing = useMutation({
    mutationFn: () =>
      shareFile({
        fileName: createFileName(title, mimeType),
        mimeType,
        writeContent: async (appendBytes) => appendBytes(await fileStore.readBytes(localPath)),
      }),
  });
  return (
    <Button
      testID="share-document"
      title={t("common.share")}
      icon="share-outline"
      variant="secondary"
      isLoading={sharing.isPending}
      onPress={sharing.mutate}
    />
  );
}
