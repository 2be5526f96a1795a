import { useRef, useState } from "react";
import { type FieldPath, type FieldValues, get, useFormState } from "react-hook-form";

import {
  CodedError,
  ConnectionError,
  getErrorItemMessage,
  getErrorMessage,
} from "../../core/api/errors";
import { reportError } from "../../platform/crashReports";
import { playHaptic } from "../../platform/haptics";
import type { ZodForm } from "./useZodForm";

interface FormSubmission {
  submit: () => void;
  isSubmitting: boolean;
  /** The message of a failure that belongs to no field. */
  error: string | undefined;
}

function isFieldOf<Input extends FieldValues>(
  values: Input,
  name: string,
): name is FieldPath<Input> {
  return get(values, name) !== undefined;
}

/** Validates, calls `onSubmit`, and places each error that it throws at the field it names. */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
  onInvalid?: () => void,
): FormSubmission {
  const { isSubmitting } = useFormState({ control: form.control });
  const [error, setError] = useState<string>();
  const isInFlight = useRef(false);

  function showFailure(failure: unknown): void {
    playHaptic("error");
    if (!(failure instanceof CodedError && failure.items.length > 0)) {
      if (!(failure instanceof ConnectionError)) reportError(failure);
      setError(getErrorMessage(failure));
      return;
    }
    for (const item of failure.items) {
      const message = getErrorItemMessage(item);
      if (item.attr && isFieldOf(form.getValues(), item.attr))
        form.setError(item.attr, { message });
      else setError(message);
    }
  }

  async function submit(): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setError(undefined);
    await form.handleSubmit(
      (values) => onSubmit(values).catch(showFailure),
      () => {
        playHaptic("error");
        onInvalid?.();
      },
    )();
    isInFlight.current = false;
  }

  return { submit, isSubmitting, error };
}
