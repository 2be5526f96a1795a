import { showErrorToast } from "../../../components/showErrorToast";
import { useUpdateAssignment } from "../../../core/api/assignments";
import type { BoardAssignment } from "../../../core/api/plans";
import { formatPeriod, type Period } from "../../../core/format/periods";
import { showUndoToast } from "../showUndoToast";

/**
 * Returns a function that saves a dragged period and offers to undo it. It resolves once the board
 * shows the outcome, and reports a refusal in a toast instead of rejecting.
 */
export function useChangePeriod(
  refetchBoard: () => Promise<unknown>,
): (assignment: BoardAssignment, period: Period) => Promise<void> {
  const update = useUpdateAssignment();

  return async function changePeriod({ id, userName, start, end, updatedAt }, period) {
    try {
      const saved = await update.mutateAsync({ id, updatedAt, ...period });
      showUndoToast(`${userName}: ${formatPeriod(saved)}`, () =>
        update.mutateAsync({ id, updatedAt: saved.updatedAt, start, end }),
      );
      await refetchBoard();
    } catch (error) {
      showErrorToast(error);
    }
  };
}
