import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { VesselField } from "../../components/VesselField";
import { PhotoField } from "../../components/files";
import { FormField, FormLoader, FormScreen, useZodForm } from "../../components/form";
import { type Task, type TaskPhoto, listPhotos, useSaveTask, useTask } from "../../core/api/tasks";
import { useRouteParams } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import type { LocalFile } from "../../platform/localFile";
import { DateField } from "../../ui/DateField";
import { FieldPair } from "../../ui/FieldPair";
import { TextField } from "../../ui/TextField";
import { AssigneeField } from "./AssigneeField";
import { MAX_PHOTO_COUNT, taskTextSchema } from "./taskSchema";

const schema = taskTextSchema.extend({
  vesselId: z.string().min(1),
  deadline: z.string().nullable(),
  assigneeId: z.string().nullable(),
  photos: z.custom<(LocalFile | TaskPhoto)[]>(),
  updatedAt: z.string().optional(),
});

function toFormValues(task: Task | undefined, vesselId = ""): z.input<typeof schema> {
  return {
    vesselId: task?.vesselId ?? vesselId,
    title: task?.title ?? "",
    description: task?.description ?? "",
    deadline: task?.deadline ?? null,
    assigneeId: task?.assigneeId ?? null,
    photos: task ? listPhotos(task, "preview") : [],
    updatedAt: task?.updatedAt,
  };
}

export function TaskFormScreen(): ReactElement {
  const params = useRouteParams<"TaskForm">();
  return params?.taskId ? (
    <StoredTaskForm taskId={params.taskId} />
  ) : (
    <TaskForm vesselId={params?.vesselId} />
  );
}

function StoredTaskForm({ taskId }: { taskId: string }): ReactElement {
  const { t } = useTranslation("tasks");
  return (
    <FormLoader title={t("edit")} query={useTask(taskId)}>
      {(task) => <TaskForm task={task} />}
    </FormLoader>
  );
}

function TaskForm({ task, vesselId }: { task?: Task; vesselId?: string }): ReactElement {
  const { t } = useTranslation("tasks");
  const isOffice = useCurrentUser().role === "office";
  const saveTask = useSaveTask(task);
  const storedValues = toFormValues(task, vesselId);
  const form = useZodForm(schema, storedValues);

  return (
    <FormScreen
      form={form}
      title={t(task ? "edit" : "add")}
      latestValues={task && storedValues}
      onSubmit={(values) => saveTask.mutateAsync(values)}
    >
      <FormField form={form} name="title">
        {(field) => <TextField label={t("fields.title")} autoFocus={!task} {...field} />}
      </FormField>
      {isOffice && (
        <FormField form={form} name="vesselId">
          {(field) => <VesselField {...field} />}
        </FormField>
      )}
      <FieldPair>
        <FormField form={form} name="deadline">
          {(field) => (
            <DateField
              label={t("fields.deadline")}
              placeholder={t("noDeadline")}
              optional
              {...field}
            />
          )}
        </FormField>
        <FormField form={form} name="assigneeId">
          {(field) => <AssigneeField task={task} {...field} />}
        </FormField>
      </FieldPair>
      <FormField form={form} name="description">
        {(field) => <TextField label={t("fields.description")} optional multiline {...field} />}
      </FormField>
      <FormField form={form} name="photos">
        {(field) => (
          <PhotoField label={t("fields.photos")} optional maxCount={MAX_PHOTO_COUNT} {...field} />
        )}
      </FormField>
    </FormScreen>
  );
}
