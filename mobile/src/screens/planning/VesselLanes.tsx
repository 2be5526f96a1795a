import type { ReactElement } from "react";

import { CoverageStrip } from "../../components/CoverageStrip";
import type { Bar } from "../../components/timeline/bar";
import { TimelineLanes } from "../../components/timeline/TimelineLanes";
import type { BoardVessel, DayWindow } from "../../core/api/plans";
import { useIsWide } from "../../theme";
import { Column } from "../../ui/Column";

interface VesselLanesProps extends DayWindow {
  coverage: BoardVessel["coverage"];
  lanes: Bar[][];
}

export function VesselLanes({ lanes, ...stripProps }: VesselLanesProps): ReactElement {
  return (
    <Column gap="sm">
      <CoverageStrip thin={useIsWide()} {...stripProps} />
      <TimelineLanes lanes={lanes} />
    </Column>
  );
}
