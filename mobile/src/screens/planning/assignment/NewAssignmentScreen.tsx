import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen, useZodForm } from "../../../components/form";
import { useCreateAssignment } from "../../../core/api/assignments";
import { useClientId } from "../../../core/api/clientId";
import { useRouteParams } from "../../../core/navigation/hooks";
import { AssignmentFields } from "./AssignmentFields";
import { assignmentSchema, toAssignmentValues } from "./assignmentSchema";

export function NewAssignmentScreen(): ReactElement {
  const { t } = useTranslation("planning");
  const givenValues = useRouteParams<"AssignmentForm">() ?? {};
  const form = useZodForm(assignmentSchema, toAssignmentValues(givenValues));
  const clientId = useClientId();
  const creation = useCreateAssignment();
  return (
    <FormScreen
      form={form}
      title={t("addAssignment")}
      onSubmit={({ vesselId, userId, roleOnBoard, start, end, note }) =>
        creation.mutateAsync({ vesselId, userId, roleOnBoard, start, end, note, clientId })
      }
    >
      <AssignmentFields form={form} suggestsRole={givenValues.roleOnBoard === undefined} />
    </FormScreen>
  );
}
