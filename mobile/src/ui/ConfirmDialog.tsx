import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { DialogButtons } from "./DialogButtons";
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
  /** The width on a computer. */
  width?: number;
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
  width,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation("common");
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      width={width}
      onClose={onCancel}
      footer={
        <>
          {error ? <Notice tone="danger" message={error} /> : null}
          <DialogButtons>
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              isLoading={isLoading}
              disabled={isConfirmDisabled}
              onPress={onConfirm}
            />
            <Button label={cancelLabel ?? t("cancel")} variant="secondary" onPress={onCancel} />
          </DialogButtons>
        </>
      }
    >
      {message ? <Text color="secondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
