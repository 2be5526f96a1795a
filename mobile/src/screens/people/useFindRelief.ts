import type { AbsenceOutcome } from "../../core/api/absences";
import { useAppNavigation } from "../../core/navigation/hooks";

/** Returns a function that closes the form, into the candidates when the absence opened a gap. */
export function useFindRelief(): (outcome: AbsenceOutcome) => void {
  const navigation = useAppNavigation();
  return ({ vacatedPositions }) => {
    const position = vacatedPositions.find(({ end }) => Date.parse(end) > Date.now());
    if (!position) return navigation.goBack();

    const { vesselId, roleOnBoard, start, end } = position;
    navigation.replace("GapCandidates", { vesselId, roleOnBoard, start, end });
  };
}
