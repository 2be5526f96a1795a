import { getImpliedChange } from "./impliedChange";

const previous = { levelLitres: 18_400, takenAt: "2027-01-07T08:00:00Z" };

it.each([
  ["a daily rate", 15_000, "2027-01-11T08:00:00Z", { kind: "rate", litres: 850 }],
  ["a missing zero", 1_500, "2027-01-11T08:00:00Z", { kind: "unusualRate", litres: 4_225 }],
  ["a refuel", 30_000, "2027-01-11T08:00:00Z", { kind: "refuel", litres: 11_600 }],
  ["no rate after an hour", 18_300, "2027-01-07T09:00:00Z", { kind: "used", litres: 100 }],
  ["an earlier reading", 19_000, "2027-01-06T08:00:00Z", { kind: "backDated" }],
])("reports %s", (_name, levelLitres, takenAt, expectedChange) => {
  expect(getImpliedChange(previous, { levelLitres, takenAt }, 900)).toEqual(expectedChange);
});

it("calls no rate unusual without an average to compare with", () => {
  const current = { levelLitres: 1_500, takenAt: "2027-01-11T08:00:00Z" };

  expect(getImpliedChange(previous, current, null).kind).toBe("rate");
});
