import { useRecentAssignments } from "../../core/api/assignments";
import { EURO, useOwnExpenses } from "../../core/api/expenses";
import { doPeriodsOverlap, toWholeDayPeriod } from "../../core/format/periods";
import type { SelectOption } from "../../ui/OptionSheet";
import { claimOutbox } from "./claimOutbox";

export const CURRENCIES = [
  EURO,
  "CHF",
  "PLN",
  "CZK",
  "RON",
  "HUF",
  "RSD",
  "UAH",
  "MDL",
  "PHP",
  "GBP",
  "USD",
] as const;

interface ClaimSuggestions {
  /** The currency of the user's latest claim. */
  currency: string;
  /** The vessel of the user's assignment on `spentOn`. */
  vesselId: string | null;
  vesselOptions: SelectOption<string>[];
}

/** Works offline, from the stored claims and assignments. */
export function useClaimSuggestions(spentOn: string): ClaimSuggestions {
  const queuedClaim = claimOutbox.useItems().at(-1);
  const [latestExpense] = [...(useOwnExpenses().data ?? [])].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const assignments = useRecentAssignments().data ?? [];
  const day = toWholeDayPeriod({ startDate: spentOn, endDate: spentOn });
  const assignment = assignments.find((period) => doPeriodsOverlap(period, day));
  const vesselNames = new Map(
    assignments.map(({ vesselId, vesselName }) => [vesselId, vesselName]),
  );

  return {
    currency: queuedClaim?.payload.currency ?? latestExpense?.currency ?? EURO,
    vesselId: assignment?.vesselId ?? null,
    vesselOptions: [...vesselNames].map(([value, label]) => ({ value, label })),
  };
}
