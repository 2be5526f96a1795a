import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../components/QueryView";
import type { BunkerSummary } from "../../core/api/bunker";
import { formatLitres } from "../../core/format/numbers";
import { sizes } from "../../theme";
import { Card } from "../../ui/Card";
import { CardHeader } from "../../ui/CardHeader";
import { ChipSelector } from "../../ui/ChipSelector";
import { Row } from "../../ui/Row";
import { Skeleton } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";
import { LevelChart, RefuelLegend } from "./LevelChart";

export const PERIOD_DAYS = { month: 30, quarter: 90, year: 365 };

interface ChartCardProps {
  query: UseQueryResult<BunkerSummary>;
  dayCount: number;
  onChangeDayCount: (dayCount: number) => void;
}

export function ChartCard({ query, dayCount, onChangeDayCount }: ChartCardProps): ReactElement {
  const { t } = useTranslation("bunker");
  const options = Object.values(PERIOD_DAYS).map((value) => ({
    value,
    label: value === PERIOD_DAYS.year ? t("overview.year") : t("dayCount", { count: value }),
  }));
  return (
    <Card>
      <CardHeader
        title={t("level")}
        trailing={
          <ChipSelector
            label={t("overview.period")}
            options={options}
            value={dayCount}
            onChange={onChangeDayCount}
          />
        }
      />
      <QueryView query={query} skeleton={<Skeleton height={4 * sizes.control} />}>
        {(summary) => <PeriodChart summary={summary} />}
      </QueryView>
    </Card>
  );
}

function PeriodChart({ summary }: { summary: BunkerSummary }): ReactElement {
  const { t } = useTranslation("bunker");
  const { intervals, averageLitresPerDay } = summary;
  if (intervals.every(({ start, end }) => start === end)) {
    return <Text color="secondary">{t("overview.tooFewReadings")}</Text>;
  }
  return (
    <>
      <LevelChart summary={summary} />
      <Row>
        <Text variant="caption" color="secondary" grow>
          {averageLitresPerDay !== null &&
            t("overview.periodAverage", { litres: formatLitres(averageLitresPerDay) })}
        </Text>
        {intervals.some((interval) => interval.isRefuel) && <RefuelLegend />}
      </Row>
    </>
  );
}
