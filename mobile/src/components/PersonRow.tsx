import type { ReactElement } from "react";

import type { User } from "../core/api/users";
import { formatPosition } from "../core/format/people";
import { useAppNavigation } from "../core/navigation/hooks";
import { Avatar } from "../ui/Avatar";
import { ListRow } from "../ui/ListRow";
import { CallButton } from "./CallButton";

interface PersonRowProps {
  person: User;
  /** Follows the person's position in the second line. */
  detail?: string;
}

export function PersonRow({ person, detail }: PersonRowProps): ReactElement {
  const navigation = useAppNavigation();
  const position = formatPosition(person);
  return (
    <ListRow
      title={person.name}
      subtitle={detail ? `${position} · ${detail}` : position}
      leading={<Avatar name={person.name} tone={person.active ? undefined : "neutral"} />}
      action={person.phone ? <CallButton name={person.name} phone={person.phone} /> : undefined}
      onPress={() => navigation.navigate("PersonDetail", { userId: person.id })}
    />
  );
}
