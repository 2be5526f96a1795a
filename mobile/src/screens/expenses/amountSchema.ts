import { z } from "zod";

import { parseAmount, toCents } from "../../core/format/money";
import { i18n } from "../../core/i18n/i18n";

const MAX_CENTS = 100_000 * 100;

/** Turns an amount as typed into the API's decimal string. */
export const amountSchema = z.string().transform((text, context) => {
  function reportIssue(message: string): never {
    context.addIssue({ code: "custom", message });
    return z.NEVER;
  }

  if (text.trim() === "") return reportIssue(i18n.t("expenses:form.amountRequired"));
  const parsed = parseAmount(text);
  if ("error" in parsed) {
    const isAmbiguous = parsed.error === "ambiguous";
    return reportIssue(
      i18n.t(`expenses:form.${isAmbiguous ? "amountAmbiguous" : "amountInvalid"}`),
    );
  }
  const cents = toCents(parsed.amount);
  if (cents === 0 || cents > MAX_CENTS)
    return reportIssue(i18n.t("expenses:form.amountOutOfRange"));
  return parsed.amount;
});
