import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ImageLocation } from "../../components/files/RemoteImage";
import { OutboxStatusChip } from "../../components/OutboxStatusChip";
import { CodedError, getErrorMessage } from "../../core/api/errors";
import { EURO, type Expense } from "../../core/api/expenses";
import { PDF_MIME_TYPE } from "../../core/files/prepareFile";
import { type Money, formatMoney } from "../../core/format/money";
import { useAppNavigation } from "../../core/navigation/hooks";
import { StatusChip } from "./StatusChip";
import type { QueuedClaim } from "./claimOutbox";
import { getReceiptPath } from "./receiptPaths";

/** A stored claim or one that is still on this device, as its submitter's list shows it. */
export interface OwnClaim {
  id: string;
  content: Money & Pick<Expense, "category" | "spentOn" | "note">;
  thumbnail: ImageLocation | undefined;
  statusChip: ReactElement;
  reimbursementText?: string | null;
  /** Why the office rejected the claim, or why the server refused it. */
  refusalReason?: string | null;
  onOpen: () => void;
}

/** Returns the queued claims, newest first, followed by `expenses`. */
export function useOwnClaims(
  queuedClaims: readonly QueuedClaim[],
  expenses: readonly Expense[],
): OwnClaim[] {
  const { t } = useTranslation("expenses");
  const navigation = useAppNavigation();

  function convertExpense(expense: Expense): OwnClaim {
    const { id, status, reimbursedEur, rejectReason } = expense;
    return {
      id,
      content: expense,
      thumbnail: { path: getReceiptPath(id, "thumbnail") },
      statusChip: <StatusChip status={status} />,
      reimbursementText:
        reimbursedEur && t("detail.reimbursedAs", { amount: formatMoney(reimbursedEur, EURO) }),
      refusalReason: rejectReason,
      onOpen: () => navigation.navigate("ClaimDetail", { expenseId: id }),
    };
  }

  function convertQueuedClaim({ id, payload, status, errors, files }: QueuedClaim): OwnClaim {
    const [receipt] = files;
    const isFailed = status === "failed";
    return {
      id,
      content: payload,
      thumbnail: receipt && receipt.mimeType !== PDF_MIME_TYPE ? { uri: receipt.uri } : undefined,
      statusChip: <OutboxStatusChip status={status} />,
      refusalReason: isFailed ? getErrorMessage(new CodedError(errors)) : null,
      onOpen: () => {
        if (isFailed) navigation.navigate("ClaimForm", { outboxItemId: id });
        else navigation.navigate("Outbox");
      },
    };
  }

  return [...queuedClaims.map(convertQueuedClaim).reverse(), ...expenses.map(convertExpense)];
}
