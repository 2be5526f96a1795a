import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useCurrentAssignment } from "../../core/api/currentAssignment";
import { useAppNavigation, useRouteParams } from "../../core/navigation/hooks";
import { ScreenFrame } from "../../ui/ScreenFrame";
import { TaskList } from "./TaskList";

export function OnBoardTasksScreen(): ReactElement {
  const { t } = useTranslation("tasks");
  const navigation = useAppNavigation();
  const { vesselId } = useRouteParams<"OnBoardTasks">();
  const { current: assignment } = useCurrentAssignment();
  return (
    <ScreenFrame
      title={t("title")}
      subtitle={assignment?.vesselId === vesselId ? assignment.vesselName : undefined}
      onBack={() => navigation.goBack()}
      mainAction={{
        icon: Wrench,
        label: t("report.title"),
        onPress: () => navigation.navigate("ReportWorkItem"),
      }}
    >
      <TaskList vesselId={vesselId} />
    </ScreenFrame>
  );
}
