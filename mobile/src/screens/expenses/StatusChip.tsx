import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ExpenseStatus } from "../../core/api/expenses";
import type { Tone } from "../../theme";
import { Chip } from "../../ui/Chip";

const STATUS_TONES: Record<ExpenseStatus, Tone> = {
  submitted: "neutral",
  approved: "info",
  paid: "success",
  rejected: "danger",
};

export function StatusChip({ status }: { status: ExpenseStatus }): ReactElement {
  const { t } = useTranslation("expenses");
  return <Chip tone={STATUS_TONES[status]} label={t(`status.${status}`)} />;
}
