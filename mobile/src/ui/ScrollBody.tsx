import type { PropsWithChildren, ReactElement } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { sizes, spacing, useGutter, useIsWide, type Spacing } from "../theme";
import { useBottomInset } from "./useBottomInset";
import { useRefreshControl, type RefreshHandler } from "./useRefreshControl";
import { useScrollEdges } from "./useScrollEdges";

/** Keeps the focused field and its error clear of the pinned footer. */
const KEYBOARD_CLEARANCE = 2.5 * sizes.control;

export interface ScrollBodyProps extends PropsWithChildren {
  onRefresh?: RefreshHandler;
  gap?: Spacing;
}

/** The padded, scrolling body of a `ScreenFrame`. */
export function ScrollBody({ onRefresh, gap, children }: ScrollBodyProps): ReactElement {
  const defaultGap = useIsWide() ? "lg" : "md";
  const gutter = useGutter();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollEdgeProps = useScrollEdges();
  return (
    <KeyboardAwareScrollView
      {...scrollEdgeProps}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacing[gap ?? defaultGap],
        paddingHorizontal: gutter,
        paddingTop: spacing.xs,
        paddingBottom: bottomInset.padding + spacing.xxl,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
