import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AcknowledgementNotice } from "../../components/AcknowledgementNotice";
import { AssignmentNoteCard } from "../../components/AssignmentNoteCard";
import { HandoverCard } from "../../components/crewChanges/HandoverCard";
import { AssignmentFlightsCard } from "../../components/flights/OwnFlightCards";
import { QueryView } from "../../components/QueryView";
import { ShipmatesCard } from "../../components/ShipmatesCard";
import { useAssignment, useSchedule } from "../../core/api/assignments";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { hasEnded } from "../../core/format/periods";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import { Panes } from "../../ui/Panes";
import { Screen } from "../../ui/Screen";
import { AssignmentSummary } from "./AssignmentSummary";

/** One of the user's own assignments. Offline, it reads from the stored schedule. */
export function AssignmentDetailScreen(): ReactElement {
  const { t } = useTranslation("schedule");
  const navigation = useAppNavigation();
  const { assignmentId } = useRouteParams<"AssignmentDetail">();
  const query = useAssignment(assignmentId);
  const scheduled = useSchedule().data?.find(({ id }) => id === assignmentId);
  return (
    <Screen
      title={t("assignment")}
      onBack={() => navigation.goBack()}
      onRefresh={refetchActiveQueries}
    >
      <QueryView query={{ ...query, data: scheduled ?? query.data }}>
        {(assignment) => (
          <Panes
            primary={
              <>
                <AssignmentSummary assignment={assignment} />
                {!hasEnded(assignment) && <AcknowledgementNotice assignments={[assignment]} />}
                <HandoverCard assignment={assignment} direction="boards" />
                <HandoverCard assignment={assignment} direction="leaves" />
              </>
            }
            secondary={
              <>
                <AssignmentFlightsCard assignmentId={assignment.id} />
                <AssignmentNoteCard note={assignment.note} />
                <ShipmatesCard assignmentId={assignment.id} />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
