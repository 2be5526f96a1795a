import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../core/api/client";
import { countDaysBetween, formatTime, formatWeekdayDate, getToday } from "../../core/format/dates";
import { Divider } from "../../ui/Divider";
import { Figures } from "../../ui/Figures";
import { SummaryCard } from "../../ui/SummaryCard";

/** The summary for someone who is not on board: how long until they board. */
export function AshoreCard({
  next,
}: {
  next: Schemas["AssignmentDetail"] | undefined;
}): ReactElement {
  const { t } = useTranslation("crewHome");
  if (!next)
    return (
      <SummaryCard
        label={t("ashore")}
        headline={t("nothingPlanned")}
        caption={t("nothingPlannedMessage")}
      />
    );

  const count = countDaysBetween(getToday(), next.start);
  return (
    <SummaryCard
      label={t("ashore")}
      headline={count === 0 ? t("boardsToday") : t("boardsInDays", { count })}
    >
      <Divider />
      <Figures
        items={[
          {
            label: t("boarding"),
            value: `${formatWeekdayDate(next.start)}, ${formatTime(next.start)}`,
          },
          next.startLocation
            ? { label: t("location"), value: next.startLocation }
            : { label: t("vessel"), value: next.vesselName },
        ]}
      />
    </SummaryCard>
  );
}
