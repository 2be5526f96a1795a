import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../core/navigation/hooks";
import { HeaderButton } from "../../ui/HeaderButton";
import { ScreenFrame } from "../../ui/ScreenFrame";
import { TaskList } from "./TaskList";

export function FleetTasksScreen(): ReactElement {
  const { t } = useTranslation("tasks");
  const navigation = useAppNavigation();
  const addAction = { icon: Plus, label: t("add"), onPress: () => navigation.navigate("TaskForm") };
  return (
    <ScreenFrame
      title={t("title")}
      subtitle={t("list.subtitle")}
      actions={<HeaderButton {...addAction} />}
    >
      <TaskList addAction={addAction} />
    </ScreenFrame>
  );
}
