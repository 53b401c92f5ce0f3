import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { useDialogs } from "../overlays/useDialogs";
import { confirmDiscard } from "./confirm-discard";

export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const dialogs = useDialogs();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard(dialogs)) navigation.dispatch(data.action);
  });
}
