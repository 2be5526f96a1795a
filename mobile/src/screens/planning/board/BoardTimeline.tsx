import Ship from "lucide-react-native/icons/ship";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryFallback } from "../../../components/QueryView";
import { TimelineAxis } from "../../../components/timeline/TimelineAxis";
import { TimelineRows } from "../../../components/timeline/TimelineRows";
import { timelineSizes } from "../../../components/timeline/timelineSizes";
import { TimelineViewport } from "../../../components/timeline/TimelineViewport";
import { useBoard, type Board, type DayWindow } from "../../../core/api/plans";
import { refetchActiveQueries } from "../../../core/api/queryClient";
import { useAppNavigation } from "../../../core/navigation/hooks";
import { createThemedStyles, radii, sizes, spacing, useGutter, useIsWide } from "../../../theme";
import { EmptyView } from "../../../ui/EmptyView";
import { ScrollBody } from "../../../ui/ScrollBody";
import { Text } from "../../../ui/Text";
import { useRefreshControl } from "../../../ui/useRefreshControl";
import type { BarActions } from "../timelineBars";
import { useBarActions } from "../useBarActions";
import { BoardRow } from "./BoardRow";
import { listBoardRows, type TimelineView } from "./boardRows";
import { useMoveAssignment } from "./useMoveAssignment";

interface BoardTimelineProps {
  view: TimelineView;
  dayWindow: DayWindow;
  searchText: string;
}

export function BoardTimeline({ dayWindow, ...gridProps }: BoardTimelineProps): ReactElement {
  const { t } = useTranslation(["board", "fleet"]);
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const query = useBoard(dayWindow);
  const moveAssignment = useMoveAssignment(() => query.refetch({ cancelRefetch: false }));
  const { actions: sharedActions, gapPopover } = useBarActions();
  const actions: BarActions = {
    ...sharedActions,
    openAssignment: ({ id }) => navigation.navigate("EditAssignment", { assignmentId: id }),
    moveAssignment: isWide ? moveAssignment : undefined,
  };

  // Offline, the previous window would stay on screen under the dates of the requested one.
  const board = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  if (board?.vessels.length) {
    return (
      <>
        <BoardGrid board={board} actions={actions} {...gridProps} />
        {gapPopover}
      </>
    );
  }
  return (
    <ScrollBody onRefresh={refetchActiveQueries}>
      <QueryFallback query={{ ...query, data: board }}>
        <EmptyView
          icon={Ship}
          title={t("empty.title")}
          message={t("empty.message")}
          action={{ label: t("fleet:addVessel"), onPress: () => navigation.navigate("VesselForm") }}
        />
      </QueryFallback>
    </ScrollBody>
  );
}

interface BoardGridProps extends Omit<BoardTimelineProps, "dayWindow"> {
  board: Board;
  actions: BarActions;
}

function BoardGrid({ board, view, searchText, actions }: BoardGridProps): ReactElement {
  const { t } = useTranslation("common");
  const styles = useStyles();
  const isWide = useIsWide();
  const gutter = useGutter();
  const refreshControl = useRefreshControl(refetchActiveQueries);
  const rows = useMemo(() => listBoardRows(board, view, searchText), [board, view, searchText]);
  return (
    <View style={[styles.frame, isWide && [styles.card, { marginHorizontal: gutter }]]}>
      <TimelineViewport
        startDate={board.startDate}
        dayCount={board.dayCount}
        startInset={isWide ? timelineSizes.titleWidth : gutter}
        endInset={spacing.lg}
        grow
      >
        <View style={styles.axis}>
          <TimelineAxis />
        </View>
        <TimelineRows
          key={view}
          data={rows}
          renderItem={({ item }) => <BoardRow row={item} board={board} actions={actions} />}
          ListEmptyComponent={
            <Text color="secondary" style={styles.noResults}>
              {t("noResults")}
            </Text>
          }
          refreshControl={refreshControl}
        />
      </TimelineViewport>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1 },
  card: {
    marginBottom: spacing.xxl,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  axis: { paddingTop: spacing.sm, borderBottomWidth: sizes.border, borderColor: colors.border },
  noResults: { padding: spacing.xl },
}));
