import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RemoteImage } from "../../components/files";
import { DeadlineLabel, TaskFacts, TaskStatusChip } from "../../components/onBoard/TaskLabels";
import { type Task, listPhotos } from "../../core/api/tasks";
import { formatDate } from "../../core/format/dates";
import { formatShortName, joinFacts } from "../../core/format/text";
import { radii, sizes } from "../../theme";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/Column";
import { IconTile } from "../../ui/IconTile";
import { Row } from "../../ui/Row";
import type { TableDefinition } from "../../ui/Table";
import { Text } from "../../ui/Text";

interface TaskCardProps {
  task: Task;
  showsVessel: boolean;
  onPress: () => void;
}

function describeOrigin(task: Task): string {
  return `${formatShortName(task.createdByName)} · ${formatDate(task.reportedAt)}`;
}

export function TaskCard({ task, showsVessel, onPress }: TaskCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <TaskHeading task={task} caption={showsVessel ? task.vesselName : describeOrigin(task)} />
        <TaskStatusChip status={task.status} />
      </Row>
      <TaskFacts task={task} />
    </Card>
  );
}

/** The columns that replace `TaskCard` on a computer. */
export function useTaskColumns(showsVessel: boolean): TableDefinition<Task>["columns"] {
  const { t } = useTranslation("tasks");
  const vesselColumn = {
    title: t("fields.vessel"),
    renderCell: (task: Task) => <Text>{task.vesselName}</Text>,
  };
  return [
    {
      title: t("task"),
      flex: 2.4,
      renderCell: (task) => {
        const photoCount = task.photos.length > 0 && t("photoCount", { count: task.photos.length });
        return (
          <Row>
            <TaskHeading task={task} caption={joinFacts(describeOrigin(task), photoCount)} />
          </Row>
        );
      },
    },
    ...(showsVessel ? [vesselColumn] : []),
    {
      title: t("fields.assignee"),
      renderCell: ({ assigneeName }) => (
        <Text color={assigneeName ? "primary" : "secondary"}>
          {assigneeName ?? t("unassigned")}
        </Text>
      ),
    },
    { title: t("fields.deadline"), renderCell: (task) => <DeadlineLabel task={task} /> },
    {
      title: t("fields.status"),
      flex: 0.7,
      renderCell: (task) => (
        <Row>
          <TaskStatusChip status={task.status} />
        </Row>
      ),
    },
  ];
}

function TaskHeading({ task, caption }: { task: Task; caption: string }): ReactElement {
  const [photo] = listPhotos(task, "thumbnail");
  return (
    <Row gap="md" grow>
      {photo ? (
        <RemoteImage path={photo.path} style={styles.thumbnail} />
      ) : (
        <IconTile icon={Wrench} tone={task.isOverdue ? "danger" : "info"} />
      )}
      <Column grow>
        <Text variant="bodyStrong" numberOfLines={2}>
          {task.title}
        </Text>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.tile, height: sizes.tile, borderRadius: radii.md },
});
