import Plane from "lucide-react-native/icons/plane";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { CrewChangeParticipant } from "../../core/api/crewChanges";
import { Chip } from "../../ui/Chip";

export function TicketChip({
  ticketMark,
  flightNo,
}: Pick<CrewChangeParticipant, "ticketMark" | "flightNo">): ReactElement | null {
  const { t } = useTranslation("tickets");
  switch (ticketMark) {
    case "attached":
      return <Chip tone="info" icon={Plane} label={flightNo ?? t("marks.attached")} />;
    case "warning":
      return <Chip tone="warning" icon={TriangleAlert} label={t("marks.warning")} />;
    case "missing":
      return <Chip label={t("marks.missing")} />;
    default:
      return null;
  }
}
