import type { ReactElement, ReactNode } from "react";

import { useIsWide } from "../theme";
import { Column } from "./Column";
import { Row } from "./Row";

interface PanesProps {
  primary: ReactNode;
  secondary: ReactNode;
  align?: "flex-start" | "stretch";
}

/** Two stacks of cards: side by side on a computer, one after the other on a phone. */
export function Panes({ primary, secondary, align = "flex-start" }: PanesProps): ReactElement {
  const isWide = useIsWide();
  if (!isWide) {
    return (
      <Column gap="md">
        {primary}
        {secondary}
      </Column>
    );
  }
  return (
    <Row gap="lg" align={align}>
      <Column gap="lg" grow>
        {primary}
      </Column>
      <Column gap="lg" grow>
        {secondary}
      </Column>
    </Row>
  );
}
