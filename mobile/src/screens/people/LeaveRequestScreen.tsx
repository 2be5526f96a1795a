import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormError, FormLoader } from "../../components/form";
import {
  type Absence,
  type AbsenceOutcome,
  type AssignmentAction,
  useAbsence,
  useApproveAbsence,
  useDeclineAbsence,
} from "../../core/api/absences";
import { getOptionalErrorMessage } from "../../core/api/errors";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import { playHaptic } from "../../platform/haptics";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { FormFrame } from "../../ui/FormFrame";
import { Panel } from "../../ui/Panel";
import { Row } from "../../ui/Row";
import { showToast } from "../../ui/Toast";
import { AbsenceRow } from "./AbsenceRow";
import { OverlapChoice } from "./OverlapChoice";
import { useFindRelief } from "./useFindRelief";

/** The office approves or declines one leave request. */
export function LeaveRequestScreen(): ReactElement {
  const { t } = useTranslation("people");
  const { absenceId } = useRouteParams<"LeaveRequest">();
  return (
    <FormLoader title={t("leave.requestTitle")} query={useAbsence(absenceId)}>
      {(absence) => <LeaveDecision absence={absence} />}
    </FormLoader>
  );
}

function LeaveDecision({ absence }: { absence: Absence }): ReactElement {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const findRelief = useFindRelief();
  const isWide = useIsWide();
  const approval = useApproveAbsence(absence.id);
  const rejection = useDeclineAbsence(absence.id);
  const [assignmentAction, setAssignmentAction] = useState<AssignmentAction>("split");
  const isUndecided = absence.status === "requested";
  const error = approval.error ?? rejection.error;

  function handleDecided(outcome: AbsenceOutcome): void {
    playHaptic("success");
    showToast({
      message: outcome.status === "approved" ? t("leave.approved") : t("leave.declined"),
    });
    findRelief(outcome);
  }

  return (
    <FormFrame
      title={t("leave.requestTitle")}
      subtitle={absence.userName}
      onClose={() => navigation.goBack()}
      footer={
        <>
          <FormError error={getOptionalErrorMessage(error)} />
          {isUndecided && (
            <Row>
              <Button
                grow={!isWide}
                variant="secondary"
                label={t("leave.decline")}
                isLoading={rejection.isPending}
                disabled={approval.isPending}
                onPress={() => rejection.mutate(undefined, { onSuccess: handleDecided })}
              />
              <Button
                grow={!isWide}
                label={t("leave.approve")}
                isLoading={approval.isPending}
                disabled={rejection.isPending}
                onPress={() => approval.mutate(assignmentAction, { onSuccess: handleDecided })}
              />
            </Row>
          )}
        </>
      }
    >
      <Panel>
        <AbsenceRow absence={absence} />
      </Panel>
      {isUndecided && (
        <OverlapChoice
          userId={absence.userId}
          startDate={absence.startDate}
          endDate={absence.endDate}
          value={assignmentAction}
          onChange={setAssignmentAction}
        />
      )}
    </FormFrame>
  );
}
