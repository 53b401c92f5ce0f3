import type { ReactNode } from "react";

import type { IconName } from "@/theme";

import { Icon } from "../Icon";
import { RowGroup } from "../lists/Card";
import { ListRow } from "../lists/ListRow";
import { Sheet } from "./Sheet";

export interface MenuAction {
  /** The row's test id is `menu-${id}`. */
  id: string;
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): unknown;
}

export interface MenuOptions {
  title: string;
  message?: string;
  /** False entries are skipped, so that an action can be conditional. */
  actions: (MenuAction | false)[];
}

export function MenuSheet({
  title,
  message,
  actions,
  onClose,
}: MenuOptions & { onClose(action?: MenuAction): void }): ReactNode {
  return (
    <Sheet title={title} message={message} onClose={onClose}>
      <RowGroup>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.id}
              testID={`menu-${action.id}`}
              isPlain
              title={action.label}
              titleColor={action.isDestructive ? "danger" : "text"}
              subtitle={action.description}
              leading={<Icon name={action.icon} color={action.isDestructive ? "danger" : "textSecondary"} />}
              onPress={() => onClose(action)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
