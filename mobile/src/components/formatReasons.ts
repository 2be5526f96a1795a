import type { Reason } from "../core/api/assignments";
import type { Conflict } from "../core/api/plans";
import { formatDate } from "../core/format/dates";
import { formatPeriod } from "../core/format/periods";
import { i18n } from "../core/i18n/i18n";

/** "Rested 18 days", "Medical certificate is valid until 28 Jan" */
export function formatReason(reason: Reason): string {
  const { code, count, requiredCount, certificateKind, expiresOn } = reason;
  return i18n.t(`gaps:reasons.${code}`, {
    count: count ?? requiredCount ?? 0,
    requiredCount: requiredCount ?? 0,
    certificate: certificateKind ? i18n.t(`people:certificateKinds.${certificateKind}`) : "",
    date: expiresOn ? formatDate(expiresOn) : "",
  });
}

/** "On Rijnstroom, 1 – 10 May", "Leave, 3 – 7 May" */
export function formatConflict(conflict: Conflict): string {
  const dates = formatPeriod(conflict);
  return conflict.absenceKind
    ? `${i18n.t(`people:absenceKinds.${conflict.absenceKind}`)}, ${dates}`
    : i18n.t("planning:form.onVessel", { vesselName: conflict.vesselName ?? "", dates });
}
