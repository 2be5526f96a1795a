import { useMutation } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";

import { getOptionalErrorMessage } from "../core/api/errors";
import { playHaptic } from "../platform/haptics";
import { ConfirmDialog } from "../ui/ConfirmDialog";
import { showToast } from "../ui/Toast";

interface ConfirmedActionProps {
  title: string;
  message: string;
  /** Shown in the confirmation, below `message`. */
  details?: ReactNode;
  confirmLabel: string;
  successMessage: string;
  onConfirm: () => Promise<unknown>;
  onSuccess?: () => void;
  /** Renders the control that opens the confirmation. */
  children: (openConfirmation: () => void) => ReactNode;
}

/** A destructive action that asks first, and shows a refusal inside its confirmation. */
export function ConfirmedAction({
  details,
  successMessage,
  onConfirm,
  onSuccess,
  children,
  ...dialogTexts
}: ConfirmedActionProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => onConfirm(),
    onError: () => playHaptic("error"),
    onSuccess: () => {
      setIsConfirming(false);
      showToast({ message: successMessage });
      onSuccess?.();
    },
  });

  function openConfirmation(): void {
    reset();
    setIsConfirming(true);
  }

  return (
    <>
      {children(openConfirmation)}
      <ConfirmDialog
        {...dialogTexts}
        isOpen={isConfirming}
        isDestructive
        isLoading={isPending}
        error={getOptionalErrorMessage(error)}
        onConfirm={mutate}
        onCancel={() => setIsConfirming(false)}
      >
        {details}
      </ConfirmDialog>
    </>
  );
}
