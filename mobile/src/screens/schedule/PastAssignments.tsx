import CalendarCheck from "lucide-react-native/icons/calendar-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "../../components/QueryView";
import { useFinishedAssignments } from "../../core/api/assignments";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useCurrentUser } from "../../core/session/session";
import { Card } from "../../ui/Card";
import { EmptyView } from "../../ui/EmptyView";
import { List } from "../../ui/List";
import { AssignmentRow } from "./AssignmentRow";

export function PastAssignments(): ReactElement {
  const { t } = useTranslation("schedule");
  const query = useFinishedAssignments(useCurrentUser().id);
  return (
    <List
      items={query.data ?? []}
      getKey={(assignment) => assignment.id}
      renderItem={(assignment) => (
        <Card>
          <AssignmentRow assignment={assignment} />
        </Card>
      )}
      gap="sm"
      empty={
        <QueryFallback query={query}>
          <EmptyView
            icon={CalendarCheck}
            title={t("emptyPast.title")}
            message={t("emptyPast.message")}
          />
        </QueryFallback>
      }
      onRefresh={refetchActiveQueries}
      onEndReached={query.loadMore}
    />
  );
}
