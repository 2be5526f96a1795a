const MAX_SECTION_COUNT = 4;
const MIN_STEP_LITRES = 100;

interface LevelAxis {
  stepLitres: number;
  sectionCount: number;
}

/** An axis from zero to at least `maxLitres`, in steps of 1, 2 or 5 times a power of ten. */
export function buildLevelAxis(maxLitres: number): LevelAxis {
  const minStep = Math.max(maxLitres / MAX_SECTION_COUNT, MIN_STEP_LITRES);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const stepLitres = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return { stepLitres, sectionCount: Math.max(Math.ceil(maxLitres / stepLitres), 1) };
}
