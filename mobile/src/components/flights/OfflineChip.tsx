import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type Ticket, getTicketFile } from "../../core/api/tickets";
import { useAreFilesOffline } from "../../core/files/downloads";
import { Chip } from "../../ui/Chip";

/** Shown once the files of all of `tickets` are on the device. */
export function OfflineChip({ tickets }: { tickets: readonly Ticket[] }): ReactElement | null {
  const { t } = useTranslation("tickets");
  const paths = tickets.flatMap((ticket) => getTicketFile(ticket)?.path ?? []);
  const isOffline = useAreFilesOffline(paths);
  if (paths.length === 0 || !isOffline) return null;
  return <Chip tone="success" icon={CircleCheck} label={t("savedOffline")} />;
}
