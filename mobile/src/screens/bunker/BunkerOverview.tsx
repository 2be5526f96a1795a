import Fuel from "lucide-react-native/icons/fuel";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { LastUpdated } from "../../components/LastUpdated";
import { QueryView } from "../../components/QueryView";
import { getBunkerFigures } from "../../components/onBoard/bunkerFigures";
import { type BunkerStatus, useBunkerStatus, useBunkerSummary } from "../../core/api/bunker";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { formatDate } from "../../core/format/dates";
import { useCurrentUser } from "../../core/session/session";
import { Chip } from "../../ui/Chip";
import { EmptyView } from "../../ui/EmptyView";
import { Figures } from "../../ui/Figures";
import { Panes } from "../../ui/Panes";
import { ScrollBody } from "../../ui/ScrollBody";
import { SummaryCard } from "../../ui/SummaryCard";
import { ChartCard, PERIOD_DAYS } from "./ChartCard";
import { ReadingsCard } from "./ReadingsCard";
import { ReminderCard } from "./ReminderCard";

/** The body of a vessel's bunker screen, for the office and for its captain. */
export function BunkerOverview({ vesselId }: { vesselId: string }): ReactElement {
  const { t } = useTranslation(["bunker", "errors"]);
  const isOffice = useCurrentUser().role === "office";
  const [dayCount, setDayCount] = useState(PERIOD_DAYS.month);
  const statusQuery = useBunkerStatus(vesselId);
  const summaryQuery = useBunkerSummary(vesselId, dayCount);

  function renderStatus(status: BunkerStatus | null): ReactElement {
    if (!status) {
      return (
        <EmptyView
          icon={Fuel}
          tone="neutral"
          title={t("errors:unavailableTitle")}
          message={t("errors:errors.not_found")}
        />
      );
    }
    const reminderCard = isOffice && <ReminderCard status={status} />;
    const readingsCard = (
      <ReadingsCard key={dayCount} vesselId={vesselId} summary={summaryQuery.data} />
    );
    if (!status.lastBunkerAt) {
      return (
        <>
          <EmptyView
            icon={Fuel}
            title={t("overview.emptyTitle")}
            message={t("overview.emptyMessage")}
          />
          {readingsCard}
          {reminderCard}
        </>
      );
    }
    return (
      <Panes
        primary={
          <>
            <StatusCard status={status} takenAt={status.lastBunkerAt} />
            <ChartCard query={summaryQuery} dayCount={dayCount} onChangeDayCount={setDayCount} />
            {reminderCard}
          </>
        }
        secondary={readingsCard}
      />
    );
  }

  return (
    <ScrollBody onRefresh={refetchActiveQueries}>
      <QueryView query={statusQuery}>{renderStatus}</QueryView>
      <LastUpdated query={statusQuery} />
    </ScrollBody>
  );
}

function StatusCard({ status, takenAt }: { status: BunkerStatus; takenAt: string }): ReactElement {
  const { t } = useTranslation("bunker");
  const { level, perDay, lastsUntil } = getBunkerFigures(status);
  const reminder = {
    label: t("reminder.title"),
    value: t("dayCount", { count: status.bunkerReminderDays }),
  };
  return (
    <SummaryCard
      label={t("overview.levelOn", { day: formatDate(takenAt) })}
      headline={level.value}
      badge={status.isOverdue && <Chip tone="danger" label={t("overdue")} />}
    >
      <Figures items={[perDay, lastsUntil, reminder]} />
    </SummaryCard>
  );
}
