import dayjs from "dayjs";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { LineChart, type lineDataItem } from "react-native-gifted-charts";

import type { BunkerSummary } from "../../core/api/bunker";
import { formatDate } from "../../core/format/dates";
import { formatNumber } from "../../core/format/numbers";
import { createThemedStyles, radii, spacing, typography, useIsWide, useTheme } from "../../theme";
import { Row } from "../../ui/Row";
import { Text } from "../../ui/Text";
import { ChartReadout, type PlottedReading } from "./ChartReadout";
import { buildLevelAxis } from "./levelAxis";

const PHONE_PLOT_HEIGHT = 130;
const WIDE_PLOT_HEIGHT = 240;
const AXIS_LABEL_WIDTH = 34;
/** The space above the highest rule. */
const PLOT_TOP = 10;
const LINE_THICKNESS = 2;
const MARKER_RADIUS = 5;
const AREA_OPACITY = 0.12;
const DATE_ALIGNMENTS = ["left", "center", "right"] as const;
const LITRES_PER_THOUSAND = 1000;

/** The level over time, with a marker at each refuel. `summary` has readings at two or more times. */
export function LevelChart({ summary }: { summary: BunkerSummary }): ReactElement {
  const { t } = useTranslation("bunker");
  const styles = useStyles();
  const { colors } = useTheme();
  const plotHeight = useIsWide() ? WIDE_PLOT_HEIGHT : PHONE_PLOT_HEIGHT;
  const [width, setWidth] = useState(0);

  const { readings, intervals } = summary;
  const times = readings.map(getTime);
  const [startTime, endTime] = [Math.min(...times), Math.max(...times)];
  const points: lineDataItem[] = readings.map((reading, index) => ({
    x: times[index],
    value: reading.levelLitres,
    hideDataPoint: !intervals[index - 1]?.isRefuel,
    // The default label is `x`. The dates under the plot are evenly spaced instead.
    labelComponent: () => null,
  }));
  const axis = buildLevelAxis(Math.max(...readings.map((reading) => reading.levelLitres)));
  const plotWidth = width - AXIS_LABEL_WIDTH;
  const maxLitres = axis.stepLitres * axis.sectionCount;
  const lineWidth = plotWidth - 2 * MARKER_RADIUS;
  const xScale = lineWidth / (endTime - startTime);
  const plottedReadings = readings.map((reading, index) => ({
    x: AXIS_LABEL_WIDTH + MARKER_RADIUS + (getTime(reading) - startTime) * xScale,
    y: PLOT_TOP + plotHeight * (1 - reading.levelLitres / maxLitres),
    reading,
    interval: intervals[index - 1],
  }));
  const lineColor = colors.tones.info.solid;

  function formatAxisLabel(label: string): string {
    const litres = Number(label);
    if (litres < LITRES_PER_THOUSAND) return formatNumber(litres);
    return t("overview.thousands", { value: formatNumber(litres / LITRES_PER_THOUSAND) });
  }

  return (
    <View
      role="img"
      accessible
      aria-label={t("overview.chart", { start: formatDate(startTime), end: formatDate(endTime) })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={[styles.plot, { height: plotHeight + spacing.xxl }]}>
        {plotWidth > 0 && (
          <LineChart
            // The library memoises its path, so a new scale gets a new instance.
            key={[width, startTime, endTime, axis.stepLitres].join()}
            data={points}
            width={plotWidth}
            height={plotHeight}
            xScale={xScale}
            // The library closes the area at `spacing` times the interval count, despite `xScale`.
            spacing={lineWidth / (readings.length - 1)}
            initialSpacing={MARKER_RADIUS}
            endSpacing={0}
            disableScroll
            areaChart
            color={lineColor}
            thickness={LINE_THICKNESS}
            startFillColor={lineColor}
            endFillColor={lineColor}
            startOpacity={AREA_OPACITY}
            endOpacity={AREA_OPACITY}
            dataPointsColor={colors.tones.success.text}
            dataPointsRadius={MARKER_RADIUS}
            noOfSections={axis.sectionCount}
            stepValue={axis.stepLitres}
            maxValue={maxLitres}
            formatYLabel={formatAxisLabel}
            yAxisLabelWidth={AXIS_LABEL_WIDTH}
            yAxisTextStyle={styles.axisLabel}
            yAxisExtraHeight={PLOT_TOP}
            yAxisThickness={0}
            xAxisColor={colors.border}
            rulesType="solid"
            rulesColor={colors.border}
          />
        )}
      </View>
      <Row style={styles.timeAxis}>
        {DATE_ALIGNMENTS.map((align, index) => (
          <Text key={align} variant="tiny" color="secondary" align={align} grow>
            {formatDate(startTime + (index / 2) * (endTime - startTime))}
          </Text>
        ))}
      </Row>
      <ChartReadout points={plottedReadings} width={width} height={plotHeight + PLOT_TOP} />
    </View>
  );
}

function getTime({ takenAt }: PlottedReading["reading"]): number {
  return dayjs(takenAt).valueOf();
}

export function RefuelLegend(): ReactElement {
  const { t } = useTranslation("bunker");
  const styles = useStyles();
  return (
    <Row gap="xs">
      <View style={styles.marker} />
      <Text variant="small" color="success">
        {t("refuel")}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { overflow: "hidden", pointerEvents: "none" },
  axisLabel: { ...typography.tiny, color: colors.textSecondary },
  timeAxis: { paddingLeft: AXIS_LABEL_WIDTH },
  marker: {
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.success.text,
  },
}));
