import type { ReactNode } from "react";

import { Icon, ListRow, Text, useOpenLink, type ListRowProps } from "@/components";

interface LinkRowProps extends Pick<ListRowProps, "testID" | "title" | "leading"> {
  /** Shown in full, unlike a `ListRow` subtitle. */
  description?: string | null;
  /** Null makes the row plain text. */
  url: string | null;
}

export function LinkRow({ description, url, ...props }: LinkRowProps): ReactNode {
  const openLink = useOpenLink();
  return (
    <ListRow
      {...props}
      subtitle={
        description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null
      }
      trailing={url !== null && <Icon name="open-outline" size={18} color="textSecondary" />}
      onPress={url === null ? undefined : () => openLink(url)}
    />
  );
}
