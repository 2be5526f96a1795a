import type { ReactElement } from "react";

import { spacing, useGutter } from "../theme";
import { Column } from "./Column";
import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { ScrollBody, type ScrollBodyProps } from "./ScrollBody";

interface ScreenProps extends ScreenFrameProps, ScrollBodyProps {
  /** Pass false for a padded body that fills the screen without scrolling. */
  scrolls?: boolean;
}

export function Screen({
  scrolls = true,
  onRefresh,
  gap,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const gutter = useGutter();
  return (
    <ScreenFrame {...frameProps}>
      {scrolls ? (
        <ScrollBody onRefresh={onRefresh} gap={gap}>
          {children}
        </ScrollBody>
      ) : (
        <Column
          gap={gap ?? "md"}
          grow
          style={{ paddingHorizontal: gutter, paddingTop: spacing.xs }}
        >
          {children}
        </Column>
      )}
    </ScreenFrame>
  );
}
