import type { Schemas } from "../core/api/client";
import { countDaysBetween } from "../core/format/dates";
import type { Tone } from "../theme";

export type CoverageRange = Schemas["CoverageRange"];
export type CoverageKind = CoverageRange["kind"];

export const COVERAGE_TONES: Record<CoverageKind, Tone> = {
  understaffed: "danger",
  no_captain: "danger",
  handover_gap: "warning",
  no_adn: "warning",
  out_of_service: "neutral",
};

const TONES_BY_ASCENDING_SEVERITY: Tone[] = ["success", "neutral", "warning", "danger"];

/** Returns one tone a day. Where ranges overlap, the most severe one applies. */
export function getDayTones(
  coverage: readonly CoverageRange[],
  startDate: string,
  dayCount: number,
): Tone[] {
  const dayTones = Array<Tone>(dayCount).fill("success");
  for (const tone of TONES_BY_ASCENDING_SEVERITY) {
    for (const range of coverage.filter(({ kind }) => COVERAGE_TONES[kind] === tone)) {
      const startIndex = Math.max(0, countDaysBetween(startDate, range.startDate));
      const endIndex = Math.max(0, countDaysBetween(startDate, range.endDate) + 1);
      dayTones.fill(tone, startIndex, endIndex);
    }
  }
  return dayTones;
}

/** Returns the earliest range that lacks crew or a captain. `coverage` is sorted by date. */
export function findFirstShortage(coverage: readonly CoverageRange[]): CoverageRange | undefined {
  return coverage.find(({ kind }) => COVERAGE_TONES[kind] === "danger");
}
