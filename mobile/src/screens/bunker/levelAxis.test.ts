import { buildLevelAxis } from "./levelAxis";

it.each([
  [0, 100, 1],
  [7_650, 2_000, 4],
  [30_000, 10_000, 3],
  [41_200, 20_000, 3],
  [2_000_000, 500_000, 4],
])("covers %d L with steps of %d L in %d sections", (maxLitres, stepLitres, sectionCount) => {
  expect(buildLevelAxis(maxLitres)).toEqual({ stepLitres, sectionCount });
});
