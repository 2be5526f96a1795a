import { Children, type PropsWithChildren, type ReactNode } from "react";

import { useIsWide } from "../theme";
import { Column } from "./Column";
import { Row } from "./Row";

interface FieldPairProps extends PropsWithChildren {
  align?: "flex-start" | "center";
}

/** Two fields of a form: side by side on a computer, so that a long form fits its dialog. */
export function FieldPair({ align = "flex-start", children }: FieldPairProps): ReactNode {
  const isWide = useIsWide();
  if (!isWide) return children;
  return (
    <Row gap="md" align={align}>
      {Children.map(children, (field) => field && <Column grow>{field}</Column>)}
    </Row>
  );
}
