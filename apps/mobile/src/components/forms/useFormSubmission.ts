import { useEffect, useEffectEvent } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

import { playHaptic } from "@/theme";

import { navigateBack } from "../screens/Screen";
import { useDiscardGuard } from "./useDiscardGuard";
import { useExclusiveMutation } from "./useExclusiveMutation";

export interface FormSubmission {
  submit(): void;
  isSaving: boolean;
}

interface FormSubmissionOptions<Input extends FieldValues, Output, Result> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Resolves to null to stay on the form, such as after a cancelled question. */
  save(values: Output): Promise<Result | null>;
  /** Defaults to going back. */
  onSaved?(result: Result): void;
}

/** Validates and saves a form exactly once, and asks before unsaved changes are discarded. */
export function useFormSubmission<Input extends FieldValues, Output, Result>({
  form,
  save,
  onSaved = navigateBack,
}: FormSubmissionOptions<Input, Output, Result>): FormSubmission {
  const mutation = useExclusiveMutation({
    mutationFn: (values: Output) => save(values),
    isFinal: (result) => result !== null,
  });
  const isSaved = mutation.isSuccess && mutation.data !== null;

  useDiscardGuard(form.formState.isDirty && !isSaved);

  // Navigation waits for the render that disables the discard guard.
  const completeSubmission = useEffectEvent(() => {
    playHaptic("success");
    onSaved(mutation.data as Result);
  });
  useEffect(() => {
    if (isSaved) completeSubmission();
  }, [isSaved]);

  return {
    submit: () => void form.handleSubmit(mutation.mutate, () => playHaptic("warning"))(),
    isSaving: mutation.isPending || isSaved,
  };
}
