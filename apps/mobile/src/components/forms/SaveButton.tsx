import { useQueryClient, type QueryClient } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useRef, type ReactNode } from "react";
import { useFormState, type FieldValues, type UseFormReturn } from "react-hook-form";

import { playHaptic } from "@/theme";

import { navigateBack } from "../screens/Screen";
import { useDelayedFlag } from "../states/useDelayedFlag";
import { SubmitButton } from "./FormScreen";
import { useDiscardGuard } from "./useDiscardGuard";
import { useExclusiveMutation } from "./useExclusiveMutation";

/** Most saves finish sooner, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 500;

interface SaveButtonProps<Input extends FieldValues, Output, Result> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** Resolves to null to stay on the form, such as after a cancelled question. */
  save(values: Output): Promise<Result | null>;
  onInvalid?(): void;
  /** Defaults to going back. */
  onSaved?(result: Result): void;
}

/** Joins the database reads that are replacing outdated results, and starts none. */
function waitForInvalidatedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    {
      fetchStatus: "fetching",
      predicate: ({ meta, state }) => meta?.tableNames !== undefined && state.isInvalidated,
    },
    { cancelRefetch: false },
  );
}

/**
 * Validates and saves `form` exactly once, and asks before unsaved changes are discarded. It holds the state of
 * the submission, so that saving does not render the form again.
 */
export function SaveButton<Input extends FieldValues, Output, Result>({
  title,
  form,
  save,
  onInvalid,
  onSaved = navigateBack,
}: SaveButtonProps<Input, Output, Result>): ReactNode {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isSaved = useRef(false);
  useDiscardGuard(useFormState({ control: form.control }).isDirty, isSaved);

  const mutation = useExclusiveMutation({
    mutationFn: (values: Output) => save(values),
    isFinal: (result) => result !== null,
    async onSuccess(result) {
      if (result === null) return;
      isSaved.current = true;
      playHaptic("success");
      // The next screen then shows the change in its first frame.
      await waitForInvalidatedQueries(queryClient);
      // Another screen can cover the form during the save. A form that has been closed never regains focus.
      if (!navigation.isFocused()) await new Promise((resolve) => navigation.addListener("focus", resolve));
      onSaved(result);
    },
  });

  function reportInvalidForm(): void {
    playHaptic("warning");
    onInvalid?.();
  }

  return (
    <SubmitButton
      title={title}
      isSaving={useDelayedFlag(mutation.isPending, SPINNER_DELAY_MS)}
      submit={() => void form.handleSubmit(mutation.mutate, reportInvalidForm)()}
    />
  );
}
