import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";

import { useExclusiveMutation, type FormSubmission } from "@/components";
import { ApiError } from "@/data/api";
import { getApiErrorMessage } from "@/data/api/error-message";
import { playHaptic } from "@/theme";

interface RequestField {
  inputProps: {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
    onSubmitEditing(): void;
  };
  submission: FormSubmission;
}

interface RequestFieldOptions {
  schema: z.ZodType<string, string>;
  initialValue?: string;
  sendRequest(value: string): Promise<void>;
}

/** A form of one field whose value goes to the server. A failed request is shown beside the field. */
export function useRequestField({
  schema,
  initialValue = "",
  sendRequest,
}: RequestFieldOptions): RequestField {
  const form = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  const value = useWatch({ control: form.control, name: "value" });
  const request = useExclusiveMutation({
    mutationFn: (validValue: string) =>
      sendRequest(validValue).catch((error: unknown) => {
        if (!(error instanceof ApiError)) throw error;
        playHaptic("warning");
        form.setError("value", { message: getApiErrorMessage(error) });
      }),
  });
  const submit = (): void =>
    void form.handleSubmit(
      (values) => request.mutate(values.value),
      () => playHaptic("warning"),
    )();

  return {
    inputProps: {
      value,
      error: form.formState.errors.value?.message,
      onChangeText(text) {
        form.setValue("value", text);
        form.clearErrors();
      },
      onSubmitEditing: submit,
    },
    submission: { submit, isSaving: request.isPending },
  };
}
