import type { ReactElement } from "react";

import { createThemedStyles, radii, spacing } from "../theme";
import { Column, type ColumnProps } from "./Column";

/** The grey area inside a card. */
export function Panel({ style, ...columnProps }: ColumnProps): ReactElement {
  const styles = useStyles();
  return <Column style={[styles.panel, style]} {...columnProps} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.panel },
}));
