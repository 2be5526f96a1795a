import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { RecordsCard } from "../../components/RecordsCard";
import { useAssignmentList } from "../../core/api/assignmentList";
import { useFinishedAssignments } from "../../core/api/assignments";
import type { User } from "../../core/api/users";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Button } from "../../ui/Button";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { AssignmentRow } from "./AssignmentRow";

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 10;
const VIEWS = ["planned", "past"] as const;

export function AssignmentsCard({ person }: { person: User }): ReactElement {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("planned");
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const queries = {
    planned: useAssignmentList({ userId: person.id, isFinished: false }),
    past: useFinishedAssignments(person.id),
  };
  const query = queries[view];
  const hasMoreRows =
    (query.data?.length ?? 0) > rowCount || (view === "past" && queries.past.hasNextPage);
  const addAction = {
    label: t("assignments.add"),
    onPress: () => navigation.navigate("AssignmentForm", { userId: person.id }),
  };

  function showMoreRows(): void {
    setRowCount(rowCount + ROW_COUNT_INCREMENT);
    if (view === "past") queries.past.loadMore();
  }

  return (
    <RecordsCard
      title={t("assignments.title")}
      icon={CalendarDays}
      filter={
        <SegmentedControl
          label={t("assignments.title")}
          options={VIEWS.map((value) => ({ value, label: t(`assignments.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
      query={query}
      emptyMessage={t(`assignments.empty.${view}`)}
      addAction={person.active ? addAction : undefined}
      maxCount={rowCount}
      renderItem={(assignment) => (
        <AssignmentRow
          key={assignment.id}
          assignment={assignment}
          onPress={() => navigation.navigate("CrewChangeDetail", { assignmentId: assignment.id })}
        />
      )}
    >
      {hasMoreRows && (
        <Button compact variant="plain" label={t("assignments.showMore")} onPress={showMoreRows} />
      )}
    </RecordsCard>
  );
}
