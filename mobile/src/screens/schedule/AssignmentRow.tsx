import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Assignment } from "../../core/api/assignments";
import { formatPeriod, hasEnded } from "../../core/format/periods";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Chip } from "../../ui/Chip";
import { ListRow } from "../../ui/ListRow";

export function AssignmentRow({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation(["schedule", "common"]);
  const navigation = useAppNavigation();
  const isPending = assignment.acknowledgedAt === null && !hasEnded(assignment);
  return (
    <ListRow
      title={formatPeriod(assignment)}
      subtitle={`${assignment.vesselName} · ${t(`common:roles.${assignment.roleOnBoard}`)}`}
      trailing={isPending && <Chip tone="warning" label={t("confirmation.pending")} />}
      onPress={() => navigation.navigate("AssignmentDetail", { assignmentId: assignment.id })}
    />
  );
}
