import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OutboxItem } from "../core/offline/outboxStore";
import { Chip } from "../ui/Chip";

export const OUTBOX_STATUS_STYLES = {
  queued: { icon: CloudUpload, tone: "warning" },
  failed: { icon: CloudAlert, tone: "danger" },
} as const;

export function OutboxStatusChip({ status }: Pick<OutboxItem, "status">): ReactElement {
  const { t } = useTranslation("outbox");
  return <Chip {...OUTBOX_STATUS_STYLES[status]} label={t(`status.${status}`)} />;
}
