import { useMutation } from "@tanstack/react-query";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorMessage } from "../../core/api/errors";
import { playHaptic } from "../../platform/haptics";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { RoundButton } from "../../ui/RoundButton";
import { showToast } from "../../ui/Toast";

export interface Deletion {
  /** The accessible name of the button. */
  label: string;
  title: string;
  message: string;
  /** Shown in the confirmation, below `message`. */
  details?: ReactNode;
  deletedMessage: string;
  onDelete: () => Promise<unknown>;
}

/** A round button that asks first, and shows a refusal inside its confirmation. */
export function DeleteButton({
  label,
  title,
  message,
  details,
  deletedMessage,
  onDelete,
  onDeleted,
}: Deletion & { onDeleted?: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => onDelete(),
    onError: () => playHaptic("error"),
    onSuccess: () => {
      setIsConfirming(false);
      showToast({ message: deletedMessage });
      onDeleted?.();
    },
  });

  function openConfirmation(): void {
    reset();
    setIsConfirming(true);
  }

  return (
    <>
      <RoundButton icon={Trash2} label={label} onPress={openConfirmation} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={title}
        message={message}
        confirmLabel={t("delete")}
        isDestructive
        isLoading={isPending}
        error={error ? getErrorMessage(error) : undefined}
        onConfirm={mutate}
        onCancel={() => setIsConfirming(false)}
      >
        {details}
      </ConfirmDialog>
    </>
  );
}
