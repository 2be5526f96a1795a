import type { AbsenceOutcome } from "../../core/api/absences";
import type { Vacancy } from "../../core/api/plans";
import { hasEnded } from "../../core/format/periods";
import { useAppNavigation } from "../../core/navigation/hooks";

/** Extends `vacancy` by `next` if that is the same position and starts at its end. */
function appendAdjoining(vacancy: Vacancy, next: Vacancy): Vacancy {
  const isAdjoining =
    next.vesselId === vacancy.vesselId &&
    next.roleOnBoard === vacancy.roleOnBoard &&
    Date.parse(next.start) === Date.parse(vacancy.end);
  return isAdjoining ? { ...vacancy, end: next.end } : vacancy;
}

/** Returns a function that closes the form, into the candidates when the absence opened a gap. */
export function useFindRelief(): (outcome: AbsenceOutcome) => void {
  const navigation = useAppNavigation();
  return ({ vacatedPositions }) => {
    const vacancies: Vacancy[] = vacatedPositions.filter((position) => !hasEnded(position));
    if (vacancies.length === 0) return navigation.goBack();

    const { vesselId, roleOnBoard, start, end } = vacancies.reduce(appendAdjoining);
    navigation.replace("GapCandidates", { vesselId, roleOnBoard, start, end });
  };
}
