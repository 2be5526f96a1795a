import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssignmentNoteCard } from "../../../components/AssignmentNoteCard";
import { HandoverCard } from "../../../components/crewChanges/HandoverCard";
import { TicketsCard } from "../../../components/flights/TicketsCard";
import { ChangeHistoryButton } from "../../../components/history/ChangeHistoryButton";
import { QueryView } from "../../../components/QueryView";
import { ShipmatesCard } from "../../../components/ShipmatesCard";
import { useAssignment } from "../../../core/api/assignments";
import { refetchActiveQueries } from "../../../core/api/queryClient";
import { useAppNavigation, useRouteParams } from "../../../core/navigation/hooks";
import { Panes } from "../../../ui/Panes";
import { RoundButton } from "../../../ui/RoundButton";
import { Screen } from "../../../ui/Screen";
import { AssignedPersonCard } from "./AssignedPersonCard";
import { AssignmentWarnings } from "./AssignmentWarnings";

export function CrewChangeDetailScreen(): ReactElement {
  const { t } = useTranslation("planning");
  const navigation = useAppNavigation();
  const { assignmentId } = useRouteParams<"CrewChangeDetail">();
  const query = useAssignment(assignmentId);
  return (
    <Screen
      title={t("detail.title")}
      subtitle={query.data?.vesselName}
      onBack={() => navigation.goBack()}
      onRefresh={refetchActiveQueries}
      actions={
        query.data && (
          <>
            <ChangeHistoryButton recordId={assignmentId} />
            <RoundButton
              icon={Pencil}
              label={t("form.editTitle")}
              onPress={() => navigation.navigate("EditAssignment", { assignmentId })}
            />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(assignment) => (
          <Panes
            primary={
              <>
                <AssignedPersonCard assignment={assignment} />
                <AssignmentWarnings assignment={assignment} />
                <AssignmentNoteCard note={assignment.note} />
                <HandoverCard assignment={assignment} direction="boards" isEditable />
                <HandoverCard assignment={assignment} direction="leaves" isEditable />
              </>
            }
            secondary={
              <>
                <TicketsCard assignmentId={assignmentId} />
                <ShipmatesCard assignmentId={assignmentId} />
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
