import type { Drag } from "./dragController";
import { getScrollStep, placeDrag } from "./dragPlacement";

const viewport = { y: 200, height: 300 };
const rows = ["first", "second", "third", "fourth", "fifth"].map((id, index) => ({
  id,
  name: id,
  y: 100 * index,
  height: 100,
}));

function buildDrag(pointerY: number | undefined) {
  return { laneTop: 30, pointerY } as Drag;
}

function getPlacement(pointerY: number | undefined, scrollOffset = 0) {
  return placeDrag(buildDrag(pointerY), { viewport, scrollOffset, laneHeight: 20, rows });
}

it("keeps a bar in its lane while the pointer is in its row", () => {
  expect(getPlacement(290)).toMatchObject({ top: 30, targetRow: undefined });
});

it("follows the pointer into another row", () => {
  expect(getPlacement(350)).toMatchObject({ top: 140, targetRow: { id: "second", y: 100 } });
});

it("finds the row under the pointer after scrolling", () => {
  expect(getPlacement(350, 200)).toMatchObject({
    targetRow: { id: "fourth", y: 100 },
    laneDistance: 170,
  });
});

it("targets the last visible row when the pointer is below the list", () => {
  expect(getPlacement(900).targetRow?.id).toBe("third");
});

it("keeps a resized bar in its row", () => {
  expect(getPlacement(undefined, 200).targetRow).toBeUndefined();
});

it.each([
  [undefined, 0],
  [499, 0],
  [510, 5],
  [190, -5],
  [900, 24],
])("scrolls a pointer at %s by %d points a frame", (pointerY, expected) => {
  expect(getScrollStep(buildDrag(pointerY), viewport)).toBe(expected);
});
