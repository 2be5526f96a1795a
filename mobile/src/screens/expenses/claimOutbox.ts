import { z } from "zod";

import { formatMoney } from "../../core/format/money";
import { i18n } from "../../core/i18n/i18n";
import { type TypedOutboxItem, defineOutboxKind } from "../../core/offline/outboxKind";
import { describePurchase } from "./claimText";

export const categorySchema = z.enum(["travel", "food", "supplies", "other"]);

const payloadSchema = z.object({
  amount: z.string(),
  currency: z.string(),
  spentOn: z.string(),
  category: categorySchema,
  vesselId: z.string().nullable(),
  note: z.string(),
});

export type QueuedClaim = TypedOutboxItem<z.infer<typeof payloadSchema>>;

export const claimOutbox = defineOutboxKind({
  name: "expense",
  path: "/api/expenses",
  fileField: "receipt",
  invalidates: ["expenses"],
  schema: payloadSchema,
  describe: (claim) => ({
    title: `${i18n.t("expenses:claim")} ${formatMoney(claim.amount, claim.currency)}`,
    subtitle: describePurchase(claim),
  }),
  editRoute: "ClaimForm",
});
