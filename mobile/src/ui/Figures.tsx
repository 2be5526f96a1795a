import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useIsWide, type ForegroundColor } from "../theme";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text } from "./Text";

const WIDE_FIGURE_MAX_WIDTH = 260;

export interface Figure {
  label: string;
  value: string;
  color?: ForegroundColor;
}

interface FiguresProps {
  items: readonly Figure[];
  /** Ignores the length of the texts, so that the figures of stacked cards form columns. */
  equalWidths?: boolean;
}

/** A row of labelled values. It wraps when long labels or large text leave no room. */
export function Figures({ items, equalWidths }: FiguresProps): ReactElement {
  const isWide = useIsWide();
  return (
    <Row gap="md" align="flex-start" wrap>
      {items.map(({ label, value, color }) => (
        <Column
          key={label}
          gap="xxs"
          style={[styles.figure, isWide && styles.wideFigure, equalWidths && styles.equalFigure]}
          accessible
        >
          <Text variant="label" color="secondary">
            {label}
          </Text>
          <Text variant="subheading" color={color}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: "100%" },
  equalFigure: { flexBasis: 0 },
  wideFigure: { maxWidth: WIDE_FIGURE_MAX_WIDTH },
});
