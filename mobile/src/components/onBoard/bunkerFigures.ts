import type { BunkerStatus } from "../../core/api/bunker";
import { countDaysBetween, formatDate } from "../../core/format/dates";
import { formatLitres } from "../../core/format/numbers";
import { i18n } from "../../core/i18n/i18n";
import type { Figure } from "../../ui/Figures";

const LOW_FUEL_DAY_COUNT = 7;
const MISSING_VALUE = "–";

function buildLitresFigure(label: string, litres: number | null): Figure {
  return { label, value: litres === null ? MISSING_VALUE : formatLitres(litres) };
}

export function getBunkerFigures(
  status: BunkerStatus,
): Record<"level" | "perDay" | "lastsUntil", Figure> {
  const { levelLitres, averageLitresPerDay, emptyAt } = status;
  const isLow = emptyAt !== null && countDaysBetween(Date.now(), emptyAt) <= LOW_FUEL_DAY_COUNT;
  return {
    level: buildLitresFigure(i18n.t("bunker:level"), levelLitres),
    perDay: buildLitresFigure(i18n.t("bunker:perDay"), averageLitresPerDay),
    lastsUntil: {
      label: i18n.t("bunker:lastsUntil"),
      value: emptyAt ? formatDate(emptyAt) : MISSING_VALUE,
      color: isLow ? "warning" : undefined,
    },
  };
}
