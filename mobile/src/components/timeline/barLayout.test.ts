import icon from "lucide-react-native/icons/ship-wheel";
import Plane from "lucide-react-native/icons/plane";

import { fitContent, getBarExtent } from "./barLayout";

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

const marks = [Plane];

it.each([
  [100, 1, { label: "A. Vermeulen", icon, marks }],
  [80, 1, { label: "A. Vermeulen", marks }],
  [60, 1, { label: "AV", icon, marks }],
  [40, 1, { label: "AV", marks }],
  [20, 1, { label: "AV" }],
  [12, 1, { label: "", icon }],
  [100, 2, { label: "AV", icon, marks }],
])("fits a bar's content into %d points at font scale %d", (width, fontScale, expected) => {
  const bar = { label: "A. Vermeulen", abbreviation: "AV", icon, marks };

  expect(fitContent(bar, width, fontScale)).toEqual(expected);
});

it("shows only the icon of a short bar without an abbreviation", () => {
  expect(fitContent({ label: "Captain", icon }, 60, 1)).toEqual({ label: "", icon });
});
