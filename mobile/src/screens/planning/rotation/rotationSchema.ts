import { z } from "zod";

import { toTimestamp } from "../../../core/format/dates";
import { i18n } from "../../../core/i18n/i18n";
import { dateSchema, timeSchema } from "../../../components/form";
import { roleSchema } from "../fields";

export const MAX_WEEK_COUNT = 26;

export const rotationSchema = z
  .object({
    vesselId: z.string().min(1),
    roleOnBoard: roleSchema,
    userId: z.string().min(1),
    partnerId: z.string(),
    weeks: z.object({ weeksOn: z.number(), weeksOff: z.number() }),
    startDate: dateSchema,
    changeTime: timeSchema,
    untilDate: dateSchema,
  })
  .refine(({ startDate, untilDate }) => untilDate > startDate, {
    path: ["untilDate"],
    error: () => i18n.t("planning:errors.end_before_start"),
  })
  .transform(({ weeks, startDate, changeTime, partnerId, ...values }) => ({
    ...values,
    ...weeks,
    partnerId: partnerId || null,
    start: toTimestamp(startDate, changeTime),
  }));

export type RotationValues = z.input<typeof rotationSchema>;
