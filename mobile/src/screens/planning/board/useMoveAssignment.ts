import { showErrorToast } from "../../../components/showErrorToast";
import { useUpdateAssignment } from "../../../core/api/assignments";
import { formatPeriod } from "../../../core/format/periods";
import { joinFacts } from "../../../core/format/text";
import { showUndoToast } from "../showUndoToast";
import type { MoveAssignment } from "../timelineBars";

/**
 * Returns a function that saves a dragged assignment and offers to undo it. It resolves once the
 * board shows the outcome, and reports a refusal in a toast instead of rejecting.
 */
export function useMoveAssignment(refetchBoard: () => Promise<unknown>): MoveAssignment {
  const update = useUpdateAssignment();

  return async function moveAssignment({ id, vesselId, userId, start, end, updatedAt }, changes) {
    try {
      const saved = await update.mutateAsync({ id, updatedAt, ...changes });
      showUndoToast(joinFacts(saved.userName, saved.vesselName, formatPeriod(saved)), () =>
        update.mutateAsync({ id, updatedAt: saved.updatedAt, vesselId, userId, start, end }),
      );
      await refetchBoard();
    } catch (error) {
      showErrorToast(error);
    }
  };
}
