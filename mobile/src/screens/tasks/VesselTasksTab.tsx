import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { VesselFrame } from "../../components/VesselFrame";
import { useAppNavigation } from "../../core/navigation/hooks";
import { TaskList } from "./TaskList";

export function VesselTasksTab({ vesselId }: { vesselId: string }): ReactElement {
  const { t } = useTranslation("tasks");
  const navigation = useAppNavigation();
  return (
    <VesselFrame
      vesselId={vesselId}
      tab="tasks"
      mainAction={{ label: t("add"), onPress: () => navigation.navigate("TaskForm", { vesselId }) }}
    >
      <TaskList vesselId={vesselId} />
    </VesselFrame>
  );
}
