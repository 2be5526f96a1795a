import type { ReactElement } from "react";
import { useWindowDimensions, View, type LayoutRectangle, type ViewProps } from "react-native";

import { createThemedStyles, radii, shadows, sizes, spacing } from "../theme";
import { Backdrop, Overlay } from "./Overlay";
import { computePopoverLayout } from "./popoverLayout";

interface PopoverProps extends Omit<ViewProps, "style"> {
  label: string;
  /** The control that opened it, in window coordinates. */
  anchor: LayoutRectangle;
  size: Parameters<typeof computePopoverLayout>[1];
  /** Called for Escape and for a press outside. */
  onClose: () => void;
}

/** A dialog beside its anchor that leaves the page readable, for a computer. Open while mounted. */
export function Popover({
  label,
  anchor,
  size,
  onClose,
  ...viewProps
}: PopoverProps): ReactElement {
  const styles = useStyles();
  const layout = computePopoverLayout(anchor, size, useWindowDimensions());
  return (
    <Overlay label={label} animationType="none" onClose={onClose}>
      <Backdrop onPress={onClose} />
      {/* Takes the initial focus, so that arrow keys work at once and Enter presses no button. */}
      <View tabIndex={-1} style={[styles.surface, layout]} {...viewProps} />
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    position: "absolute",
    overflow: "hidden",
    paddingVertical: spacing.sm,
    outlineStyle: "solid",
    outlineWidth: 0,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
}));
