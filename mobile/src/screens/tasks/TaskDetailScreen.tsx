import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LastUpdated } from "../../components/LastUpdated";
import { QueryView } from "../../components/QueryView";
import { DeleteButton } from "../../components/form";
import { TaskStatusChip } from "../../components/onBoard/TaskLabels";
import { showErrorToast } from "../../components/showErrorToast";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { type Task, useDeleteTask, useSetTaskStatus, useTask } from "../../core/api/tasks";
import { useCurrentAssignment } from "../../core/api/currentAssignment";
import { formatWeekdayDate } from "../../core/format/dates";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { Figures } from "../../ui/Figures";
import { Panes } from "../../ui/Panes";
import { RoundButton } from "../../ui/RoundButton";
import { Screen } from "../../ui/Screen";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { SummaryCard } from "../../ui/SummaryCard";
import { Text } from "../../ui/Text";
import { FollowUpCard } from "./FollowUpCard";
import { TaskPhotos } from "./TaskPhotos";

const STATUSES = ["open", "in_progress", "done"] as const;

export function TaskDetailScreen(): ReactElement {
  const { t } = useTranslation("tasks");
  const navigation = useAppNavigation();
  const { taskId } = useRouteParams<"TaskDetail">();
  const user = useCurrentUser();
  const isOffice = user.role === "office";
  const query = useTask(taskId);
  const { current, isCaptain } = useCurrentAssignment();
  const canUpdate = isOffice || (isCaptain && current?.vesselId === query.data?.vesselId);
  const deleteTask = useDeleteTask(taskId);

  return (
    <Screen
      title={t("task")}
      onBack={() => navigation.goBack()}
      onRefresh={refetchActiveQueries}
      actions={
        query.isSuccess && (
          <>
            {canUpdate && (
              <RoundButton
                icon={Pencil}
                label={t("edit")}
                onPress={() => navigation.navigate("TaskForm", { taskId })}
              />
            )}
            {isOffice && (
              <DeleteButton
                label={t("detail.delete")}
                title={t("detail.deleteTitle")}
                message={t("detail.deleteMessage", { title: query.data.title })}
                deletedMessage={t("detail.deleted")}
                onDelete={deleteTask.mutateAsync}
                onDeleted={() => navigation.goBack()}
              />
            )}
          </>
        )
      }
    >
      <QueryView query={query}>
        {(task) => (
          <Panes
            primary={<TaskOverview task={task} canUpdate={canUpdate} />}
            secondary={
              <FollowUpCard
                task={task}
                canComment={canUpdate || [task.createdBy, task.assigneeId].includes(user.id)}
              />
            }
          />
        )}
      </QueryView>
      <LastUpdated query={query} />
    </Screen>
  );
}

function TaskOverview({ task, canUpdate }: { task: Task; canUpdate: boolean }): ReactElement {
  const { t } = useTranslation("tasks");
  const { mutate, isPending, variables } = useSetTaskStatus();
  const hasPhotos = task.photos.length > 0;
  return (
    <>
      <SummaryCard
        label={task.vesselName}
        headline={task.title}
        badge={
          <>
            {task.isOverdue && (
              <Chip tone="danger" icon={TriangleAlert} label={t("list.views.overdue")} />
            )}
            {!canUpdate && <TaskStatusChip status={task.status} />}
          </>
        }
      >
        <Figures
          items={[
            {
              label: t("fields.deadline"),
              value: task.deadline ? formatWeekdayDate(task.deadline) : t("noDeadline"),
              color: task.isOverdue ? "danger" : undefined,
            },
            { label: t("fields.assignee"), value: task.assigneeName ?? t("unassigned") },
          ]}
        />
      </SummaryCard>
      {canUpdate && (
        <SegmentedControl
          role="radiogroup"
          label={t("fields.status")}
          options={STATUSES.map((status) => ({ value: status, label: t(`statuses.${status}`) }))}
          value={isPending ? variables.status : task.status}
          onChange={(status) => {
            if (!isPending) mutate({ task, status }, { onError: showErrorToast });
          }}
        />
      )}
      {(task.description !== "" || hasPhotos) && (
        <Card>
          {task.description !== "" && <Text selectable>{task.description}</Text>}
          {hasPhotos && <TaskPhotos task={task} />}
        </Card>
      )}
    </>
  );
}
