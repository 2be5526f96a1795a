import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Deletion, FieldBinding } from "../../components/form";
import { useDeleteAssignment, type Assignment, type EditScope } from "../../core/api/assignments";
import { useAssignmentFlights } from "../../core/api/tickets";
import { formatPeriod } from "../../core/format/periods";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Notice } from "../../ui/Notice";
import { ScopeField } from "./fields";

/** The confirmation of a `DeleteButton`. Afterwards it closes every screen of the assignment. */
export function useAssignmentDeletion(
  assignment: Assignment,
  scope: FieldBinding<EditScope>,
): Deletion & { onDeleted: () => void } {
  const { t } = useTranslation("planning");
  const navigation = useAppNavigation();
  const deletion = useDeleteAssignment();
  const { id, userName, vesselName, rotationId } = assignment;

  function closeScreens(): void {
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === "CrewChangeDetail";
    navigation.pop(isAboveDetail ? 2 : 1);
  }

  return {
    label: t("deletion.action"),
    title: t(`deletion.${scope.value}.title`),
    message: t(`deletion.${scope.value}.message`, {
      userName,
      vesselName,
      dates: formatPeriod(assignment),
    }),
    details: (
      <>
        {rotationId !== null && <ScopeField value={scope.value} onChange={scope.onChange} />}
        <DeletedTicketsNotice assignmentId={id} scope={scope.value} />
      </>
    ),
    deletedMessage: t(`deletion.${scope.value}.done`),
    onDelete: () => deletion.mutateAsync({ id, scope: scope.value }),
    onDeleted: closeScreens,
  };
}

function DeletedTicketsNotice({
  assignmentId,
  scope,
}: {
  assignmentId: string;
  scope: EditScope;
}): ReactElement | null {
  const { t } = useTranslation("tickets");
  const count = useAssignmentFlights(assignmentId, scope).data?.length;
  if (count === 0) return null;
  const message = count === undefined ? t("deletedIfAny") : t("deletedWithAssignment", { count });
  return <Notice tone="warning" message={message} />;
}
