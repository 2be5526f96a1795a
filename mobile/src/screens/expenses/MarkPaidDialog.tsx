import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getOptionalErrorMessage } from "../../core/api/errors";
import { markExpensesPaid } from "../../core/api/expenses";
import { playHaptic } from "../../platform/haptics";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Panel } from "../../ui/Panel";
import { Text } from "../../ui/Text";
import { showToast } from "../../ui/Toast";
import type { StatusDialogProps } from "./RejectSheet";
import { describeClaims } from "./claimText";

export function MarkPaidDialog({ expenses, onDone, onClose }: StatusDialogProps): ReactElement {
  const { t } = useTranslation("expenses");
  const count = expenses.length;
  const payment = useMutation({
    mutationFn: () => markExpensesPaid(expenses),
    onSuccess() {
      playHaptic("success");
      showToast({ message: t("actions.paid", { count }) });
      onDone();
    },
  });

  return (
    <ConfirmDialog
      isOpen
      title={t("actions.markPaidTitle", { count })}
      message={t("actions.markPaidMessage")}
      confirmLabel={t("actions.markPaid")}
      isLoading={payment.isPending}
      error={getOptionalErrorMessage(payment.error)}
      onConfirm={() => payment.mutate()}
      onCancel={onClose}
    >
      <Panel>
        <Text variant="subheading">{describeClaims(expenses)}</Text>
      </Panel>
    </ConfirmDialog>
  );
}
