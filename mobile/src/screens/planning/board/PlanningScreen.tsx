import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ExportButton } from "../../../components/ExportButton";
import { FillGapsButton } from "../../../components/FillGapsButton";
import { useVessels } from "../../../core/api/vessels";
import { addDays, DAYS_PER_WEEK, formatDateRange, getToday } from "../../../core/format/dates";
import { useAppNavigation } from "../../../core/navigation/hooks";
import { useIsWide } from "../../../theme";
import { HeaderButton } from "../../../ui/HeaderButton";
import { ScreenFrame } from "../../../ui/ScreenFrame";
import { RotationButton } from "../rotation/RotationButton";
import { useBoardSettings } from "./boardSettings";
import { BoardTimeline } from "./BoardTimeline";
import { BoardToolbar } from "./BoardToolbar";
import { CrewChangeAgenda } from "./CrewChangeAgenda";

export function PlanningScreen(): ReactElement {
  const { t } = useTranslation(["board", "planning"]);
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [settings, changeSettings] = useBoardSettings();
  const isFleetEmpty = useVessels().data?.length === 0;
  const [searchText, setSearchText] = useState("");
  const { view, weekCount, weekOffset } = settings;
  const startDate = addDays(getToday(), weekOffset * DAYS_PER_WEEK);
  const dayWindow = { startDate, dayCount: weekCount * DAYS_PER_WEEK };
  const addButton = {
    icon: Plus,
    label: t("planning:addAssignment"),
    onPress: () => navigation.navigate("AssignmentForm"),
  };

  return (
    <ScreenFrame
      title={t("title")}
      subtitle={formatDateRange(startDate, addDays(startDate, dayWindow.dayCount - 1))}
      actions={
        !isFleetEmpty && (
          <>
            {isWide && <ExportButton kind="plan" />}
            <FillGapsButton hidesLabel={!isWide} />
            <RotationButton />
            <HeaderButton {...addButton} />
          </>
        )
      }
      toolbar={
        <BoardToolbar
          settings={settings}
          onChange={changeSettings}
          searchText={searchText}
          onSearch={setSearchText}
        />
      }
    >
      {view === "changes" ? (
        <CrewChangeAgenda dayWindow={dayWindow} searchText={searchText} />
      ) : (
        <BoardTimeline view={view} dayWindow={dayWindow} searchText={searchText} />
      )}
    </ScreenFrame>
  );
}
