import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FieldBinding } from "../../components/form";
import { useShipmates } from "../../core/api/assignments";
import { getOptionalErrorMessage } from "../../core/api/errors";
import type { Task } from "../../core/api/tasks";
import { useUsers } from "../../core/api/users";
import { useCurrentAssignment } from "../../core/api/currentAssignment";
import { useCurrentUser } from "../../core/session/session";
import { SelectField } from "../../ui/SelectField";

interface AssigneeFieldProps extends FieldBinding<string | null> {
  task: Task | undefined;
}

interface PersonSelectProps extends AssigneeFieldProps {
  people: { id: string; name: string }[];
  loadError: Error | null;
}

/** The office chooses from the whole company, and a captain from the people on board. */
export function AssigneeField(props: AssigneeFieldProps): ReactElement {
  const isOffice = useCurrentUser().role === "office";
  const { current: assignment } = useCurrentAssignment();
  const { data: users = [], error } = useUsers({ enabled: isOffice });
  if (!isOffice && assignment) return <ShipmateSelect assignmentId={assignment.id} {...props} />;
  return <PersonSelect people={users.filter((user) => user.active)} loadError={error} {...props} />;
}

function ShipmateSelect({
  assignmentId,
  ...props
}: AssigneeFieldProps & { assignmentId: string }): ReactElement {
  const user = useCurrentUser();
  const { data: shipmates = [], error } = useShipmates(assignmentId);
  const people = [user, ...shipmates.map(({ userId, name }) => ({ id: userId, name }))];
  return <PersonSelect people={people} loadError={error} {...props} />;
}

function PersonSelect({
  people,
  loadError,
  task,
  error,
  ...field
}: PersonSelectProps): ReactElement {
  const { t } = useTranslation("tasks");
  const namesById = new Map<string | null, string>([[null, t("unassigned")]]);
  for (const { id, name } of people) namesById.set(id, name);
  // The current assignee stays selectable after leaving the vessel or the company.
  if (task?.assigneeName) namesById.set(task.assigneeId, task.assigneeName);

  return (
    <SelectField
      label={t("fields.assignee")}
      options={[...namesById].map(([value, label]) => ({ value, label }))}
      error={error ?? getOptionalErrorMessage(loadError)}
      {...field}
    />
  );
}
