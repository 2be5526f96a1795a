import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AssignmentFigures } from "../../components/AssignmentFigures";
import { OnBoardCard } from "../../components/OnBoardCard";
import type { Assignment } from "../../core/api/assignments";
import { formatRelativeDay } from "../../core/format/dates";
import { hasEnded, hasStarted } from "../../core/format/periods";
import { Chip } from "../../ui/Chip";
import { SummaryCard } from "../../ui/SummaryCard";

export function AssignmentSummary({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation("common");
  if (hasStarted(assignment) && !hasEnded(assignment))
    return <OnBoardCard assignment={assignment} />;
  return (
    <SummaryCard
      label={t(`roles.${assignment.roleOnBoard}`)}
      headline={assignment.vesselName}
      badge={<Chip tone="info" label={formatRelativeDay(assignment.start)} />}
    >
      <AssignmentFigures period={assignment} />
    </SummaryCard>
  );
}
