import { computePopoverLayout } from "./popoverLayout";

const WINDOW = { width: 1440, height: 900 };
const SIZE = { width: 320, height: 480 };

it.each([
  ["below its anchor", { x: 400, y: 100 }, { left: 400, top: 152 }],
  ["above an anchor near the bottom", { x: 400, y: 800 }, { left: 400, bottom: 104 }],
  ["over an anchor without room on either side", { x: 400, y: 420 }, { bottom: 16 }],
  ["against the right edge of an anchor near the right", { x: 1200, y: 100 }, { left: 1080 }],
])("positions a popover %s", (_description, position, expectedLayout) => {
  const anchor = { ...position, width: 200, height: 48 };

  expect(computePopoverLayout(anchor, SIZE, WINDOW)).toMatchObject(expectedLayout);
});

it("widens a popover to the width of its anchor", () => {
  const anchor = { x: 400, y: 100, width: 520, height: 48 };

  expect(computePopoverLayout(anchor, SIZE, WINDOW).width).toBe(520);
});

it("limits a popover's height to the window", () => {
  const anchor = { x: 400, y: 100, width: 200, height: 48 };

  expect(computePopoverLayout(anchor, SIZE, { ...WINDOW, height: 400 }).maxHeight).toBe(368);
});

it("shrinks a scrolling popover to keep it below its anchor", () => {
  const anchor = { x: 400, y: 500, width: 200, height: 48 };

  const layout = computePopoverLayout(anchor, { ...SIZE, minHeight: 280 }, WINDOW);

  expect(layout).toMatchObject({ top: 552, maxHeight: 332 });
});
