import { type CoverageKind, getDayTones } from "./coverage";

function buildRange(kind: CoverageKind, startDate: string, endDate: string) {
  return { kind, startDate, endDate, missingCount: 1 };
}

it("includes the last day of a range", () => {
  const coverage = [buildRange("understaffed", "2027-05-02", "2027-05-03")];

  expect(getDayTones(coverage, "2027-05-01", 4)).toEqual([
    "success",
    "danger",
    "danger",
    "success",
  ]);
});

it("shows the most severe of overlapping ranges", () => {
  const coverage = [
    buildRange("no_captain", "2027-05-01", "2027-05-01"),
    buildRange("no_adn", "2027-05-01", "2027-05-02"),
  ];

  expect(getDayTones(coverage, "2027-05-01", 2)).toEqual(["danger", "warning"]);
});

it("clips ranges to the window", () => {
  const coverage = [
    buildRange("understaffed", "2027-04-01", "2027-04-29"),
    buildRange("out_of_service", "2027-05-02", "2027-06-01"),
  ];

  expect(getDayTones(coverage, "2027-05-01", 2)).toEqual(["success", "neutral"]);
});
