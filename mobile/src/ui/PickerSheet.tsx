import { type ReactElement, type RefObject, useLayoutEffect, useState } from "react";
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  type View,
} from "react-native";

import { createArrowKeyProps } from "../platform/keyboardFocus";
import { spacing } from "../theme";
import { useHasFormDialogs } from "./FormFrame";
import { Popover } from "./Popover";
import { Row } from "./Row";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";

export type AnchorRef = RefObject<View | null>;

interface PopoverOptions {
  width: number;
  maxHeight: number;
  /** For content that scrolls. The default is `maxHeight`. */
  minHeight?: number;
  /** The role of the choices, between which the arrow keys move. */
  itemRole: string;
  columnCount?: number;
}

interface PickerSheetProps extends Omit<SheetProps, "isOpen" | "actions" | "width"> {
  /** The control that opened the picker. */
  anchorRef: AnchorRef;
  popover: PopoverOptions;
}

/** The choices of a control: a popover beside it on a computer, else a sheet. Open while mounted. */
export function PickerSheet(props: PickerSheetProps): ReactElement {
  return useHasFormDialogs() ? <PickerPopover {...props} /> : <Sheet isOpen {...props} />;
}

function PickerPopover({
  anchorRef,
  popover: { width, maxHeight, minHeight, itemRole, columnCount },
  title,
  subtitle,
  footer,
  scrolls = true,
  onClose,
  children,
}: PickerSheetProps): ReactElement | null {
  const window = useWindowDimensions();
  const [anchor, setAnchor] = useState<LayoutRectangle>();
  useLayoutEffect(() => {
    anchorRef.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }, [anchorRef, window]);
  if (!anchor) return null;

  return (
    <Popover
      label={title}
      anchor={anchor}
      size={{ width, height: maxHeight, minHeight }}
      onClose={onClose}
      {...createArrowKeyProps(itemRole, columnCount)}
    >
      {scrolls ? (
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      ) : (
        children
      )}
      {footer ? (
        <Row style={styles.content}>
          <Text variant="captionStrong" color="secondary" grow>
            {subtitle}
          </Text>
          {footer}
        </Row>
      ) : null}
    </Popover>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
