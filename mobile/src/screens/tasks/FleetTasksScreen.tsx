import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../core/navigation/hooks";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { RoundButton } from "../../ui/RoundButton";
import { ScreenFrame } from "../../ui/ScreenFrame";
import { TaskList } from "./TaskList";

export function FleetTasksScreen(): ReactElement {
  const { t } = useTranslation("tasks");
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const addAction = { icon: Plus, label: t("add"), onPress: () => navigation.navigate("TaskForm") };
  return (
    <ScreenFrame
      title={t("title")}
      subtitle={t("list.subtitle")}
      actions={
        isWide ? (
          <Button compact {...addAction} />
        ) : (
          <RoundButton variant="contrast" {...addAction} />
        )
      }
    >
      <TaskList addAction={addAction} />
    </ScreenFrame>
  );
}
