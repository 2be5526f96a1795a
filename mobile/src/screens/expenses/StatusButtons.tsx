import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Expense } from "../../core/api/expenses";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/Row";
import type { ClaimActions } from "./useClaimActions";

interface StatusButtonsProps {
  /** Claims that all have the same status. */
  expenses: readonly Expense[];
  actions: ClaimActions;
  compact?: boolean;
}

/** The office's next steps for `expenses`. Closed claims have none. */
export function StatusButtons({
  expenses,
  actions,
  compact,
}: StatusButtonsProps): ReactElement | null {
  const { t } = useTranslation("expenses");
  const status = expenses[0]?.status;

  if (status === "approved") {
    return (
      <Button
        label={t("actions.markPaid")}
        compact={compact}
        onPress={() => actions.markPaid(expenses)}
      />
    );
  }
  if (status !== "submitted") return null;
  return (
    <Row>
      <Button
        label={t("actions.reject")}
        variant="secondary"
        compact={compact}
        grow
        onPress={() => actions.reject(expenses)}
      />
      <Button
        label={t("actions.approve")}
        compact={compact}
        grow
        onPress={() => actions.approve(expenses)}
      />
    </Row>
  );
}
