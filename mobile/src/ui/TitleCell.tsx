import type { ReactElement, ReactNode } from "react";

import type { ForegroundColor } from "../theme";
import { Column } from "./Column";
import { Row } from "./Row";
import { Text } from "./Text";

interface TitleCellProps {
  title: string;
  subtitle?: string | null;
  subtitleColor?: ForegroundColor;
  leading?: ReactNode;
}

/** The cell that names a table's row. */
export function TitleCell({
  title,
  subtitle,
  subtitleColor = "secondary",
  leading,
}: TitleCellProps): ReactElement {
  return (
    <Row gap="md">
      {leading}
      <Column grow>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
