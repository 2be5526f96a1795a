import { type ReactNode, useState } from "react";

import { showErrorToast } from "../../components/showErrorToast";
import { OfflineError } from "../../core/api/errors";
import type { Expense } from "../../core/api/expenses";
import { useIsOnline } from "../../core/offline/connectivity";
import { EuroAmountSheet } from "./EuroAmountSheet";
import { MarkPaidDialog } from "./MarkPaidDialog";
import { RejectSheet } from "./RejectSheet";
import { approveWithUndo } from "./pendingApproval";

type OpenDialog =
  | { kind: "reject" | "markPaid"; expenses: readonly Expense[] }
  | { kind: "euroAmount"; expense: Expense };

export interface ClaimActions {
  approve: (expenses: readonly Expense[]) => void;
  reject: (expenses: readonly Expense[]) => void;
  markPaid: (expenses: readonly Expense[]) => void;
  editEuroAmount: (expense: Expense) => void;
  /** The caller renders this. */
  dialog: ReactNode;
}

/** The office's actions on claims. Each needs a connection. */
export function useClaimActions(onStatusChanged: () => void): ClaimActions {
  const isOnline = useIsOnline();
  const [openDialog, setOpenDialog] = useState<OpenDialog>();

  function runIfOnline(action: () => void): void {
    if (isOnline) action();
    else showErrorToast(new OfflineError("An action on a claim needs a connection"));
  }

  function closeDialog(): void {
    setOpenDialog(undefined);
  }

  function finishStatusChange(): void {
    closeDialog();
    onStatusChanged();
  }

  function renderDialog(dialog: OpenDialog): ReactNode {
    if (dialog.kind === "euroAmount") {
      return <EuroAmountSheet expense={dialog.expense} onClose={closeDialog} />;
    }
    const Dialog = dialog.kind === "reject" ? RejectSheet : MarkPaidDialog;
    return <Dialog expenses={dialog.expenses} onDone={finishStatusChange} onClose={closeDialog} />;
  }

  return {
    approve: (expenses) =>
      runIfOnline(() => {
        approveWithUndo(expenses);
        onStatusChanged();
      }),
    reject: (expenses) => runIfOnline(() => setOpenDialog({ kind: "reject", expenses })),
    markPaid: (expenses) => runIfOnline(() => setOpenDialog({ kind: "markPaid", expenses })),
    editEuroAmount: (expense) => runIfOnline(() => setOpenDialog({ kind: "euroAmount", expense })),
    dialog: openDialog && renderDialog(openDialog),
  };
}
