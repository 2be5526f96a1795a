import Fuel from "lucide-react-native/icons/fuel";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OnBoardCard } from "../../components/OnBoardCard";
import { type AssignmentDetail, useShipmates } from "../../core/api/assignments";
import { useBunkerStatus, useUnsentReadings } from "../../core/api/bunker";
import { useUpcomingCrewChanges } from "../../core/api/crewChanges";
import { useTasks } from "../../core/api/tasks";
import { useCurrentAssignment } from "../../core/api/currentAssignment";
import { formatRelativeDay } from "../../core/format/dates";
import { formatShortName } from "../../core/format/text";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Button } from "../../ui/Button";
import type { Figure } from "../../ui/Figures";
import { RoundButton } from "../../ui/RoundButton";
import { Row } from "../../ui/Row";

/** The current assignment, with the bunker level and work items one tap away. */
export function CurrentAssignmentCard({
  assignment,
}: {
  assignment: AssignmentDetail;
}): ReactElement {
  const { t } = useTranslation(["bunker", "tasks", "crewHome", "outbox"]);
  const navigation = useAppNavigation();
  const { isCaptain } = useCurrentAssignment();
  const { vesselId, relievedBy } = assignment;
  const { data: status } = useBunkerStatus(vesselId, { enabled: isCaptain });
  const [unsentReading] = useUnsentReadings(vesselId);
  // Loaded here, so that On board and Schedule are readable offline before they have been opened.
  useTasks({ view: "unfinished", vesselId });
  useShipmates(assignment.id);
  useUpcomingCrewChanges(assignment, { enabled: isCaptain });

  function listBunkerFigures(): Figure[] {
    const label = t("lastBunker");
    if (unsentReading?.status === "failed")
      return [{ label, value: t("outbox:status.failed"), color: "danger" }];
    if (unsentReading) return [{ label, value: t("outbox:status.queued"), color: "warning" }];
    if (!status) return [];
    const value = status.lastBunkerAt ? formatRelativeDay(status.lastBunkerAt) : t("noReading");
    return [{ label, value, color: status.isOverdue ? "danger" : undefined }];
  }

  const reliefFigures = relievedBy
    ? [{ label: t("crewHome:relievedBy"), value: formatShortName(relievedBy.name) }]
    : [];
  const reportAction = {
    icon: Wrench,
    label: t("tasks:report.title"),
    onPress: () => navigation.navigate("ReportWorkItem"),
  };
  return (
    <OnBoardCard assignment={assignment} figures={isCaptain ? listBunkerFigures() : reliefFigures}>
      {isCaptain ? (
        <Row>
          <Button
            icon={Fuel}
            label={t("enterLevel")}
            variant="contrast"
            grow
            onPress={() => navigation.navigate("QuickBunker")}
          />
          <RoundButton {...reportAction} />
        </Row>
      ) : (
        <Button variant="contrast" {...reportAction} />
      )}
    </OnBoardCard>
  );
}
