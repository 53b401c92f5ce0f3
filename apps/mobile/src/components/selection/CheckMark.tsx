import type { ReactNode } from "react";

import { Icon } from "../Icon";

/** The mark inside a row that has the checkbox or radio role. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <Icon
      name={isChecked ? "checkmark-circle" : "ellipse-outline"}
      size={26}
      color={isChecked ? "primary" : "borderStrong"}
    />
  );
}
