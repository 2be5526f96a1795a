import { useTranslation } from "react-i18next";

import {
  useCreateAssignment,
  useDeleteAssignment,
  type Assignment,
} from "../../../core/api/assignments";
import { useClientId } from "../../../core/api/clientId";
import { getErrorMessage } from "../../../core/api/errors";
import type { Candidate, Vacancy } from "../../../core/api/plans";
import { formatPeriod } from "../../../core/format/periods";
import { useAppNavigation } from "../../../core/navigation/hooks";
import { playHaptic } from "../../../platform/haptics";
import { showUndoToast } from "../showUndoToast";

interface CandidatePlanning {
  planCandidate: (candidate: Candidate) => void;
  pendingUserId: string | undefined;
  error: string | undefined;
}

/** Assigns a candidate to `vacancy`, closes the screen and offers to undo it. */
export function usePlanCandidate(vacancy: Vacancy): CandidatePlanning {
  const { t } = useTranslation("gaps");
  const navigation = useAppNavigation();
  const clientId = useClientId();
  const creation = useCreateAssignment();
  const deletion = useDeleteAssignment();

  function handleCreated(assignment: Assignment): void {
    playHaptic("success");
    navigation.goBack();
    showUndoToast(
      t("planned", { name: assignment.userName, dates: formatPeriod(assignment) }),
      () => deletion.mutateAsync({ id: assignment.id }),
    );
  }

  return {
    planCandidate: ({ userId }) =>
      creation.mutate(
        { ...vacancy, userId, clientId },
        { onSuccess: handleCreated, onError: () => playHaptic("error") },
      ),
    pendingUserId: creation.isPending ? creation.variables.userId : undefined,
    error: creation.error ? getErrorMessage(creation.error) : undefined,
  };
}
