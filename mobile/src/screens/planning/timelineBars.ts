/** Turns plan data into the bars of Crew Plan and the planning board. */
import Plane from "lucide-react-native/icons/plane";
import Plus from "lucide-react-native/icons/plus";
import ShipWheel from "lucide-react-native/icons/ship-wheel";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserX from "lucide-react-native/icons/user-x";
import Wrench from "lucide-react-native/icons/wrench";
import type { LayoutRectangle } from "react-native";

import type { CoverageKind } from "../../components/coverage";
import type { Bar, BarDrop } from "../../components/timeline/bar";
import { packLanes, packLanesByRole } from "../../components/timeline/lanes";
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
import { getInitials } from "../../ui/getInitials";

/** The kinds of coverage that no gap shows. */
const COVERAGE_BARS: Partial<Record<CoverageKind, Pick<Bar, "variant" | "icon">>> = {
  no_adn: { variant: "handoverGap", icon: TriangleAlert },
  out_of_service: { variant: "inactive", icon: Wrench },
};
const VESSEL_ABBREVIATION_LENGTH = 3;

/** The field of an assignment that decides its row. */
type RowField = "vesselId" | "userId";

export type MoveAssignment = (
  assignment: BoardAssignment,
  changes: Period & Partial<Record<RowField, string>>,
) => Promise<void>;

export interface BarActions {
  openAssignment: (assignment: BoardAssignment) => void;
  openGap: (vacancy: Vacancy, anchor?: LayoutRectangle) => void;
  openPerson: (userId: string) => void;
  editVessel: (vesselId: string) => void;
  moveAssignment?: MoveAssignment;
}

interface LaneContext {
  absences: readonly BoardAbsence[];
  actions: BarActions;
}

type RoleBar = Bar & { roleOnBoard: RoleOnBoard };

/** Captains, crew and their gaps, then the periods without ADN or out of service. */
export function buildVesselLanes(
  vessel: BoardVessel,
  assignments: readonly BoardAssignment[],
  context: LaneContext,
): Bar[][] {
  const assignmentBars = assignments.map((assignment) =>
    buildAssignmentBar(assignment, vessel.name, "vesselId", context),
  );
  return [
    ...packLanesByRole([...assignmentBars, ...buildGapBars(vessel, context.actions)]),
    ...packLanes(buildCoverageBars(vessel, context.actions)),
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
    return {
      ...buildAssignmentBar(assignment, vesselName, "userId", context),
      label: vesselName,
      abbreviation: vesselName.slice(0, VESSEL_ABBREVIATION_LENGTH),
    };
  });
  const absenceBars = context.absences
    .filter((absence) => absence.userId === userId)
    .map((absence) => buildAbsenceBar(absence, context.actions));
  return packLanes([...assignmentBars, ...absenceBars]);
}

function buildAssignmentBar(
  assignment: BoardAssignment,
  vesselName: string,
  rowField: RowField,
  { absences, actions: { openAssignment, moveAssignment } }: LaneContext,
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
    abbreviation: getInitials(userName),
    description: facts.filter(Boolean).join(", "),
    icon: roleOnBoard === "captain" ? ShipWheel : undefined,
    marks: [
      isAbsent && UserX,
      ticketMark && Plane,
      ticketMark === "warning" && TriangleAlert,
    ].filter((mark) => !!mark),
    onPress: () => openAssignment(assignment),
    onDrop:
      moveAssignment &&
      (({ period, rowId }: BarDrop) =>
        moveAssignment(assignment, { start: period.start, end: period.end, [rowField]: rowId })),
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
      onPress: (bounds) =>
        actions.openGap({ vesselId: vessel.id, roleOnBoard, start, end }, bounds),
    };
  });
}

function buildCoverageBars(vessel: BoardVessel, actions: BarActions): Bar[] {
  return vessel.coverage.flatMap((range) => {
    const appearance = COVERAGE_BARS[range.kind];
    if (!appearance) return [];
    const period = toWholeDayPeriod(range);
    const label = i18n.t(`fleet:coverageKinds.${range.kind}`);
    return {
      ...period,
      ...appearance,
      key: `${range.kind}-${range.startDate}`,
      label,
      description: `${label}, ${vessel.name}, ${formatPeriod(period)}`,
      onPress: () => actions.editVessel(vessel.id),
    };
  });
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
