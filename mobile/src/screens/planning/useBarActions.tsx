import { useState, type ReactNode } from "react";
import type { LayoutRectangle } from "react-native";

import type { Vacancy } from "../../core/api/plans";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useIsWide } from "../../theme";
import { GapPopover } from "./gaps/GapPopover";
import { exceedsOneTurn } from "./gaps/vacancyPeriods";
import type { BarActions } from "./timelineBars";

/** Where a press on each kind of bar leads. The caller renders `gapPopover`. */
export function useBarActions(): { actions: BarActions; gapPopover: ReactNode } {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [selection, setSelection] = useState<{ gap: Vacancy; anchor: LayoutRectangle }>();
  return {
    actions: {
      openAssignment: ({ id }) => navigation.navigate("CrewChangeDetail", { assignmentId: id }),
      openGap(gap, anchor) {
        if (isWide && anchor && !exceedsOneTurn(gap)) setSelection({ gap, anchor });
        else navigation.navigate("GapCandidates", gap);
      },
      openPerson: (userId) => navigation.navigate("PersonDetail", { userId }),
      editVessel: (vesselId) => navigation.navigate("VesselForm", { vesselId }),
    },
    gapPopover: selection && <GapPopover {...selection} onClose={() => setSelection(undefined)} />,
  };
}
