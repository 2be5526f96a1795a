import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../core/api/client";
import { countDaysBetween, formatWeekdayDate, getToday } from "../core/format/dates";
import { countPeriodDays } from "../core/format/periods";
import { Chip } from "../ui/Chip";
import { type Figure, Figures } from "../ui/Figures";
import { ProgressBar } from "../ui/ProgressBar";
import { SummaryCard } from "../ui/SummaryCard";

interface OnBoardCardProps extends PropsWithChildren {
  assignment: Pick<Schemas["Assignment"], "vesselName" | "roleOnBoard" | "start" | "end">;
  /** Figures after the day of leaving. */
  figures?: Figure[];
}

/** The assignment that someone is on now, and how far along it is. */
export function OnBoardCard({
  assignment,
  figures = [],
  children,
}: OnBoardCardProps): ReactElement {
  const { t } = useTranslation(["crewHome", "common"]);
  const dayCount = countPeriodDays(assignment);
  const dayNumber = Math.min(dayCount, countDaysBetween(assignment.start, getToday()) + 1);
  const progressLabel = t("dayOf", { dayNumber, dayCount });
  return (
    <SummaryCard
      label={`${t("onBoard")} · ${t(`common:roles.${assignment.roleOnBoard}`)}`}
      headline={assignment.vesselName}
      badge={<Chip label={progressLabel} tone="success" />}
    >
      <ProgressBar label={progressLabel} fraction={dayNumber / dayCount} />
      <Figures
        items={[{ label: t("homeOn"), value: formatWeekdayDate(assignment.end) }, ...figures]}
      />
      {children}
    </SummaryCard>
  );
}
