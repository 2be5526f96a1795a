import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Suggestion } from "../../core/api/tickets";
import { Notice } from "../../ui/Notice";
import type { SuggestionKey } from "./ticketValues";

const LEG_FIELD_LABELS = [
  ["airline", "airline"],
  ["flightNo", "flightNo"],
  ["fromAirport", "fromAirport"],
  ["toAirport", "toAirport"],
  ["departLocal", "departTime"],
  ["arriveLocal", "arriveTime"],
] as const;
const BOOKING_FIELDS = ["bookingRef", "passengerName"] as const;

interface FlaggedFieldsNoticeProps {
  flaggedKeys: readonly SuggestionKey[];
  legIndex: number;
}

/** Names the marked fields, which may be scrolled out of view. */
export function FlaggedFieldsNotice({
  flaggedKeys,
  legIndex,
}: FlaggedFieldsNoticeProps): ReactElement {
  const { t } = useTranslation("tickets");
  const labels = [
    ...LEG_FIELD_LABELS.flatMap(([name, label]) =>
      flaggedKeys.includes(`${legIndex}.${name}`) ? label : [],
    ),
    ...BOOKING_FIELDS.filter((name) => flaggedKeys.includes(name)),
  ].map((label) => t(`fields.${label}`));
  if (labels.length === 0) return <Notice message={t("form.compare")} />;
  return (
    <Notice
      tone="warning"
      title={t("form.doubtful", { count: labels.length })}
      message={`${labels.join(", ")}. ${t("form.notSaved")}`}
    />
  );
}

interface SharedFileNoticeProps {
  passengerNames: Suggestion["passengerNames"];
  userName: string;
}

export function SharedFileNotice({
  passengerNames,
  userName,
}: SharedFileNoticeProps): ReactElement | null {
  const { t } = useTranslation("tickets");
  if (passengerNames.length <= 1) return null;
  const names = passengerNames.map(({ value }) => value).join(", ");
  return (
    <Notice
      tone="warning"
      icon={Users}
      title={t("form.passengersTitle", { total: passengerNames.length })}
      message={t("form.passengersMessage", { userName, names })}
    />
  );
}
