import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { RefObject } from "react";

import { useDialogs } from "../overlays/useDialogs";
import { confirmDiscard } from "./confirm-discard";

/** Setting `isSaved` lifts the guard without a render. */
export function useDiscardGuard(hasUnsavedChanges: boolean, isSaved?: RefObject<boolean>): void {
  const navigation = useNavigation();
  const dialogs = useDialogs();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSaved?.current || (await confirmDiscard(dialogs))) navigation.dispatch(data.action);
  });
}
