import { getDragMode, snapDraggedPeriod } from "./dragSnapping";

const period = { start: "2027-03-10T12:00:00+01:00", end: "2027-03-17T12:00:00+01:00" };

it("ignores a drag of less than half a day", () => {
  expect(snapDraggedPeriod(period, "move", -0.4)).toBe(period);
});

it("moves both ends by the nearest number of whole days", () => {
  expect(snapDraggedPeriod(period, "move", 1.6)).toEqual({
    start: "2027-03-12T12:00:00+01:00",
    end: "2027-03-19T12:00:00+01:00",
  });
});

it("keeps the local time when an end crosses the clock change", () => {
  expect(snapDraggedPeriod(period, "resizeEnd", 14)).toEqual({
    start: period.start,
    end: "2027-03-31T12:00:00+02:00",
  });
});

it.each([
  ["resizeStart", 20, { start: "2027-03-16T12:00:00+01:00", end: period.end }],
  ["resizeEnd", -20, { start: period.start, end: "2027-03-11T12:00:00+01:00" }],
] as const)("stops %s before the opposite end", (mode, dayDistance, expected) => {
  expect(snapDraggedPeriod(period, mode, dayDistance)).toEqual(expected);
});

it.each([
  [0.1, true, "resizeStart"],
  [3, true, "move"],
  [6.9, true, "resizeEnd"],
  [0.1, false, "move"],
  [6.9, false, "move"],
])(
  "chooses the mode of a drag from day %d, ends in view: %s",
  (pointerOffset, isVisible, expected) => {
    const span = {
      startOffset: 2,
      endOffset: 9,
      isStartVisible: isVisible,
      isEndVisible: isVisible,
    };

    expect(getDragMode(span, pointerOffset, 0.25)).toBe(expected);
  },
);
