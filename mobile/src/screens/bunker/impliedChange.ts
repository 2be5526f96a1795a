/** The hint of Quick Bunker. It repeats the server's rate formula because it must work offline. */
import dayjs from "dayjs";

/** Over a shorter period, the error of reading a gauge would dominate the rate. */
const MIN_RATE_PERIOD_DAYS = 0.25;
const UNUSUAL_RATE_FACTOR = 3;

export interface LevelSample {
  levelLitres: number;
  takenAt: string;
}

export type ImpliedChange =
  { kind: "backDated" } | { kind: "refuel" | "used" | "rate" | "unusualRate"; litres: number };

export function getImpliedChange(
  previous: LevelSample,
  current: LevelSample,
  usualLitresPerDay: number | null,
): ImpliedChange {
  const dayCount = dayjs(current.takenAt).diff(previous.takenAt, "hour", true) / 24;
  const usedLitres = previous.levelLitres - current.levelLitres;
  if (dayCount < 0) return { kind: "backDated" };
  if (usedLitres < 0) return { kind: "refuel", litres: -usedLitres };
  if (dayCount < MIN_RATE_PERIOD_DAYS) return { kind: "used", litres: usedLitres };

  const litresPerDay = usedLitres / dayCount;
  const isUnusual = !!usualLitresPerDay && litresPerDay > UNUSUAL_RATE_FACTOR * usualLitresPerDay;
  return { kind: isUnusual ? "unusualRate" : "rate", litres: litresPerDay };
}
