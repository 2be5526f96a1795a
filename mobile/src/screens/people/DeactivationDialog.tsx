import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import { useAssignmentList } from "../../core/api/assignmentList";
import { getOptionalErrorMessage } from "../../core/api/errors";
import { type User, useSetUserActive } from "../../core/api/users";
import { Column } from "../../ui/Column";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Notice } from "../../ui/Notice";
import { RowGroup } from "../../ui/RowGroup";
import { SkeletonCards } from "../../ui/Skeleton";
import { showToast } from "../../ui/Toast";
import { AssignmentRow } from "./AssignmentRow";

interface DeactivationDialogProps {
  person: User;
  onClose: () => void;
}

/** Lists the assignments that would stop counting. It cannot be confirmed before they are shown. */
export function DeactivationDialog({ person, onClose }: DeactivationDialogProps): ReactElement {
  const { t } = useTranslation("people");
  const query = useAssignmentList({ userId: person.id, isFinished: false });
  const { mutate, isPending, error } = useSetUserActive(person);
  const { name } = person;

  function handleDeactivated(): void {
    showToast({ message: t("access.deactivated", { name }) });
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen
      title={t("access.deactivateTitle", { name })}
      message={t("access.deactivateMessage")}
      confirmLabel={t("access.deactivate")}
      isDestructive
      isLoading={isPending}
      isConfirmDisabled={query.data === undefined}
      error={getOptionalErrorMessage(error)}
      onConfirm={() => mutate(false, { onSuccess: handleDeactivated })}
      onCancel={onClose}
    >
      <QueryView query={query} skeleton={<SkeletonCards count={1} />}>
        {(assignments) =>
          assignments.length > 0 && (
            <Column gap="sm">
              <Notice
                tone="warning"
                title={t("access.affectedAssignments", { count: assignments.length })}
              />
              <RowGroup>
                {assignments.map((assignment) => (
                  <AssignmentRow key={assignment.id} assignment={assignment} />
                ))}
              </RowGroup>
            </Column>
          )
        }
      </QueryView>
    </ConfirmDialog>
  );
}
