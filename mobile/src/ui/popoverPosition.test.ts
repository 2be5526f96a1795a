import { getPopoverPosition } from "./popoverPosition";

const WINDOW_SIZE = { width: 1440, height: 900 };

it.each([
  ["opens below its anchor", { x: 500, y: 200 }, { left: 500, top: 234, maxHeight: 650 }],
  ["stays inside the right edge", { x: 1300, y: 200 }, { left: 1024, top: 234, maxHeight: 650 }],
  ["opens above a low anchor", { x: 500, y: 700 }, { left: 500, bottom: 204, maxHeight: 680 }],
])("%s", (_name, origin, expected) => {
  const anchor = { ...origin, width: 100, height: 30 };

  expect(getPopoverPosition(anchor, 400, WINDOW_SIZE)).toEqual(expected);
});
