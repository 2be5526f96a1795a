import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAcknowledgeAssignments, type Assignment } from "../core/api/assignments";
import { formatPeriod } from "../core/format/periods";
import { Notice } from "../ui/Notice";
import { showToast } from "../ui/Toast";
import { showErrorToast } from "./showErrorToast";

const MAX_LINE_COUNT = 3;

function formatAssignments(assignments: Assignment[]): string {
  const lines = assignments
    .slice(0, MAX_LINE_COUNT)
    .map((assignment) => `${assignment.vesselName}, ${formatPeriod(assignment)}`);
  return lines.join("\n") + (assignments.length > MAX_LINE_COUNT ? ", …" : "");
}

interface AcknowledgementNoticeProps {
  assignments: Assignment[];
}

/** Acknowledges all of the user's own `assignments` that are new or changed, in one press. */
export function AcknowledgementNotice({
  assignments,
}: AcknowledgementNoticeProps): ReactElement | null {
  const { t } = useTranslation("schedule");
  const acknowledgement = useAcknowledgeAssignments();
  const pending = assignments.filter((assignment) => assignment.acknowledgedAt === null);
  if (pending.length === 0) return null;

  function acknowledgeAll(): void {
    acknowledgement
      .mutateAsync(pending)
      .then(() => showToast({ message: t("confirmation.done") }), showErrorToast);
  }

  return (
    <Notice
      tone="warning"
      title={t("confirmation.title", { count: pending.length })}
      message={formatAssignments(pending)}
      action={{ label: t("confirmation.action"), onPress: acknowledgeAll }}
    />
  );
}
