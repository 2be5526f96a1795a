import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CrewChangeActions } from "../../../components/crewChanges/CrewChangeActions";
import {
  ParticipantList,
  type ParticipantListProps,
} from "../../../components/crewChanges/ParticipantList";
import type { CrewChange } from "../../../core/api/crewChanges";
import { formatRelativeDay, formatWeekdayDate } from "../../../core/format/dates";
import { joinFacts } from "../../../core/format/text";
import { Card } from "../../../ui/Card";
import { CardHeader } from "../../../ui/CardHeader";
import { Column } from "../../../ui/Column";
import { Panel } from "../../../ui/Panel";
import { Row } from "../../../ui/Row";

interface CrewChangeAgendaRowProps {
  crewChange: CrewChange;
  namesVessel?: boolean;
}

/** A crew change on a computer: the day, who boards and who leaves, side by side. */
export function CrewChangeAgendaRow({
  crewChange,
  namesVessel,
}: CrewChangeAgendaRowProps): ReactElement {
  const { t } = useTranslation("crewChanges");
  const { vesselId, vesselName, date, location, joiners, leavers } = crewChange;
  const day = formatWeekdayDate(date);
  const title = namesVessel ? joinFacts(day, vesselName) : joinFacts(t("label"), day);
  return (
    <Card aria-label={title}>
      <Row gap="lg" align="stretch">
        <Column gap="md" grow>
          <CardHeader title={title} subtitle={formatRelativeDay(date)} />
          <CrewChangeActions vesselId={vesselId} date={date} location={location} />
        </Column>
        <ParticipantPanel participants={joiners} direction="boards" />
        <ParticipantPanel participants={leavers} direction="leaves" />
      </Row>
    </Card>
  );
}

function ParticipantPanel(props: ParticipantListProps): ReactElement {
  return (
    <Column grow>
      {props.participants.length > 0 && (
        <Panel gap="xs" justify="center" style={styles.panel}>
          <ParticipantList {...props} />
        </Panel>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1 } });
