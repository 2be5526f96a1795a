import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CrewChange } from "../../core/api/crewChanges";
import { formatWeekdayDate } from "../../core/format/dates";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/Column";
import { Divider } from "../../ui/Divider";
import { Text } from "../../ui/Text";
import { CrewChangeActions } from "./CrewChangeActions";
import { ParticipantList } from "./ParticipantList";

interface CrewChangeCardProps {
  crewChange: CrewChange;
  namesVessel?: boolean;
}

/** Who boards and who leaves one vessel on one day. */
export function CrewChangeCard({ crewChange, namesVessel }: CrewChangeCardProps): ReactElement {
  const { t } = useTranslation("crewChanges");
  const { vesselId, vesselName, date, location, joiners, leavers } = crewChange;
  const day = formatWeekdayDate(date);
  const title = namesVessel ? `${day} · ${vesselName}` : `${t("label")} · ${day}`;
  return (
    <Card aria-label={title}>
      <Text
        role="heading"
        aria-level={2}
        variant={namesVessel ? "subheading" : "label"}
        color={namesVessel ? "primary" : "secondary"}
      >
        {title}
      </Text>
      <Column gap="xs">
        <ParticipantList participants={joiners} direction="boards" />
        <ParticipantList participants={leavers} direction="leaves" />
      </Column>
      <Divider />
      <CrewChangeActions vesselId={vesselId} date={date} location={location} />
    </Card>
  );
}
