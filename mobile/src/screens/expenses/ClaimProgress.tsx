import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import Send from "lucide-react-native/icons/send";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChangeHistoryButton } from "../../components/history/ChangeHistoryButton";
import type { Expense } from "../../core/api/expenses";
import { formatDateTime } from "../../core/format/dates";
import type { Tone } from "../../theme";
import { Card } from "../../ui/Card";
import { IconTile } from "../../ui/IconTile";
import { ListRow } from "../../ui/ListRow";

interface StepProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  time?: string;
  action?: ReactNode;
}

function Step({ icon, tone, title, time, action }: StepProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={time && formatDateTime(time)}
      action={action}
    />
  );
}

/** Who took each step and when, and what the claim waits for. */
export function ClaimProgress({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation("expenses");
  const { status, createdAt, decidedAt, decidedByName, paidAt, paidByName } = expense;
  const isRejected = status === "rejected";
  return (
    <Card gap="xs">
      <Step
        icon={Send}
        tone="info"
        title={t("detail.submitted")}
        time={createdAt}
        action={<ChangeHistoryButton recordId={expense.id} />}
      />
      {status === "submitted" && (
        <Step icon={Hourglass} tone="neutral" title={t("detail.awaitingDecision")} />
      )}
      {decidedAt && decidedByName && (
        <Step
          icon={isRejected ? X : Check}
          tone={isRejected ? "danger" : "info"}
          title={t(isRejected ? "detail.rejectedBy" : "detail.approvedBy", { name: decidedByName })}
          time={decidedAt}
        />
      )}
      {status === "approved" && (
        <Step icon={Hourglass} tone="neutral" title={t("detail.awaitingPayment")} />
      )}
      {paidAt && paidByName && (
        <Step
          icon={Banknote}
          tone="success"
          title={t("detail.paidBy", { name: paidByName })}
          time={paidAt}
        />
      )}
    </Card>
  );
}
