import { createTimeScale, getDayOffset, getDaySpan } from "./timeScale";

describe("getDayOffset", () => {
  it.each([
    ["2027-01-11T00:00:00+01:00", 0],
    ["2027-01-12T12:00:00+01:00", 1.5],
    ["2027-01-12T17:00:00Z", 1.75],
    ["2026-12-01T00:00:00+01:00", 0],
    ["2027-03-01T00:00:00+01:00", 7],
  ])("positions %s at day %d of a week", (timestamp, expected) => {
    const scale = createTimeScale("2027-01-11", 7);

    expect(getDayOffset(scale, Date.parse(timestamp))).toBe(expected);
  });

  it.each([
    ["2027-03-27", "2027-03-29T12:00:00+02:00"],
    ["2027-10-30", "2027-11-01T12:00:00+01:00"],
  ])("keeps noon in the middle of its column after the clock change near %s", (date, noon) => {
    const scale = createTimeScale(date, 7);

    expect(getDayOffset(scale, Date.parse(noon))).toBe(2.5);
  });
});

describe("getDaySpan", () => {
  const scale = createTimeScale("2027-01-11", 7);

  it("clips a period that began before the scale", () => {
    const period = { start: "2027-01-04T12:00:00+01:00", end: "2027-01-13T12:00:00+01:00" };

    expect(getDaySpan(scale, period)).toEqual({
      startOffset: 0,
      endOffset: 2.5,
      isStartVisible: false,
      isEndVisible: true,
    });
  });

  it("gives an empty span to a period that ends as the scale begins", () => {
    const period = { start: "2027-01-04T12:00:00+01:00", end: "2027-01-11T00:00:00+01:00" };

    expect(getDaySpan(scale, period)).toMatchObject({ startOffset: 0, endOffset: 0 });
  });
});
