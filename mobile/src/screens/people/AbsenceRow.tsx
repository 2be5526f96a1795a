import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Absence } from "../../core/api/absences";
import { countDaysBetween, formatDateRange } from "../../core/format/dates";
import { i18n } from "../../core/i18n/i18n";
import type { Tone } from "../../theme";
import { Chip } from "../../ui/Chip";
import { ListRow } from "../../ui/ListRow";

const STATUS_TONES: Record<Absence["status"], Tone> = {
  requested: "warning",
  approved: "success",
  declined: "danger",
};

/** "3 – 9 May · 7 days" */
export function formatAbsenceDates({ startDate, endDate }: Absence): string {
  const count = countDaysBetween(startDate, endDate) + 1;
  return `${formatDateRange(startDate, endDate)} · ${i18n.t("people:dayCount", { count })}`;
}

interface AbsenceRowProps {
  absence: Absence;
  action?: ReactNode;
  onPress?: () => void;
}

export function AbsenceRow({ absence, ...rowProps }: AbsenceRowProps): ReactElement {
  const { t } = useTranslation("people");
  return (
    <ListRow
      title={t(`absenceKinds.${absence.kind}`)}
      subtitle={formatAbsenceDates(absence)}
      trailing={absence.kind === "leave" && <AbsenceStatusChip status={absence.status} />}
      {...rowProps}
    />
  );
}

export function AbsenceStatusChip({ status }: Pick<Absence, "status">): ReactElement {
  const { t } = useTranslation("people");
  return <Chip label={t(`absenceStatuses.${status}`)} tone={STATUS_TONES[status]} />;
}
