import { z } from "zod";

import { timeSchema } from "../../../components/form";
import type { Assignment } from "../../../core/api/assignments";
import {
  addDays,
  formatTime,
  getToday,
  toCalendarDate,
  toTimestamp,
} from "../../../core/format/dates";
import type { Period } from "../../../core/format/periods";
import { i18n } from "../../../core/i18n/i18n";
import { DEFAULT_CHANGE_TIME, roleSchema, scopeSchema } from "../fields";

export const DEFAULT_DAY_COUNT = 14;

const periodFields = z.object({
  dates: z.object({ startDate: z.string(), endDate: z.string() }),
  startTime: timeSchema,
  endTime: timeSchema,
});

type PeriodValues = z.input<typeof periodFields>;

function toPeriod({ dates, startTime, endTime }: PeriodValues): Period {
  return {
    start: toTimestamp(dates.startDate, startTime),
    end: toTimestamp(dates.endDate, endTime),
  };
}

function endsAfterStart(values: PeriodValues): boolean {
  const { start, end } = toPeriod(values);
  return Date.parse(end) > Date.parse(start);
}

/** Returns undefined while a time is incomplete or the end is not after the start. */
export function parsePeriod(values: PeriodValues): Period | undefined {
  const isValid = periodFields.safeParse(values).success && endsAfterStart(values);
  return isValid ? toPeriod(values) : undefined;
}

export const assignmentSchema = periodFields
  .extend({
    vesselId: z.string().min(1),
    userId: z.string().min(1),
    roleOnBoard: roleSchema,
    note: z.string().trim(),
    scope: scopeSchema,
    updatedAt: z.string().optional(),
  })
  .refine(endsAfterStart, {
    path: ["endTime"],
    error: () => i18n.t("planning:errors.end_before_start"),
  })
  .transform(({ dates, startTime, endTime, ...values }) => ({
    ...values,
    ...toPeriod({ dates, startTime, endTime }),
  }));

export type AssignmentValues = z.input<typeof assignmentSchema>;

/** The form values for an existing assignment, or for a new one with some values given. */
export function toAssignmentValues({
  vesselId = "",
  userId = "",
  roleOnBoard = "crew",
  start = toTimestamp(getToday(), DEFAULT_CHANGE_TIME),
  end = toTimestamp(addDays(toCalendarDate(start), DEFAULT_DAY_COUNT), formatTime(start)),
  note = "",
  updatedAt,
}: Partial<Assignment>): AssignmentValues {
  return {
    vesselId,
    userId,
    roleOnBoard,
    dates: { startDate: toCalendarDate(start), endDate: toCalendarDate(end) },
    startTime: formatTime(start),
    endTime: formatTime(end),
    note,
    scope: "this",
    updatedAt,
  };
}
