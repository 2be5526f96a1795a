import type { ReactElement } from "react";

import type { ForegroundColor } from "../theme";
import { Column } from "./Column";
import { Text } from "./Text";

export interface RowLabelProps {
  title: string;
  subtitle?: string | null;
  subtitleColor?: ForegroundColor;
}

/** The title and subtitle that name a row of a list or table. */
export function RowLabel({
  title,
  subtitle,
  subtitleColor = "secondary",
}: RowLabelProps): ReactElement {
  return (
    <Column grow>
      <Text variant="bodyStrong">{title}</Text>
      {subtitle ? (
        <Text variant="caption" color={subtitleColor}>
          {subtitle}
        </Text>
      ) : null}
    </Column>
  );
}
