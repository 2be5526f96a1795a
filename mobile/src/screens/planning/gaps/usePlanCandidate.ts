import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import {
  useCreateAssignment,
  useDeleteAssignment,
  useUpdateAssignment,
  type Assignment,
} from "../../../core/api/assignments";
import { useClientId } from "../../../core/api/clientId";
import { getOptionalErrorMessage } from "../../../core/api/errors";
import type { Candidate, Vacancy } from "../../../core/api/plans";
import { formatPeriod } from "../../../core/format/periods";
import { playHaptic } from "../../../platform/haptics";
import { showUndoToast } from "../showUndoToast";
import { findExtension } from "./findExtension";
import { removeElapsedTime } from "./vacancyPeriods";

export interface CandidatePlanning {
  planCandidate: (candidate: Candidate) => void;
  pendingUserId: string | undefined;
  error: string | undefined;
}

interface SavedChange {
  saved: Assignment;
  revertChange: () => Promise<unknown>;
}

/**
 * Assigns a candidate to `vacancy`, calls `onPlanned` and offers to undo it. Someone who stays
 * longer or boards earlier keeps one assignment, so that their tickets are checked against it.
 */
export function usePlanCandidate(vacancy: Vacancy, onPlanned: () => void): CandidatePlanning {
  const { t } = useTranslation("gaps");
  const clientId = useClientId();
  const creation = useCreateAssignment();
  const update = useUpdateAssignment();
  const deletion = useDeleteAssignment();

  async function saveCandidate(candidate: Candidate): Promise<SavedChange> {
    const remainingVacancy = removeElapsedTime(vacancy, Date.now());
    const extension = await findExtension(candidate, vacancy);
    if (!extension) {
      const { userId } = candidate;
      const saved = await creation.mutateAsync({ ...remainingVacancy, userId, clientId });
      return { saved, revertChange: () => deletion.mutateAsync({ id: saved.id }) };
    }
    const { id, updatedAt, start, end } = extension.assignment;
    const changes =
      extension.side === "end" ? { end: vacancy.end } : { start: remainingVacancy.start };
    const saved = await update.mutateAsync({ id, updatedAt, ...changes });
    return {
      saved,
      revertChange: () => update.mutateAsync({ id, updatedAt: saved.updatedAt, start, end }),
    };
  }

  function handleSaved({ saved, revertChange }: SavedChange): void {
    playHaptic("success");
    onPlanned();
    showUndoToast(t("planned", { name: saved.userName, dates: formatPeriod(saved) }), revertChange);
  }

  const planning = useMutation({ mutationFn: saveCandidate });
  return {
    planCandidate: (candidate) =>
      planning.mutate(candidate, { onSuccess: handleSaved, onError: () => playHaptic("error") }),
    pendingUserId: planning.isPending ? planning.variables.userId : undefined,
    error: getOptionalErrorMessage(planning.error),
  };
}
