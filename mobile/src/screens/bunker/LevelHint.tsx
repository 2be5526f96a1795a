import dayjs from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useBunkerStatus, useUnsentReadings } from "../../core/api/bunker";
import { formatDate } from "../../core/format/dates";
import { formatLitres } from "../../core/format/numbers";
import type { ForegroundColor } from "../../theme";
import { Column } from "../../ui/Column";
import { Text } from "../../ui/Text";
import { type ImpliedChange, type LevelSample, getImpliedChange } from "./impliedChange";

const CHANGE_COLORS: Record<ImpliedChange["kind"], ForegroundColor> = {
  rate: "primary",
  used: "primary",
  refuel: "success",
  unusualRate: "warning",
  backDated: "warning",
};

interface LevelHintProps {
  vesselId: string;
  /** Null until a level is typed. */
  levelLitres: number | null;
  /** Null stands for the current time. */
  takenAt: string | null;
  error: string | undefined;
}

/** The previous level and what the typed one implies, so that a missing zero stands out. */
export function LevelHint({ vesselId, levelLitres, takenAt, error }: LevelHintProps): ReactElement {
  const { t } = useTranslation("bunker");
  const { data: status } = useBunkerStatus(vesselId);
  const samples: LevelSample[] = useUnsentReadings(vesselId)
    .filter((item) => item.status === "queued")
    .map((item) => item.payload);
  if (status?.lastBunkerAt && status.levelLitres !== null) {
    samples.push({ levelLitres: status.levelLitres, takenAt: status.lastBunkerAt });
  }
  const [previous] = samples.sort((first, second) => dayjs(second.takenAt).diff(first.takenAt));
  const usualRate = status?.averageLitresPerDay ?? null;
  const change =
    previous && levelLitres !== null
      ? getImpliedChange(
          previous,
          { levelLitres, takenAt: takenAt ?? dayjs().toISOString() },
          usualRate,
        )
      : undefined;

  function describeChange(impliedChange: ImpliedChange): string {
    if (impliedChange.kind === "backDated") return t("quick.backDated");
    const litres = formatLitres(impliedChange.litres);
    return {
      rate: t("litresADay", { litres }),
      used: t("quick.used", { litres }),
      refuel: t("refuelAmount", { litres }),
      unusualRate: t("quick.unusualRate", { litres, usual: formatLitres(usualRate ?? 0) }),
    }[impliedChange.kind];
  }

  // The space keeps each line's height, so the keys never move under the thumb.
  return (
    <Column gap="xxs" aria-live="polite">
      <Text color="secondary" align="center">
        {previous
          ? t("quick.previous", {
              litres: formatLitres(previous.levelLitres),
              day: formatDate(previous.takenAt),
            })
          : status
            ? t("quick.firstReading")
            : " "}
      </Text>
      <Text
        variant="bodyStrong"
        color={error ? "danger" : change && CHANGE_COLORS[change.kind]}
        align="center"
      >
        {error ?? (change ? describeChange(change) : " ")}
      </Text>
    </Column>
  );
}
