import CalendarDays from "lucide-react-native/icons/calendar-days";
import Images from "lucide-react-native/icons/images";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Task, TaskStatus } from "../../core/api/tasks";
import { formatDate } from "../../core/format/dates";
import { formatShortName } from "../../core/format/text";
import { type Tone, spacing } from "../../theme";
import { Chip } from "../../ui/Chip";
import { IconLabel } from "../../ui/IconLabel";

const STATUS_TONES: Record<TaskStatus, Tone> = {
  open: "neutral",
  in_progress: "info",
  done: "success",
};

export function TaskStatusChip({ status }: { status: TaskStatus }): ReactElement {
  const { t } = useTranslation("tasks");
  return <Chip tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}

export function DeadlineLabel({
  task: { deadline, isOverdue },
}: {
  task: Task;
}): ReactElement | null {
  const { t } = useTranslation("tasks");
  if (!deadline) return null;
  const day = formatDate(deadline);
  if (isOverdue)
    return <IconLabel icon={TriangleAlert} tone="danger" label={t("overdueSince", { day })} />;
  return <IconLabel icon={CalendarDays} label={day} />;
}

/** The deadline, assignee and photo count. Renders nothing when the task has none of them. */
export function TaskFacts({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation("tasks");
  const { deadline, assigneeName, photos } = task;
  if (!deadline && !assigneeName && photos.length === 0) return null;
  return (
    <View style={styles.facts}>
      <DeadlineLabel task={task} />
      {assigneeName && <IconLabel icon={UserRound} label={formatShortName(assigneeName)} />}
      {photos.length > 0 && (
        <IconLabel icon={Images} label={t("photoCount", { count: photos.length })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.xs },
});
