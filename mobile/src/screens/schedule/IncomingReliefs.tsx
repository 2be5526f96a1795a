import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CrewChangeCard } from "../../components/crewChanges/CrewChangeCard";
import { QueryView } from "../../components/QueryView";
import type { Assignment } from "../../core/api/assignments";
import { useUpcomingCrewChanges } from "../../core/api/crewChanges";
import { useCurrentUser } from "../../core/session/session";
import { CollapsedList } from "../../ui/CollapsedList";

const INITIAL_COUNT = 3;

/** For the captain on board: the crew changes until the end of the current `assignment`. */
export function IncomingReliefs({ assignment }: { assignment: Assignment }): ReactElement | null {
  const { role } = useCurrentUser();
  const isCaptain = role === "captain" || assignment.roleOnBoard === "captain";
  return isCaptain ? <CrewChangeList assignment={assignment} /> : null;
}

function CrewChangeList({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation("crewChanges");
  const query = useUpcomingCrewChanges(assignment);
  return (
    <QueryView query={query}>
      {(crewChanges) => (
        <CollapsedList
          initialCount={INITIAL_COUNT}
          expandLabel={t("showAll", { count: crewChanges.length })}
        >
          {crewChanges.map((crewChange) => (
            <CrewChangeCard key={crewChange.date} crewChange={crewChange} />
          ))}
        </CollapsedList>
      )}
    </QueryView>
  );
}
