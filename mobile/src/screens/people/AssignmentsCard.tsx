import CalendarDays from "lucide-react-native/icons/calendar-days";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { RecordsCard } from "../../components/RecordsCard";
import { useAssignmentList } from "../../core/api/assignmentList";
import type { User } from "../../core/api/users";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Button } from "../../ui/Button";
import { AssignmentRow } from "./AssignmentRow";

const COLLAPSED_ROW_COUNT = 3;

export function AssignmentsCard({ person }: { person: User }): ReactElement {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const query = useAssignmentList({ userId: person.id, isFinished: false });
  const [isExpanded, setIsExpanded] = useState(false);
  const count = query.data?.length ?? 0;
  const addAction = {
    label: t("assignments.add"),
    onPress: () => navigation.navigate("AssignmentForm", { userId: person.id }),
  };

  return (
    <RecordsCard
      title={t("assignments.title")}
      icon={CalendarDays}
      query={query}
      emptyMessage={t("assignments.empty")}
      addAction={person.active ? addAction : undefined}
      maxCount={isExpanded ? undefined : COLLAPSED_ROW_COUNT}
      renderItem={(assignment) => (
        <AssignmentRow
          key={assignment.id}
          assignment={assignment}
          onPress={() => navigation.navigate("CrewChangeDetail", { assignmentId: assignment.id })}
        />
      )}
    >
      {!isExpanded && count > COLLAPSED_ROW_COUNT && (
        <Button
          compact
          variant="secondary"
          label={t("assignments.showAll", { count })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RecordsCard>
  );
}
