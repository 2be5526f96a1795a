import Anchor from "lucide-react-native/icons/anchor";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LastUpdated } from "../../components/LastUpdated";
import { QueryView } from "../../components/QueryView";
import { ShipmatesCard } from "../../components/ShipmatesCard";
import type { AssignmentDetail } from "../../core/api/assignments";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useCurrentAssignment } from "../../core/api/currentAssignment";
import { formatTime, formatWeekdayDate } from "../../core/format/dates";
import { useAppNavigation, useOpenTab } from "../../core/navigation/hooks";
import { useIsWide } from "../../theme";
import { Button } from "../../ui/Button";
import { EmptyView } from "../../ui/EmptyView";
import { Panes } from "../../ui/Panes";
import { Screen } from "../../ui/Screen";
import { BunkerCard } from "./BunkerCard";
import { TasksCard } from "./TasksCard";

export function OnBoardScreen(): ReactElement {
  const { t } = useTranslation(["onBoard", "tasks", "common"]);
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const { query, current: assignment, next, isCaptain } = useCurrentAssignment();

  if (!assignment) {
    return (
      <Screen title={t("title")} onRefresh={refetchActiveQueries}>
        <QueryView query={query}>{() => <AshoreView next={next} />}</QueryView>
        <LastUpdated query={query} />
      </Screen>
    );
  }

  const { vesselId, vesselName, roleOnBoard, end } = assignment;
  const reportButton = (
    <Button
      icon={Wrench}
      label={t("tasks:report.title")}
      compact={isWide}
      onPress={() => navigation.navigate("ReportWorkItem")}
    />
  );
  return (
    <Screen
      title={vesselName}
      subtitle={t("until", { role: t(`common:roles.${roleOnBoard}`), day: formatWeekdayDate(end) })}
      actions={isWide && reportButton}
      footer={!isWide && reportButton}
      onRefresh={refetchActiveQueries}
    >
      <Panes
        primary={
          <>
            {isCaptain && <BunkerCard vesselId={vesselId} />}
            <TasksCard vesselId={vesselId} canUpdate={isCaptain} />
          </>
        }
        secondary={<ShipmatesCard assignmentId={assignment.id} />}
      />
      <LastUpdated query={query} />
    </Screen>
  );
}

function AshoreView({ next }: { next: AssignmentDetail | undefined }): ReactElement {
  const { t } = useTranslation("onBoard");
  const openTab = useOpenTab();
  return (
    <EmptyView
      icon={Anchor}
      title={t("ashore")}
      message={
        next
          ? t("boardsNext", {
              vessel: next.vesselName,
              day: formatWeekdayDate(next.start),
              time: formatTime(next.start),
            })
          : t("nothingPlanned")
      }
      action={{ label: t("openSchedule"), onPress: () => openTab("Schedule") }}
    />
  );
}
