import type { PropsWithChildren, ReactElement } from "react";
import {
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from "react-native";

import { createThemedStyles, radii, shadows, sizes, spacing } from "../theme";
import { getPopoverPosition } from "./popoverPosition";

const WIDTH = 460;

interface PopoverProps extends PropsWithChildren {
  label: string;
  /** The control that opened it, in window coordinates. */
  anchor: LayoutRectangle;
  /** Called for Escape and for a press outside. */
  onClose: () => void;
}

/** A dialog beside its anchor that leaves the page readable, for a computer. */
export function Popover({ label, anchor, onClose, children }: PopoverProps): ReactElement {
  const styles = useStyles();
  const position = getPopoverPosition(anchor, WIDTH, useWindowDimensions());
  return (
    <Modal aria-label={label} transparent onRequestClose={onClose}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      {/* Takes the initial focus, so that Enter does not press the first button. */}
      <View tabIndex={-1} style={[styles.surface, position]}>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  surface: {
    position: "absolute",
    width: WIDTH,
    overflow: "hidden",
    outlineStyle: "solid",
    outlineWidth: 0,
    borderWidth: sizes.border,
    borderColor: isDark ? colors.fieldBorder : colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.overlay,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
}));
