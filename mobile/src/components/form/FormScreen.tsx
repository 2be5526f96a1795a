import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { HttpError } from "../../core/api/errors";
import { useAppNavigation } from "../../core/navigation/hooks";
import { playHaptic } from "../../platform/haptics";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { FormFrame } from "../../ui/FormFrame";
import { showToast } from "../../ui/Toast";
import { DeleteButton, type Deletion } from "./DeleteButton";
import { FormError } from "./FormError";
import { EnterActionContext } from "./FormField";
import { PendingInputContext } from "./PendingInputContext";
import { StaleEditNotice } from "./StaleEditNotice";
import { useDiscardPrompt } from "./useDiscardPrompt";
import { useFormSubmit } from "./useFormSubmit";
import type { ZodForm } from "./useZodForm";

interface FormScreenProps<Input extends FieldValues, Output, Result> extends PropsWithChildren {
  form: ZodForm<Input, Output>;
  title: string;
  subtitle?: string;
  submitLabel?: string;
  /** The toast after a save. */
  savedMessage?: string;
  actions?: ReactNode;
  banner?: ReactNode;
  /** Adds a delete button. Its `onDeleted` replaces going back. */
  deletion?: Deletion & { onDeleted?: () => void };
  width?: number;
  /** Pass false when every field is always in view, so that an error does not move the layout. */
  summarizesErrors?: boolean;
  /** The edited record as it is now on the server, including its `updatedAt`. */
  latestValues?: NoInfer<Input>;
  /** Replaces the submit action on every step of a form but the last. */
  nextStep?: { label: string; onPress: () => void };
  onInvalid?: () => void;
  onSubmit: (values: Output) => Promise<Result>;
  /** Replaces going back after a save. */
  onSaved?: (result: Result) => void;
}

/** A form route: submit button, error placement, stale edits and the prompt before discarding. */
export function FormScreen<Input extends FieldValues, Output, Result>({
  form,
  submitLabel,
  savedMessage,
  latestValues,
  nextStep,
  onInvalid,
  onSubmit,
  onSaved,
  actions,
  deletion,
  summarizesErrors = true,
  children,
  ...frameProps
}: FormScreenProps<Input, Output, Result>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { isDirty, dirtyFields, errors } = useFormState({ control: form.control });
  const [rejectedChanges, setRejectedChanges] = useState<Partial<Input>>();
  const [isInputPending, setIsInputPending] = useState(false);
  const discardPrompt = useDiscardPrompt(
    isDirty || isInputPending || rejectedChanges !== undefined,
  );

  function getOwnChanges(): Partial<Input> {
    const values = form.getValues();
    const changes: Partial<Input> = {};
    for (const name in values) if (name in dirtyFields) changes[name] = values[name];
    return changes;
  }

  async function saveValues(values: Output): Promise<void> {
    setRejectedChanges(undefined);
    try {
      const result = await onSubmit(values);
      playHaptic("success");
      showToast({ message: savedMessage ?? t("saved") });
      discardPrompt.allowLeaving();
      if (onSaved) onSaved(result);
      else navigation.goBack();
    } catch (failure) {
      const isStaleEdit = failure instanceof HttpError && failure.hasCode("stale_edit");
      if (!isStaleEdit || !latestValues) throw failure;
      playHaptic("error");
      setRejectedChanges(getOwnChanges());
    }
  }

  function leaveAfterDeletion(): void {
    discardPrompt.allowLeaving();
    if (deletion?.onDeleted) deletion.onDeleted();
    else navigation.goBack();
  }

  const { submit, isSubmitting, error } = useFormSubmit(form, saveValues, onInvalid);
  const mainAction = nextStep ?? { label: submitLabel ?? t("save"), onPress: submit };
  // A field with an error may be scrolled out of view.
  const fieldErrorSummary =
    summarizesErrors && Object.keys(errors).length > 0 ? t("form.checkFields") : undefined;

  return (
    <FormFrame
      {...frameProps}
      onClose={() => navigation.goBack()}
      actions={
        <>
          {actions}
          {deletion && <DeleteButton {...deletion} onDeleted={leaveAfterDeletion} />}
        </>
      }
      footer={
        <>
          {rejectedChanges && latestValues && (
            <StaleEditNotice form={form} latestValues={latestValues} ownChanges={rejectedChanges} />
          )}
          <FormError error={error ?? fieldErrorSummary} />
          <Button {...mainAction} isLoading={isSubmitting || isInputPending} />
        </>
      }
    >
      <EnterActionContext value={isWide && !isInputPending ? mainAction.onPress : undefined}>
        <PendingInputContext value={setIsInputPending}>{children}</PendingInputContext>
      </EnterActionContext>
      {discardPrompt.dialog}
    </FormFrame>
  );
}
