import type { ReactElement } from "react";

import { Row } from "./Row";
import { Text } from "./Text";

interface ValueRowProps {
  label: string;
  value: string;
}

/** A label and its value on one line. A long value moves to the next line. */
export function ValueRow({ label, value }: ValueRowProps): ReactElement {
  return (
    <Row gap="xs" justify="space-between" wrap accessible>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="captionStrong" selectable>
        {value}
      </Text>
    </Row>
  );
}
