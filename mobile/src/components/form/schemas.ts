import { z } from "zod";

import { i18n } from "../../core/i18n/i18n";

/** For a required `DateField`, which holds null while it is empty. */
export const dateSchema = z.string().nullable().pipe(z.iso.date());

/** For a `TimeField`. It aborts, so that a later refinement can parse the time. */
export const timeSchema = z.iso.time({
  precision: z.TimePrecision.Minute,
  error: () => i18n.t("planning:form.invalidTime"),
  abort: true,
});
