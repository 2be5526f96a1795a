import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Ship from "lucide-react-native/icons/ship";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryFallback } from "../../components/QueryView";
import { type Assignment, useFinishedAssignments } from "../../core/api/assignments";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { countPeriodDays, formatPeriod } from "../../core/format/periods";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { Card } from "../../ui/Card";
import { EmptyView } from "../../ui/EmptyView";
import { IconTile } from "../../ui/IconTile";
import { List } from "../../ui/List";
import type { TableDefinition } from "../../ui/Table";
import { TitleCell } from "../../ui/TitleCell";
import { AssignmentRow } from "./AssignmentRow";

export function PastAssignments(): ReactElement {
  const { t } = useTranslation(["schedule", "common"]);
  const navigation = useAppNavigation();
  const query = useFinishedAssignments(useCurrentUser().id);

  const table: TableDefinition<Assignment> = {
    onRowPress: ({ id }) => navigation.navigate("AssignmentDetail", { assignmentId: id }),
    columns: [
      {
        title: t("columns.vessel"),
        flex: 2,
        renderCell: ({ vesselName }) => (
          <TitleCell leading={<IconTile icon={Ship} />} title={vesselName} />
        ),
      },
      { title: t("columns.dates"), flex: 2, renderCell: formatPeriod },
      {
        title: t("columns.role"),
        renderCell: ({ roleOnBoard }) => t(`common:roles.${roleOnBoard}`),
      },
      {
        title: t("columns.dayCount"),
        align: "right",
        renderCell: (assignment) => String(countPeriodDays(assignment)),
      },
    ],
  };

  return (
    <List
      table={table}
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
