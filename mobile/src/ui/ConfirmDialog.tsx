import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmDialogProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  /** Why the confirmed action failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onCancel}
      footer={
        <>
          {error ? <Notice tone="danger" message={error} /> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isLoading}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t("cancel")} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
