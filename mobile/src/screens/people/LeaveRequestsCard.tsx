import CalendarClock from "lucide-react-native/icons/calendar-clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLeaveRequests } from "../../core/api/absences";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Avatar } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { ListRow } from "../../ui/ListRow";
import { RowGroup } from "../../ui/RowGroup";
import { formatAbsenceDates } from "./AbsenceRow";

/** The leave requests that wait for the office. Renders nothing when there are none. */
export function LeaveRequestsCard(): ReactElement | null {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  const requests = useLeaveRequests().data ?? [];
  if (requests.length === 0) return null;

  return (
    <Card>
      <CardHeader title={t("leave.requests")} icon={CalendarClock} tone="warning" />
      <RowGroup>
        {requests.map((request) => (
          <ListRow
            key={request.id}
            title={request.userName}
            subtitle={formatAbsenceDates(request)}
            leading={<Avatar name={request.userName} />}
            onPress={() => navigation.navigate("LeaveRequest", { absenceId: request.id })}
          />
        ))}
      </RowGroup>
    </Card>
  );
}
