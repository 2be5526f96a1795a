import { useState, type ReactElement } from "react";

import { Button } from "./Button";

interface CollapsedListProps {
  children: ReactElement[];
  initialCount: number;
  expandLabel: string;
}

/** Mounts the first `initialCount` children, and the others on request. */
export function CollapsedList({
  children,
  initialCount,
  expandLabel,
}: CollapsedListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || children.length <= initialCount) return <>{children}</>;
  return (
    <>
      {children.slice(0, initialCount)}
      <Button label={expandLabel} variant="plain" compact onPress={() => setIsExpanded(true)} />
    </>
  );
}
