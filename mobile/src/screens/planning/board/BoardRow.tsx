import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PinnedView } from "../../../components/timeline/PinnedView";
import { TimelineLanes } from "../../../components/timeline/TimelineLanes";
import { useTimeline } from "../../../components/timeline/TimelineViewport";
import type { Board } from "../../../core/api/plans";
import { formatPosition } from "../../../core/format/people";
import { useAppNavigation } from "../../../core/navigation/hooks";
import { createThemedStyles, sizes, spacing, useIsWide } from "../../../theme";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { buildPersonLanes, buildVesselLanes, type BarActions } from "../timelineBars";
import { VesselLanes } from "../VesselLanes";
import type { BoardRowData } from "./boardRows";

interface BoardRowProps {
  row: BoardRowData;
  board: Board;
  actions: BarActions;
}

export function BoardRow({ row, board, actions }: BoardRowProps): ReactElement {
  const { t } = useTranslation("board");
  const navigation = useAppNavigation();
  const context = { absences: board.absences, actions };

  if ("vessel" in row) {
    return (
      <RowFrame
        title={row.name}
        subtitle={t("minimum", { count: row.vessel.minCrew })}
        isLarge
        onTitlePress={() => navigation.navigate("VesselDetail", { vesselId: row.id })}
      >
        <VesselLanes
          startDate={board.startDate}
          dayCount={board.dayCount}
          coverage={row.vessel.coverage}
          lanes={buildVesselLanes(row.vessel, row.assignments, context)}
        />
      </RowFrame>
    );
  }
  return (
    <RowFrame
      title={row.name}
      subtitle={formatPosition(row.person)}
      onTitlePress={() => actions.openPerson(row.id)}
    >
      <TimelineLanes lanes={buildPersonLanes(row.id, row.assignments, board.vessels, context)} />
    </RowFrame>
  );
}

interface RowFrameProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  isLarge?: boolean;
  onTitlePress: () => void;
}

/** The title lies before the lanes on a computer, and above them on a phone. */
function RowFrame({
  title,
  subtitle,
  isLarge,
  onTitlePress,
  children,
}: RowFrameProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const { scale, dayWidth, startInset } = useTimeline();
  const lanesStyle = { width: scale.dates.length * dayWidth, marginLeft: isWide ? 0 : startInset };
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.row, isWide && styles.wideRow]}
      testID="board-row"
    >
      <PinnedView style={isWide ? { width: startInset } : styles.titleFrame}>
        <Touchable onPress={onTitlePress} style={isWide ? styles.wideTitle : styles.title}>
          <Text variant={isLarge ? "subheading" : "bodyStrong"} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </Touchable>
      </PinnedView>
      <View style={[lanesStyle, styles.lanes, isWide && styles.wideLanes, isLarge && styles.large]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { borderBottomWidth: sizes.border, borderColor: colors.border },
  wideRow: { flexDirection: "row" },
  titleFrame: { alignSelf: "flex-start" },
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  wideTitle: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    outlineOffset: -sizes.focusBorder,
  },
  lanes: { paddingBottom: spacing.sm },
  wideLanes: { paddingTop: spacing.md },
  large: { paddingBottom: spacing.lg },
}));
