import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CrewChangeCard } from "../../../components/crewChanges/CrewChangeCard";
import { QueryView } from "../../../components/QueryView";
import { VesselFrame } from "../../../components/VesselFrame";
import { useVesselPlan } from "../../../core/api/plans";
import { refetchActiveQueries } from "../../../core/api/queryClient";
import { useAppNavigation } from "../../../core/navigation/hooks";
import { useIsWide } from "../../../theme";
import { ScrollBody } from "../../../ui/ScrollBody";
import { CollapsedList } from "../../../ui/CollapsedList";
import { CrewChangeAgendaRow } from "../board/CrewChangeAgendaRow";
import { RotationButton } from "../rotation/RotationButton";
import { CrewPlanTimeline } from "./CrewPlanTimeline";
import { PlanNotices } from "./PlanNotices";

const INITIAL_CREW_CHANGE_COUNT = 4;

export function CrewPlanTab({ vesselId }: { vesselId: string }): ReactElement {
  const { t } = useTranslation(["planning", "crewChanges"]);
  const navigation = useAppNavigation();
  const CrewChangeItem = useIsWide() ? CrewChangeAgendaRow : CrewChangeCard;
  const query = useVesselPlan(vesselId);
  return (
    <VesselFrame
      vesselId={vesselId}
      tab="crew"
      mainAction={{
        label: t("addAssignment"),
        onPress: () => navigation.navigate("AssignmentForm", { vesselId }),
      }}
      secondaryAction={<RotationButton vesselId={vesselId} />}
    >
      <ScrollBody onRefresh={refetchActiveQueries}>
        <QueryView query={query}>
          {(plan) => (
            <>
              <CrewPlanTimeline plan={plan} />
              <PlanNotices plan={plan} />
              <CollapsedList
                initialCount={INITIAL_CREW_CHANGE_COUNT}
                expandLabel={t("crewChanges:showAll", { count: plan.crewChanges.length })}
              >
                {plan.crewChanges.map((crewChange) => (
                  <CrewChangeItem key={crewChange.date} crewChange={crewChange} />
                ))}
              </CollapsedList>
            </>
          )}
        </QueryView>
      </ScrollBody>
    </VesselFrame>
  );
}
