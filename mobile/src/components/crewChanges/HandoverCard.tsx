import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AssignmentDetail } from "../../core/api/assignments";
import { formatTime, formatWeekdayDate, toCalendarDate } from "../../core/format/dates";
import { Avatar } from "../../ui/Avatar";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { IconLabel } from "../../ui/IconLabel";
import { ListRow } from "../../ui/ListRow";
import { CallButton } from "../CallButton";
import { CrewChangeActions } from "./CrewChangeActions";
import type { Direction } from "./ParticipantList";

interface HandoverCardProps {
  assignment: AssignmentDetail;
  direction: Direction;
  isEditable?: boolean;
}

/** One end of an assignment: when, where, and with whom the person changes places. */
export function HandoverCard({
  assignment,
  direction,
  isEditable,
}: HandoverCardProps): ReactElement {
  const { t } = useTranslation("crewChanges");
  const isBoarding = direction === "boards";
  const time = isBoarding ? assignment.start : assignment.end;
  const location = isBoarding ? assignment.startLocation : assignment.endLocation;
  const counterpart = isBoarding ? assignment.relieves : assignment.relievedBy;
  return (
    <Card aria-label={t(direction)}>
      <CardHeader
        icon={isBoarding ? LogIn : LogOut}
        tone={isBoarding ? "success" : "warning"}
        title={formatWeekdayDate(time)}
        subtitle={t(`${direction}At`, { time: formatTime(time) })}
      />
      {counterpart && (
        <ListRow
          leading={<Avatar name={counterpart.name} />}
          title={t(isBoarding ? "relieves" : "relievedBy", { name: counterpart.name })}
          action={<CallButton name={counterpart.name} phone={counterpart.phone} />}
        />
      )}
      {isEditable ? (
        <CrewChangeActions
          vesselId={assignment.vesselId}
          date={toCalendarDate(time)}
          location={location}
        />
      ) : (
        location !== "" && <IconLabel icon={MapPin} label={location} />
      )}
    </Card>
  );
}
