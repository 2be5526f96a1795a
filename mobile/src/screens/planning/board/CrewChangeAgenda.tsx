import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CrewChangeCard } from "../../../components/crewChanges/CrewChangeCard";
import { QueryFallback } from "../../../components/QueryView";
import { useCrewChanges, type CrewChange } from "../../../core/api/crewChanges";
import type { DayWindow } from "../../../core/api/plans";
import { refetchActiveQueries } from "../../../core/api/queryClient";
import { useIsWide } from "../../../theme";
import { Checkbox } from "../../../ui/Checkbox";
import { EmptyView } from "../../../ui/EmptyView";
import { List } from "../../../ui/List";
import { matchesSearch } from "../../../ui/matchesSearch";
import { CrewChangeAgendaRow } from "./CrewChangeAgendaRow";

function needsAttention({ joiners, leavers }: CrewChange): boolean {
  return (
    leavers.some((leaver) => leaver.hasNoRelief) ||
    joiners.some((joiner) => joiner.awaitsAcknowledgement) ||
    [...joiners, ...leavers].some(
      ({ ticketMark }) => ticketMark === "missing" || ticketMark === "warning",
    )
  );
}

function listNames({ vesselName, location, joiners, leavers }: CrewChange): string[] {
  return [vesselName, location, ...[...joiners, ...leavers].map(({ userName }) => userName)];
}

function getKey({ vesselId, date }: CrewChange): string {
  return `${date}-${vesselId}`;
}

interface CrewChangeAgendaProps {
  dayWindow: DayWindow;
  searchText: string;
}

/** The crew changes of the fleet by date. */
export function CrewChangeAgenda({ dayWindow, searchText }: CrewChangeAgendaProps): ReactElement {
  const { t } = useTranslation(["crewChanges", "common"]);
  const CrewChangeItem = useIsWide() ? CrewChangeAgendaRow : CrewChangeCard;
  const [isFiltered, setIsFiltered] = useState(false);
  const query = useCrewChanges(dayWindow);
  const hasCrewChanges = Boolean(query.data?.length);
  const crewChanges = (query.data ?? [])
    .filter((crewChange) => !isFiltered || needsAttention(crewChange))
    .filter((crewChange) => matchesSearch(searchText, ...listNames(crewChange)));

  return (
    <List
      items={crewChanges}
      getKey={getKey}
      renderItem={(crewChange) => <CrewChangeItem crewChange={crewChange} namesVessel />}
      header={
        hasCrewChanges && (
          <Checkbox label={t("needsAttention")} value={isFiltered} onChange={setIsFiltered} />
        )
      }
      empty={
        <QueryFallback query={query}>
          <EmptyView
            icon={ArrowLeftRight}
            title={t(hasCrewChanges ? "common:noResults" : "empty.title")}
            message={hasCrewChanges ? undefined : t("empty.message")}
          />
        </QueryFallback>
      }
      onRefresh={refetchActiveQueries}
    />
  );
}
