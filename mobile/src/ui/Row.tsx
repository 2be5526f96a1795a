import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Column, type ColumnProps } from "./Column";

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({
  gap = "sm",
  align = "center",
  wrap,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Column gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
});
