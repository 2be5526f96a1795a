import { z } from "zod";

import { i18n } from "../../core/i18n/i18n";

const completeRangeSchema = z.object({ startDate: z.string(), endDate: z.string() });

/** The value of a required `DateRangeField`. Its one error belongs to the field as a whole. */
export const dateRangeSchema = z
  .object({ startDate: z.string().nullable(), endDate: z.string().nullable() })
  .refine((range) => completeRangeSchema.safeParse(range).success, {
    error: () => i18n.t("errors:errors.required"),
  })
  .pipe(completeRangeSchema);
