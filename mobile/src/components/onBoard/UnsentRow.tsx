import CloudUpload from "lucide-react-native/icons/cloud-upload";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { UnsentReading } from "../../core/api/bunker";
import { formatRelativeTime } from "../../core/format/dates";
import { formatLitres } from "../../core/format/numbers";
import { useAppNavigation } from "../../core/navigation/hooks";
import type { OutboxItem } from "../../core/offline/outboxStore";
import { Chip } from "../../ui/Chip";
import { ListRow } from "../../ui/ListRow";

interface UnsentRowProps extends Pick<OutboxItem, "status"> {
  title: string;
  enteredAt: string;
}

/** An outbox item, in the list where its record will appear. A tap opens the outbox. */
export function UnsentRow({ title, enteredAt, status }: UnsentRowProps): ReactElement {
  const { t } = useTranslation("outbox");
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={title}
      subtitle={formatRelativeTime(enteredAt)}
      trailing={
        status === "failed" ? (
          <Chip tone="danger" icon={TriangleAlert} label={t("status.failed")} />
        ) : (
          <Chip tone="warning" icon={CloudUpload} label={t("status.queued")} />
        )
      }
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
