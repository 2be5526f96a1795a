import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CrewChangeParticipant } from "../../core/api/crewChanges";
import { formatTime } from "../../core/format/dates";
import { joinFacts, preventLineBreaks } from "../../core/format/text";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useCurrentUser } from "../../core/session/session";
import { Avatar } from "../../ui/Avatar";
import { Chip } from "../../ui/Chip";
import { Column } from "../../ui/Column";
import { ListRow } from "../../ui/ListRow";
import { CallButton } from "../CallButton";
import { TicketChip } from "../flights/TicketChip";

export type Direction = "boards" | "leaves";

export interface ParticipantListProps {
  participants: CrewChangeParticipant[];
  direction: Direction;
}

export function ParticipantList({ participants, direction }: ParticipantListProps): ReactElement {
  return (
    <>
      {participants.map((participant) => (
        <ParticipantRow
          key={participant.assignmentId}
          participant={participant}
          direction={direction}
        />
      ))}
    </>
  );
}

interface ParticipantRowProps {
  participant: CrewChangeParticipant;
  direction: Direction;
}

/** Opens the assignment for the office. A captain gets a Call button instead. */
function ParticipantRow({ participant, direction }: ParticipantRowProps): ReactElement {
  const { t } = useTranslation(["crewChanges", "common", "planning"]);
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isOffice = user.role === "office";
  const { assignmentId, userName, phone } = participant;
  const isUnconfirmed = isOffice && direction === "boards" && participant.awaitsAcknowledgement;
  const facts = [
    participant.roleOnBoard === "captain" && t("common:roles.captain"),
    preventLineBreaks(t(`${direction}At`, { time: formatTime(participant.time) })),
  ];
  return (
    <ListRow
      leading={<Avatar name={userName} />}
      title={userName}
      subtitle={joinFacts(...facts)}
      trailing={
        <Column gap="xs" align="flex-end">
          {participant.hasNoRelief && <Chip tone="danger" label={t("noRelief")} />}
          {isUnconfirmed && <Chip tone="warning" label={t("planning:detail.unconfirmed")} />}
          <TicketChip ticketMark={participant.ticketMark} flightNo={participant.flightNo} />
        </Column>
      }
      action={
        !isOffice && participant.userId !== user.id && <CallButton name={userName} phone={phone} />
      }
      onPress={
        isOffice ? () => navigation.navigate("CrewChangeDetail", { assignmentId }) : undefined
      }
    />
  );
}
