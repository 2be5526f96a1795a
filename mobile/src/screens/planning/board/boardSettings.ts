import { z } from "zod";

import { useUrlState } from "../../../core/navigation/useUrlState";
import { useIsWide } from "../../../theme";

export const VIEWS = ["vessels", "people", "changes"] as const;
export const WEEK_COUNTS = [2, 4, 8] as const;

const MAX_WEEK_OFFSET = 520;

function createSchema(defaultWeekCount: (typeof WEEK_COUNTS)[number]) {
  return z.object({
    view: z.enum(VIEWS).catch("vessels"),
    weekCount: z.coerce.number().pipe(z.literal(WEEK_COUNTS)).catch(defaultWeekCount),
    /** Weeks from today to the first day shown. */
    weekOffset: z.coerce.number().int().min(-MAX_WEEK_OFFSET).max(MAX_WEEK_OFFSET).catch(0),
  });
}

const SCHEMAS = { phone: createSchema(2), computer: createSchema(4) };

export type BoardSettings = z.output<typeof SCHEMAS.phone>;

export function useBoardSettings(): [BoardSettings, (change: Partial<BoardSettings>) => void] {
  return useUrlState(useIsWide() ? SCHEMAS.computer : SCHEMAS.phone);
}
