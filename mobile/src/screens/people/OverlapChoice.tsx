import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import type { AssignmentAction } from "../../core/api/absences";
import { useAssignmentList } from "../../core/api/assignmentList";
import { Card } from "../../ui/Card";
import { ChoiceField } from "../../ui/ChoiceField";
import { Notice } from "../../ui/Notice";
import { RowGroup } from "../../ui/RowGroup";
import { SkeletonCards } from "../../ui/Skeleton";
import { AssignmentRow } from "./AssignmentRow";

export const ASSIGNMENT_ACTIONS = ["split", "shorten", "keep"] as const;

interface OverlapChoiceProps {
  userId: string;
  startDate: string;
  endDate: string;
  value: AssignmentAction;
  onChange: (action: AssignmentAction) => void;
}

/** Shows the assignments that an absence overlaps, and asks what should happen to them. */
export function OverlapChoice({
  userId,
  startDate,
  endDate,
  value,
  onChange,
}: OverlapChoiceProps): ReactElement {
  const { t } = useTranslation("people");
  const query = useAssignmentList({ userId, from: startDate, to: endDate });
  const options = ASSIGNMENT_ACTIONS.map((action) => ({
    value: action,
    label: t(`overlap.actions.${action}`),
  }));

  return (
    <QueryView query={query} skeleton={<SkeletonCards count={1} />}>
      {(assignments) =>
        assignments.length === 0 ? (
          <Notice tone="success" message={t("overlap.none")} />
        ) : (
          <Card>
            <Notice tone="warning" title={t("overlap.title", { count: assignments.length })} />
            <RowGroup>
              {assignments.map((assignment) => (
                <AssignmentRow key={assignment.id} assignment={assignment} />
              ))}
            </RowGroup>
            <ChoiceField
              label={t("overlap.question")}
              hint={t(`overlap.hints.${value}`)}
              options={options}
              value={value}
              onChange={onChange}
            />
          </Card>
        )
      }
    </QueryView>
  );
}
