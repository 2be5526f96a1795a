import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { QueryView } from "../../components/QueryView";
import { TaskFacts, TaskStatusChip } from "../../components/onBoard/TaskLabels";
import { UnsentRow } from "../../components/onBoard/UnsentRow";
import { showErrorToast } from "../../components/showErrorToast";
import { type Task, useSetTaskStatus, useTasks, workItemOutbox } from "../../core/api/tasks";
import { useAppNavigation } from "../../core/navigation/hooks";
import { playHaptic } from "../../platform/haptics";
import { sizes, spacing } from "../../theme";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { ListRow } from "../../ui/ListRow";
import { RoundButton } from "../../ui/RoundButton";
import { Row } from "../../ui/Row";
import { RowGroup } from "../../ui/RowGroup";
import { Skeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { TextLink } from "../../ui/TextLink";
import { showToast } from "../../ui/Toast";
import { Touchable } from "../../ui/Touchable";

const MAX_ROW_COUNT = 6;

export function TasksCard({
  vesselId,
  canUpdate,
}: {
  vesselId: string;
  canUpdate: boolean;
}): ReactElement {
  const { t } = useTranslation(["onBoard", "tasks"]);
  const navigation = useAppNavigation();
  const query = useTasks({ view: "unfinished", vesselId });
  const unsentItems = workItemOutbox
    .useItems()
    .filter((item) => item.payload.vesselId === vesselId);
  const setStatus = useSetTaskStatus();
  const pendingTaskId = setStatus.isPending ? setStatus.variables.task.id : undefined;
  const openAllTasks = (): void => navigation.navigate("OnBoardTasks", { vesselId });

  async function markDone(task: Task): Promise<void> {
    const doneTask = await setStatus.mutateAsync({ task, status: "done" });
    const undo = (): void =>
      setStatus.mutate({ task: doneTask, status: task.status }, { onError: showErrorToast });
    playHaptic("success");
    showToast({ message: t("markedDone"), action: { label: t("undo"), onPress: undo } });
  }

  return (
    <Card gap="sm">
      <CardHeader
        icon={Wrench}
        tone="warning"
        title={t("tasks:title")}
        trailing={<TextLink label={t("allTasks")} onPress={openAllTasks} />}
      />
      {unsentItems.map(({ id, payload, status }) => (
        <UnsentRow key={id} title={payload.title} enteredAt={payload.reportedAt} status={status} />
      ))}
      <QueryView query={query} skeleton={<Skeleton height={2 * sizes.control} />}>
        {(tasks) => (
          <RowGroup>
            {tasks.length + unsentItems.length === 0 && (
              <Text color="secondary">{t("noTasks")}</Text>
            )}
            {tasks.slice(0, MAX_ROW_COUNT).map((task) => (
              <Row key={task.id} gap="xs" style={canUpdate && styles.checkableRow}>
                {canUpdate && (
                  <RoundButton
                    icon={task.id === pendingTaskId ? CircleCheck : Circle}
                    variant="plain"
                    label={t("markDone", { title: task.title })}
                    onPress={() => void markDone(task).catch(showErrorToast)}
                  />
                )}
                <TaskRow task={task} />
              </Row>
            ))}
            {tasks.length > MAX_ROW_COUNT && (
              <ListRow title={t("moreTasks")} onPress={openAllTasks} />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Card>
  );
}

function TaskRow({ task }: { task: Task }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("TaskDetail", { taskId: task.id })}
      style={styles.row}
    >
      <Row wrap>
        <Text variant="bodyStrong">{task.title}</Text>
        {task.status !== "open" && <TaskStatusChip status={task.status} />}
      </Row>
      <TaskFacts task={task} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Aligns the circle, which is smaller than its touch target, with the card's icon tile.
  checkableRow: { marginLeft: -spacing.xs },
  row: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
});
