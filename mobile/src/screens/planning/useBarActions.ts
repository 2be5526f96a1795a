import { useAppNavigation } from "../../core/navigation/hooks";
import type { BarActions } from "./timelineBars";

/** Where a press on each kind of bar leads. */
export function useBarActions(): BarActions {
  const navigation = useAppNavigation();
  return {
    openAssignment: ({ id }) => navigation.navigate("CrewChangeDetail", { assignmentId: id }),
    openGap: (vacancy) => navigation.navigate("GapCandidates", vacancy),
    openPerson: (userId) => navigation.navigate("PersonDetail", { userId }),
    editVessel: (vesselId) => navigation.navigate("VesselForm", { vesselId }),
  };
}
