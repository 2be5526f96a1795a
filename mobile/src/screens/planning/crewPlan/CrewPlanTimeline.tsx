import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TimelineAxis } from "../../../components/timeline/TimelineAxis";
import { TimelineViewport } from "../../../components/timeline/TimelineViewport";
import type { VesselPlan } from "../../../core/api/plans";
import { Card } from "../../../ui/Card";
import { buildVesselLanes } from "../timelineBars";
import { useBarActions } from "../useBarActions";
import { VesselLanes } from "../VesselLanes";

export function CrewPlanTimeline({ plan }: { plan: VesselPlan }): ReactElement {
  const { t } = useTranslation("planning");
  const { actions, gapPopover } = useBarActions();
  const { vessel, assignments, absences, startDate, dayCount } = plan;
  return (
    <Card aria-label={t("vesselTabs.crew")}>
      <TimelineViewport startDate={startDate} dayCount={dayCount}>
        <TimelineAxis />
        <VesselLanes
          startDate={startDate}
          dayCount={dayCount}
          coverage={vessel.coverage}
          lanes={buildVesselLanes(vessel, assignments, { absences, actions })}
        />
      </TimelineViewport>
      {gapPopover}
    </Card>
  );
}
