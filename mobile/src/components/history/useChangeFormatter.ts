import { useTranslation } from "react-i18next";

import type { FieldChange } from "../../core/api/changes";
import { EURO, EXPENSE_STATUSES } from "../../core/api/expenses";
import { useUsers } from "../../core/api/users";
import { useVessels } from "../../core/api/vessels";
import { formatDateTime } from "../../core/format/dates";
import { formatMoney } from "../../core/format/money";
import { history } from "../../core/i18n/namespaces/history";

type FieldName = keyof typeof history.en.fields;

/** Flight times are local to their airports. Every other time is in the company's zone. */
export type FieldTimeZones = Partial<Record<FieldName, string>>;

interface ChangeLine {
  label: string;
  /** Null when the field was empty. */
  before: string | null;
  after: string;
}

function isShownField(field: string): field is FieldName {
  return field in history.en.fields;
}

/** Words a record's changes. Fields that mean nothing to the office are left out. */
export function useChangeFormatter(
  timeZones: FieldTimeZones = {},
): (changes: FieldChange[]) => ChangeLine[] {
  const { t } = useTranslation(["history", "common", "expenses"]);
  const users = useUsers().data;
  const vessels = useVessels().data;

  function formatValue(field: FieldName, value: string): string {
    switch (field) {
      case "userId":
        return users?.find(({ id }) => id === value)?.name ?? "…";
      case "vesselId":
        return vessels ? (vessels.find(({ id }) => id === value)?.name ?? t("deletedVessel")) : "…";
      case "roleOnBoard":
        return t(value === "captain" ? "common:roles.captain" : "common:roles.crew");
      case "status": {
        const status = EXPENSE_STATUSES.find((name) => name === value);
        return status ? t(`expenses:status.${status}`) : value;
      }
      case "reimbursedEur":
        return formatMoney(value, EURO);
      case "start":
      case "end":
      case "departAt":
      case "arriveAt":
        return formatDateTime(value, timeZones[field]);
      default:
        return value;
    }
  }

  return (changes) =>
    changes.flatMap(({ field, before, after }) =>
      isShownField(field)
        ? {
            label: t(`fields.${field}`),
            before: before ? formatValue(field, before) : null,
            after: after ? formatValue(field, after) : t("noValue"),
          }
        : [],
    );
}
