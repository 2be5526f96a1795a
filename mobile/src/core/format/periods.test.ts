import {
  doPeriodsOverlap,
  formatPeriod,
  formatPeriodWithTimes,
  getLastDate,
  toWholeDayPeriod,
} from "./periods";

it.each([
  ["2027-05-10T00:00:00+02:00", "2027-05-09"],
  ["2027-05-10T00:01:00+02:00", "2027-05-10"],
])("gives a period ending at %s the last date %s", (end, expected) => {
  expect(getLastDate({ start: "2027-05-01T12:00:00+02:00", end })).toBe(expected);
});

it("spans whole local days across a clock change", () => {
  expect(toWholeDayPeriod({ startDate: "2027-03-27", endDate: "2027-03-28" })).toEqual({
    start: "2027-03-27T00:00:00+01:00",
    end: "2027-03-29T00:00:00+02:00",
  });
});

it.each([
  ["2027-05-10T10:00:00Z", false],
  ["2027-05-10T09:59:00Z", true],
])("finds whether a period from %s overlaps one ending at noon local time", (start, expected) => {
  const earlier = { start: "2027-05-01T12:00:00+02:00", end: "2027-05-10T12:00:00+02:00" };

  expect(doPeriodsOverlap(earlier, { start, end: "2027-05-20T10:00:00Z" })).toBe(expected);
});

it("writes a period with no-break spaces", () => {
  const period = { start: "2027-03-28T12:00:00+02:00", end: "2027-04-18T12:00:00+02:00" };

  expect(formatPeriod(period)).toMatch(/^28\u00a0Mar\u00a0–\u00a018\u00a0Apr/);
});

it("names the date once for a period within one day", () => {
  const period = { start: "2027-01-17T08:00:00+01:00", end: "2027-01-17T18:00:00+01:00" };

  expect(formatPeriodWithTimes(period)).toMatch(/08:00 – 18:00$/);
});
