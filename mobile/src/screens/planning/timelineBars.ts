/** Turns plan data into the bars of Crew Plan and the planning board. */
import Plane from "lucide-react-native/icons/plane";
import Plus from "lucide-react-native/icons/plus";
import ShipWheel from "lucide-react-native/icons/ship-wheel";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserX from "lucide-react-native/icons/user-x";
import Wrench from "lucide-react-native/icons/wrench";

import { packLanes, packLanesByRole } from "../../components/timeline/lanes";
import type { Bar } from "../../components/timeline/TimelineBar";
import type { RoleOnBoard } from "../../core/api/assignments";
import type { BoardAbsence, BoardAssignment, BoardVessel, Vacancy } from "../../core/api/plans";
import {
  doPeriodsOverlap,
  formatPeriod,
  formatPeriodWithTimes,
  toWholeDayPeriod,
  type Period,
} from "../../core/format/periods";
import { formatShortName } from "../../core/format/text";
import { i18n } from "../../core/i18n/i18n";

export interface BarActions {
  openAssignment: (assignment: BoardAssignment) => void;
  openGap: (vacancy: Vacancy) => void;
  openPerson: (userId: string) => void;
  editVessel: (vesselId: string) => void;
  changePeriod?: (assignment: BoardAssignment, period: Period) => Promise<void>;
}

interface LaneContext {
  absences: readonly BoardAbsence[];
  actions: BarActions;
}

type RoleBar = Bar & { roleOnBoard: RoleOnBoard };

/** Captains, crew and their gaps, then the periods out of service. */
export function buildVesselLanes(
  vessel: BoardVessel,
  assignments: readonly BoardAssignment[],
  context: LaneContext,
): Bar[][] {
  const assignmentBars = assignments.map((assignment) =>
    buildAssignmentBar(assignment, vessel.name, context),
  );
  return [
    ...packLanesByRole([...assignmentBars, ...buildGapBars(vessel, context.actions)]),
    ...packLanes(buildOutOfServiceBars(vessel, context.actions)),
  ];
}

/** One person's assignments, labelled by vessel, and absences. */
export function buildPersonLanes(
  userId: string,
  assignments: readonly BoardAssignment[],
  vessels: readonly BoardVessel[],
  context: LaneContext,
): Bar[][] {
  const assignmentBars = assignments.map((assignment) => {
    const vesselName = vessels.find(({ id }) => id === assignment.vesselId)?.name ?? "";
    return { ...buildAssignmentBar(assignment, vesselName, context), label: vesselName };
  });
  const absenceBars = context.absences
    .filter((absence) => absence.userId === userId)
    .map((absence) => buildAbsenceBar(absence, context.actions));
  return packLanes([...assignmentBars, ...absenceBars]);
}

function buildAssignmentBar(
  assignment: BoardAssignment,
  vesselName: string,
  { absences, actions: { openAssignment, changePeriod } }: LaneContext,
): RoleBar {
  const { id, userId, userName, roleOnBoard, start, end, ticketMark } = assignment;
  const isAbsent = absences.some(
    (absence) =>
      absence.userId === userId &&
      absence.status === "approved" &&
      doPeriodsOverlap(assignment, toWholeDayPeriod(absence)),
  );
  const facts = [
    userName,
    i18n.t(`roles.${roleOnBoard}`),
    vesselName,
    formatPeriodWithTimes(assignment),
    isAbsent && i18n.t("board:bars.absent"),
    ticketMark && i18n.t(`tickets:marks.${ticketMark}`),
  ];
  return {
    key: id,
    start,
    end,
    roleOnBoard,
    variant: roleOnBoard,
    label: formatShortName(userName),
    description: facts.filter(Boolean).join(", "),
    icon: roleOnBoard === "captain" ? ShipWheel : undefined,
    marks: [
      isAbsent && UserX,
      ticketMark && Plane,
      ticketMark === "warning" && TriangleAlert,
    ].filter((mark) => !!mark),
    onPress: () => openAssignment(assignment),
    onPeriodChange: changePeriod && ((period) => changePeriod(assignment, period)),
  };
}

function buildGapBars(vessel: BoardVessel, actions: BarActions): RoleBar[] {
  return vessel.gaps.map(({ start, end, roleOnBoard, isHandover }, index) => {
    const role = i18n.t(`roles.${roleOnBoard}`);
    return {
      key: `gap-${index}`,
      start,
      end,
      roleOnBoard,
      variant: isHandover ? "handoverGap" : "gap",
      label: role,
      description: i18n.t("board:bars.gap", {
        role,
        vesselName: vessel.name,
        dates: formatPeriodWithTimes({ start, end }),
      }),
      icon: Plus,
      onPress: () => actions.openGap({ vesselId: vessel.id, roleOnBoard, start, end }),
    };
  });
}

function buildOutOfServiceBars(vessel: BoardVessel, actions: BarActions): Bar[] {
  const label = i18n.t("fleet:coverageKinds.out_of_service");
  return vessel.coverage
    .filter((range) => range.kind === "out_of_service")
    .map(toWholeDayPeriod)
    .map((period) => ({
      ...period,
      key: period.start,
      variant: "inactive",
      label,
      description: `${label}, ${vessel.name}, ${formatPeriod(period)}`,
      icon: Wrench,
      onPress: () => actions.editVessel(vessel.id),
    }));
}

function buildAbsenceBar(absence: BoardAbsence, actions: BarActions): Bar {
  const period = toWholeDayPeriod(absence);
  const kind = i18n.t(`people:absenceKinds.${absence.kind}`);
  const isApproved = absence.status === "approved";
  const label = isApproved ? kind : i18n.t("board:bars.requested", { kind });
  return {
    ...period,
    key: absence.id,
    variant: isApproved ? "absence" : "inactive",
    label,
    description: `${label}, ${formatPeriod(period)}`,
    icon: UserX,
    onPress: () => actions.openPerson(absence.userId),
  };
}
