import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormLoader, FormScreen, useZodForm } from "../../../components/form";
import { useAssignment, useUpdateAssignment, type Assignment } from "../../../core/api/assignments";
import { useAppNavigation, useRouteParams } from "../../../core/navigation/hooks";
import { Button } from "../../../ui/Button";
import { Row } from "../../../ui/Row";
import { ScopeField } from "../fields";
import { ReportSickButton } from "../ReportSickButton";
import { useAssignmentDeletion } from "../useAssignmentDeletion";
import { AssignmentFields } from "./AssignmentFields";
import { assignmentSchema, toAssignmentValues } from "./assignmentSchema";

export function EditAssignmentScreen(): ReactElement {
  const { t } = useTranslation("planning");
  const query = useAssignment(useRouteParams<"EditAssignment">().assignmentId);
  return (
    <FormLoader title={t("form.editTitle")} query={query}>
      {(assignment) => <EditAssignmentForm assignment={assignment} />}
    </FormLoader>
  );
}

function EditAssignmentForm({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation("planning");
  const navigation = useAppNavigation();
  const latestValues = toAssignmentValues(assignment);
  const form = useZodForm(assignmentSchema, latestValues);
  const { field: scope } = useController({ control: form.control, name: "scope" });
  const deletion = useAssignmentDeletion(assignment, scope);
  const update = useUpdateAssignment();
  return (
    <FormScreen
      form={form}
      title={t("form.editTitle")}
      subtitle={assignment.userName}
      deletion={deletion}
      latestValues={latestValues}
      onSubmit={(values) => update.mutateAsync({ id: assignment.id, ...values })}
    >
      <Row wrap>
        <Button
          label={t("form.details")}
          variant="secondary"
          compact
          grow
          onPress={() => navigation.popTo("CrewChangeDetail", { assignmentId: assignment.id })}
        />
        <ReportSickButton assignment={assignment} method="replace" />
      </Row>
      {assignment.rotationId !== null && (
        <ScopeField value={scope.value} onChange={scope.onChange} />
      )}
      <AssignmentFields form={form} assignment={assignment} />
    </FormScreen>
  );
}
