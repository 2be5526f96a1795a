import type { ReactElement, ReactNode } from "react";

import { Row } from "./Row";
import { RowLabel, type RowLabelProps } from "./RowLabel";

interface TitleCellProps extends RowLabelProps {
  leading?: ReactNode;
}

/** The cell that names a table's row. */
export function TitleCell({ leading, ...labelProps }: TitleCellProps): ReactElement {
  return (
    <Row gap="md">
      {leading}
      <RowLabel {...labelProps} />
    </Row>
  );
}
