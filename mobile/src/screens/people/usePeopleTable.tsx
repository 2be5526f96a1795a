import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CallButton } from "../../components/CallButton";
import type { User } from "../../core/api/users";
import { formatPosition } from "../../core/format/people";
import { useAppNavigation } from "../../core/navigation/hooks";
import { sizes } from "../../theme";
import { Avatar } from "../../ui/Avatar";
import { Chip } from "../../ui/Chip";
import { Column } from "../../ui/Column";
import { Row } from "../../ui/Row";
import type { TableDefinition } from "../../ui/Table";
import { Text } from "../../ui/Text";
import type { PersonStatus } from "./usePersonStatus";

export function usePeopleTable(
  findPersonStatus: (person: User) => PersonStatus | undefined,
): TableDefinition<User> {
  const { t } = useTranslation("people");
  const navigation = useAppNavigation();
  return {
    onRowPress: (person) => navigation.navigate("PersonDetail", { userId: person.id }),
    actions: {
      width: sizes.touchTarget,
      render: (person) => <CallButton name={person.name} phone={person.phone} />,
    },
    columns: [
      { title: t("fields.name"), flex: 3, renderCell: (person) => <NameCell person={person} /> },
      {
        title: t("now"),
        flex: 3,
        renderCell: (person) => <StatusCell personStatus={findPersonStatus(person)} />,
      },
      {
        title: t("fields.email"),
        flex: 3,
        renderCell: (person) => <ContactCell text={person.email || t("noEmail")} />,
      },
      {
        title: t("fields.phone"),
        flex: 2,
        renderCell: (person) => <ContactCell text={person.phone} />,
      },
    ],
  };
}

function NameCell({ person }: { person: User }): ReactElement {
  return (
    <Row gap="md">
      <Avatar name={person.name} tone={person.active ? undefined : "neutral"} />
      <Column grow>
        <Text variant="bodyStrong">{person.name}</Text>
        <Text variant="caption" color="secondary">
          {formatPosition(person)}
        </Text>
      </Column>
    </Row>
  );
}

function StatusCell({
  personStatus,
}: {
  personStatus: PersonStatus | undefined;
}): ReactElement | null {
  if (!personStatus) return null;
  return (
    <Row wrap>
      <Chip label={personStatus.label} tone={personStatus.tone} />
      <Text variant="caption" color="secondary">
        {personStatus.until}
      </Text>
    </Row>
  );
}

function ContactCell({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="secondary" numberOfLines={1}>
      {text}
    </Text>
  );
}
