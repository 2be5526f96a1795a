import { addDays } from "../../core/format/dates";

/** `unitOffset` counts calendar units of `unitMonthCount` months from the current one. */
const PRESETS = {
  lastMonth: { unitMonthCount: 1, unitOffset: -1 },
  thisMonth: { unitMonthCount: 1, unitOffset: 0 },
  lastQuarter: { unitMonthCount: 3, unitOffset: -1 },
  thisQuarter: { unitMonthCount: 3, unitOffset: 0 },
  lastYear: { unitMonthCount: 12, unitOffset: -1 },
  thisYear: { unitMonthCount: 12, unitOffset: 0 },
};

export const PERIOD_PRESETS = [
  "thisMonth",
  "lastMonth",
  "thisQuarter",
  "lastQuarter",
  "thisYear",
  "lastYear",
] as const satisfies (keyof typeof PRESETS)[];

export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

function getMonthStart(year: number, monthIndex: number): string {
  return new Date(Date.UTC(year, monthIndex)).toISOString().slice(0, "YYYY-MM-DD".length);
}

export function getPresetDates(
  preset: PeriodPreset,
  today: string,
): { startDate: string; endDate: string } {
  const { unitMonthCount, unitOffset } = PRESETS[preset];
  const date = new Date(today);
  const year = date.getUTCFullYear();
  const monthIndex =
    (Math.floor(date.getUTCMonth() / unitMonthCount) + unitOffset) * unitMonthCount;
  return {
    startDate: getMonthStart(year, monthIndex),
    endDate: addDays(getMonthStart(year, monthIndex + unitMonthCount), -1),
  };
}
