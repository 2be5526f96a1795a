import type { ReactElement } from "react";

import type { UnsentReading } from "../../core/api/bunker";
import { formatRelativeTime } from "../../core/format/dates";
import { formatLitres } from "../../core/format/numbers";
import { useAppNavigation } from "../../core/navigation/hooks";
import type { OutboxItem } from "../../core/offline/outboxStore";
import { ListRow } from "../../ui/ListRow";
import { OutboxStatusChip } from "../OutboxStatusChip";

interface UnsentRowProps extends Pick<OutboxItem, "status"> {
  title: string;
  enteredAt: string;
}

/** An outbox item, in the list where its record will appear. A tap opens the outbox. */
export function UnsentRow({ title, enteredAt, status }: UnsentRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={title}
      subtitle={formatRelativeTime(enteredAt)}
      trailing={<OutboxStatusChip status={status} />}
      onPress={() => navigation.navigate("Outbox")}
    />
  );
}

export function UnsentReadingRow({
  item: { payload, status },
}: {
  item: UnsentReading;
}): ReactElement {
  return (
    <UnsentRow
      title={formatLitres(payload.levelLitres)}
      enteredAt={payload.takenAt}
      status={status}
    />
  );
}
