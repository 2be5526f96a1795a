import { getPresetDates } from "./exportPeriods";

it.each([
  ["thisMonth", "2028-02-10", "2028-02-01", "2028-02-29"],
  ["lastMonth", "2027-01-31", "2026-12-01", "2026-12-31"],
  ["thisQuarter", "2027-06-30", "2027-04-01", "2027-06-30"],
  ["lastQuarter", "2027-01-01", "2026-10-01", "2026-12-31"],
  ["thisYear", "2027-12-31", "2027-01-01", "2027-12-31"],
  ["lastYear", "2027-05-05", "2026-01-01", "2026-12-31"],
] as const)("gives %s on %s", (preset, today, startDate, endDate) => {
  expect(getPresetDates(preset, today)).toEqual({ startDate, endDate });
});
