import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OutboxStatusChip } from "../../components/OutboxStatusChip";
import { CodedError, getErrorMessage } from "../../core/api/errors";
import { EURO, type Expense } from "../../core/api/expenses";
import { PDF_MIME_TYPE } from "../../core/files/prepareFile";
import { formatMoney } from "../../core/format/money";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Card } from "../../ui/Card";
import { IconLabel } from "../../ui/IconLabel";
import { ClaimRow } from "./ClaimRow";
import { StatusChip } from "./StatusChip";
import type { QueuedClaim } from "./claimOutbox";
import { describeContent } from "./claimText";
import { getReceiptPath } from "./receiptPaths";

export function OwnClaimCard({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation("expenses");
  const navigation = useAppNavigation();
  const { id, reimbursedEur, rejectReason } = expense;
  return (
    <Card onPress={() => navigation.navigate("ClaimDetail", { expenseId: id })}>
      <ClaimRow
        thumbnail={{ path: getReceiptPath(id, "thumbnail") }}
        {...describeContent(expense)}
        detail={
          reimbursedEur && t("detail.reimbursedAs", { amount: formatMoney(reimbursedEur, EURO) })
        }
        money={expense}
        trailing={<StatusChip status={expense.status} />}
      />
      {rejectReason && <IconLabel icon={TriangleAlert} tone="danger" label={rejectReason} />}
    </Card>
  );
}

/** A claim that is still on this device. A failed one opens its form, a queued one the outbox. */
export function QueuedClaimCard({ claim }: { claim: QueuedClaim }): ReactElement {
  const navigation = useAppNavigation();
  const { id, payload, status, errors } = claim;
  const [receipt] = claim.files;
  const isFailed = status === "failed";

  function openClaim(): void {
    if (isFailed) navigation.navigate("ClaimForm", { outboxItemId: id });
    else navigation.navigate("Outbox");
  }

  return (
    <Card onPress={openClaim}>
      <ClaimRow
        thumbnail={receipt && receipt.mimeType !== PDF_MIME_TYPE ? { uri: receipt.uri } : undefined}
        {...describeContent(payload)}
        money={payload}
        trailing={<OutboxStatusChip status={status} />}
      />
      {isFailed && (
        <IconLabel
          icon={TriangleAlert}
          tone="danger"
          label={getErrorMessage(new CodedError(errors))}
        />
      )}
    </Card>
  );
}
