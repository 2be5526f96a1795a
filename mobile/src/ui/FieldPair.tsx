import { Children, type PropsWithChildren, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { sizes, useIsWide } from "../theme";
import { Column } from "./Column";
import { Row } from "./Row";

interface FieldPairProps extends PropsWithChildren {
  align?: "flex-start" | "center";
  /** The fields hold short values, so they also share a row on a phone, unless text is large. */
  isCompact?: boolean;
}

/** Two fields of a form: side by side on a computer, so that a long form fits its dialog. */
export function FieldPair({
  align = "flex-start",
  isCompact,
  children,
}: FieldPairProps): ReactNode {
  const isWide = useIsWide();
  const { width, fontScale } = useWindowDimensions();
  const fitsRow = isCompact ? width >= sizes.minFieldPairWidth * fontScale : isWide;
  if (!fitsRow) return children;
  return (
    <Row gap="md" align={align}>
      {Children.map(children, (field) => field && <Column grow>{field}</Column>)}
    </Row>
  );
}
