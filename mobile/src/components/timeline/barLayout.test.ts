import { fitLabel, getBarExtent } from "./barLayout";

function buildSpan(startOffset: number, endOffset: number) {
  return { startOffset, endOffset, isStartVisible: true, isEndVisible: true };
}

it.each([
  ["keeps a long bar at its exact hours", buildSpan(1.5, 4), { left: 30, width: 50 }],
  ["widens a short bar around its centre", buildSpan(4, 5), { left: 68, width: 44 }],
  ["widens a short bar on the first day to the right", buildSpan(0, 0.5), { left: 0, width: 44 }],
])("%s", (_name, span, expected) => {
  expect(getBarExtent(span, 20, 44)).toEqual(expected);
});

it.each([
  [100, 1, "A. Vermeulen"],
  [60, 1, "A. Vermeulen"],
  [30, 1, "AV"],
  [12, 1, ""],
  [60, 2, "AV"],
])("labels %d points at font scale %d with '%s'", (width, fontScale, expected) => {
  expect(fitLabel({ label: "A. Vermeulen", abbreviation: "AV" }, width, fontScale)).toBe(expected);
});

it("shows nothing on a short bar without an abbreviation", () => {
  expect(fitLabel({ label: "Captain" }, 30, 1)).toBe("");
});
