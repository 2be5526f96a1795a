import type { ReactElement, ReactNode } from "react";
import { View, type ViewStyle } from "react-native";

import { createThemedStyles, radii, sizes, spacing } from "../theme";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const CELL_ALIGNMENTS = { left: "flex-start", right: "flex-end" } as const;

interface TableColumn<Item> {
  title: string;
  /** A fixed width. Columns without one share the remaining width by `flex`. */
  width?: number;
  flex?: number;
  /** Without it, the content is as wide as the column. */
  align?: keyof typeof CELL_ALIGNMENTS;
  /** A string is shown as body text. */
  renderCell: (item: Item) => ReactNode;
}

export interface TableDefinition<Item> {
  columns: readonly TableColumn<Item>[];
  /** Makes each row one button, so cells must not hold a control; use `actions` for those. */
  onRowPress?: (item: Item) => void;
  actions?: { width: number; render: (item: Item) => ReactNode };
}

function getCellStyle<Item>({ width, flex = 1, align }: TableColumn<Item>): ViewStyle {
  return {
    ...(width === undefined ? { flex } : { width }),
    alignItems: align ? CELL_ALIGNMENTS[align] : "stretch",
  };
}

/** The actions lie over this padding, so that a row's highlight runs beneath them. */
function getActionsPadding<Item>({ actions }: TableDefinition<Item>): ViewStyle | undefined {
  return actions && { paddingRight: actions.width + 2 * spacing.xl };
}

export function TableHeader<Item>({ table }: { table: TableDefinition<Item> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.firstRow]}>
      <View style={[styles.cells, getActionsPadding(table)]}>
        {table.columns.map((column) => (
          <View key={column.title} style={getCellStyle(column)}>
            <Text variant="label" color="secondary" numberOfLines={1}>
              {column.title}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

interface TableRowProps<Item> {
  table: TableDefinition<Item>;
  item: Item;
  isLast: boolean;
}

export function TableRow<Item>({ table, item, isLast }: TableRowProps<Item>): ReactElement {
  const styles = useStyles();
  const { columns, actions, onRowPress } = table;
  const cellsStyle = [styles.cells, getActionsPadding(table)];
  const cells = columns.map((column) => {
    const content = column.renderCell(item);
    return (
      <View key={column.title} style={getCellStyle(column)}>
        {typeof content === "string" ? <Text>{content}</Text> : content}
      </View>
    );
  });
  return (
    <View style={[styles.row, isLast && styles.lastRow]}>
      {onRowPress ? (
        <Touchable feedback="highlight" onPress={() => onRowPress(item)} style={cellsStyle}>
          {cells}
        </Touchable>
      ) : (
        <View style={cellsStyle}>{cells}</View>
      )}
      {actions && <Row style={styles.actions}>{actions.render(item)}</Row>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    overflow: "hidden",
    borderWidth: sizes.border,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  cells: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    outlineOffset: -sizes.focusBorder,
  },
  actions: {
    position: "absolute",
    top: 0,
    right: spacing.xl,
    bottom: 0,
    pointerEvents: "box-none",
  },
}));
