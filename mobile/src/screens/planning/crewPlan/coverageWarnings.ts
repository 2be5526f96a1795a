import type { CoverageRange } from "../../../components/coverage";
import type { BoardVessel, Gap } from "../../../core/api/plans";
import { doPeriodsOverlap, toWholeDayPeriod } from "../../../core/format/periods";

export interface CoverageWarning {
  range: CoverageRange;
  /** The first gap to fill in order to clear the warning. */
  gap: Gap | undefined;
}

/** Pairs each warning with a gap, and omits a shortage that a missing captain already explains. */
export function listCoverageWarnings({ coverage, gaps }: BoardVessel): CoverageWarning[] {
  return coverage.flatMap((range): CoverageWarning[] => {
    const period = toWholeDayPeriod(range);
    const rangeGaps = gaps.filter((gap) => doPeriodsOverlap(gap, period));
    const captainGap = rangeGaps.find((gap) => gap.roleOnBoard === "captain" && !gap.isHandover);
    const crewGap = rangeGaps.find((gap) => gap.roleOnBoard === "crew" && !gap.isHandover);

    switch (range.kind) {
      case "no_captain":
        return [{ range, gap: captainGap }];
      case "understaffed": {
        const lacksCaptain = coverage.some(
          (other) =>
            other.kind === "no_captain" &&
            other.startDate <= range.startDate &&
            other.endDate >= range.endDate,
        );
        return lacksCaptain && !crewGap ? [] : [{ range, gap: crewGap ?? captainGap }];
      }
      case "handover_gap":
        return [{ range, gap: rangeGaps.find((gap) => gap.isHandover) ?? rangeGaps[0] }];
      case "no_adn":
      case "out_of_service":
        return [{ range, gap: undefined }];
    }
  });
}
