import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AcknowledgementNotice } from "../../components/AcknowledgementNotice";
import { HandoverCard } from "../../components/crewChanges/HandoverCard";
import { UpcomingFlightsCard } from "../../components/flights/OwnFlightCards";
import { LastUpdated } from "../../components/LastUpdated";
import { QueryView } from "../../components/QueryView";
import { ShipmatesCard } from "../../components/ShipmatesCard";
import type { AssignmentDetail } from "../../core/api/assignments";
import { useCurrentAssignment } from "../../core/api/currentAssignment";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { hasEnded, hasStarted } from "../../core/format/periods";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { CollapsedList } from "../../ui/CollapsedList";
import { EmptyView } from "../../ui/EmptyView";
import { Panes } from "../../ui/Panes";
import { ScrollBody } from "../../ui/ScrollBody";
import { AssignmentNoteCard } from "../../components/AssignmentNoteCard";
import { AssignmentRow } from "./AssignmentRow";
import { AssignmentSummary } from "./AssignmentSummary";
import { IncomingReliefs } from "./IncomingReliefs";

const INITIAL_LATER_COUNT = 4;

export function UpcomingAssignments(): ReactElement {
  const { query } = useCurrentAssignment();
  return (
    <ScrollBody onRefresh={refetchActiveQueries}>
      <QueryView query={query}>{(assignments) => <Overview assignments={assignments} />}</QueryView>
      <LastUpdated query={query} />
    </ScrollBody>
  );
}

function Overview({ assignments }: { assignments: AssignmentDetail[] }): ReactElement {
  const { t } = useTranslation("schedule");
  // A stored schedule can hold assignments that ended while the phone was offline.
  const [first, ...later] = assignments.filter((assignment) => !hasEnded(assignment));
  if (!first) {
    return (
      <>
        <UpcomingFlightsCard />
        <EmptyView icon={CalendarDays} title={t("empty.title")} message={t("empty.message")} />
      </>
    );
  }
  const isOnBoard = hasStarted(first);
  return (
    <Panes
      primary={
        <>
          <AssignmentSummary assignment={first} />
          <AcknowledgementNotice assignments={[first, ...later]} />
          <HandoverCard assignment={first} direction={isOnBoard ? "leaves" : "boards"} />
          <UpcomingFlightsCard />
          <AssignmentNoteCard note={first.note} />
          {later.length > 0 && (
            <Card>
              <CardHeader icon={CalendarDays} tone="warning" title={t("later")} />
              <CollapsedList
                initialCount={INITIAL_LATER_COUNT}
                expandLabel={t("showAll", { count: later.length })}
              >
                {later.map((assignment) => (
                  <AssignmentRow key={assignment.id} assignment={assignment} />
                ))}
              </CollapsedList>
            </Card>
          )}
        </>
      }
      secondary={
        <>
          <ShipmatesCard assignmentId={first.id} />
          {isOnBoard && <IncomingReliefs assignment={first} />}
        </>
      }
    />
  );
}
