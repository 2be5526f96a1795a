import Copy from "lucide-react-native/icons/copy";
import Euro from "lucide-react-native/icons/euro";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EURO, type Expense } from "../../core/api/expenses";
import { formatDate } from "../../core/format/dates";
import { formatMoney } from "../../core/format/money";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Divider } from "../../ui/Divider";
import { Figures } from "../../ui/Figures";
import { Notice } from "../../ui/Notice";
import { SummaryCard } from "../../ui/SummaryCard";
import { StatusChip } from "./StatusChip";

interface ClaimOverviewProps {
  expense: Expense;
  /** Given for the office only. */
  onEditEuroAmount?: (expense: Expense) => void;
}

/** The amount and facts of a claim, with its notices. */
export function ClaimOverview({ expense, onEditEuroAmount }: ClaimOverviewProps): ReactElement {
  const { t } = useTranslation(["expenses", "common"]);
  const navigation = useAppNavigation();
  const { status, rejectReason, reimbursedEur, duplicateId, vesselName } = expense;
  const canEditEuroAmount = onEditEuroAmount && expense.currency !== EURO && status !== "rejected";

  return (
    <>
      <SummaryCard
        label={expense.userName}
        headline={formatMoney(expense.amount, expense.currency)}
        caption={expense.note}
        badge={<StatusChip status={status} />}
      >
        <Divider />
        <Figures
          items={[
            { label: t("fields.spentOn"), value: formatDate(expense.spentOn) },
            { label: t("fields.category"), value: t(`category.${expense.category}`) },
            ...(vesselName ? [{ label: t("fields.vessel"), value: vesselName }] : []),
          ]}
        />
      </SummaryCard>
      {rejectReason && <Notice tone="danger" title={t("fields.reason")} message={rejectReason} />}
      {duplicateId && status !== "rejected" && (
        <Notice
          tone="warning"
          icon={Copy}
          title={t("detail.duplicate")}
          message={t("detail.duplicateMessage")}
          action={{
            label: t("detail.compare"),
            onPress: () => navigation.push("ClaimDetail", { expenseId: duplicateId }),
          }}
        />
      )}
      {(reimbursedEur || canEditEuroAmount) && (
        <Notice
          icon={Euro}
          title={
            reimbursedEur
              ? t("detail.reimbursedAs", { amount: formatMoney(reimbursedEur, EURO) })
              : t("detail.noEuroAmount")
          }
          action={
            canEditEuroAmount
              ? {
                  label: t(reimbursedEur ? "common:edit" : "common:add"),
                  onPress: () => onEditEuroAmount(expense),
                }
              : undefined
          }
        />
      )}
    </>
  );
}
