import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { VesselPlan } from "../../../core/api/plans";
import { formatWeekdayDate } from "../../../core/format/dates";
import { hasEnded, hasStarted } from "../../../core/format/periods";
import { Avatar } from "../../../ui/Avatar";
import { Card } from "../../../ui/Card";
import { CardHeader } from "../../../ui/CardHeader";
import { ListRow } from "../../../ui/ListRow";
import { useBarActions } from "../useBarActions";

export function CurrentCrewCard({ plan }: { plan: VesselPlan }): ReactElement | null {
  const { t } = useTranslation(["planning", "common"]);
  const { openAssignment } = useBarActions();
  const assignments = plan.assignments
    .filter((assignment) => hasStarted(assignment) && !hasEnded(assignment))
    .sort((first, second) => first.roleOnBoard.localeCompare(second.roleOnBoard));
  if (assignments.length === 0) return null;
  return (
    <Card gap="sm">
      <CardHeader icon={Users} title={t("currentCrew.title")} />
      {assignments.map((assignment) => (
        <ListRow
          key={assignment.id}
          leading={<Avatar name={assignment.userName} />}
          title={assignment.userName}
          subtitle={t("currentCrew.until", {
            role: t(`common:roles.${assignment.roleOnBoard}`),
            date: formatWeekdayDate(assignment.end),
          })}
          onPress={() => openAssignment(assignment)}
        />
      ))}
    </Card>
  );
}
