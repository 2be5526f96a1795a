import { useTranslation } from "react-i18next";

import { useAbsences } from "../../core/api/absences";
import { useAssignmentList } from "../../core/api/assignmentList";
import type { User } from "../../core/api/users";
import { formatDate, getToday } from "../../core/format/dates";
import { hasEnded, hasStarted } from "../../core/format/periods";
import type { Tone } from "../../theme";

export interface PersonStatus {
  label: string;
  tone: Tone;
  until?: string;
}

/** Returns a lookup of where each person is now. It gives undefined until that is known. */
export function usePersonStatus(): (person: User) => PersonStatus | undefined {
  const { t } = useTranslation("people");
  const today = { from: getToday(), to: getToday() };
  const assignments = useAssignmentList(today).data;
  const absences = useAbsences({ ...today, status: "approved" }).data;

  const assignmentsByUserId = new Map(
    assignments
      ?.filter((assignment) => hasStarted(assignment) && !hasEnded(assignment))
      .map((assignment) => [assignment.userId, assignment]),
  );

  return (person) => {
    if (!person.active) return { label: t("deactivated"), tone: "neutral" };
    if (!assignments || !absences) return undefined;

    const absence = absences.find(({ userId }) => userId === person.id);
    if (absence) {
      return {
        label: t(`absenceKinds.${absence.kind}`),
        tone: "warning",
        until: t("until", { date: formatDate(absence.endDate) }),
      };
    }
    const assignment = assignmentsByUserId.get(person.id);
    if (assignment) {
      return {
        label: assignment.vesselName,
        tone: "info",
        until: t("until", { date: formatDate(assignment.end) }),
      };
    }
    return person.role === "office" ? undefined : { label: t("ashore"), tone: "neutral" };
  };
}
