import { showErrorToast } from "../../components/showErrorToast";
import { i18n } from "../../core/i18n/i18n";
import { showToast } from "../../ui/Toast";

/** Reports a saved change, with a button that calls `revertChange`. */
export function showUndoToast(message: string, revertChange: () => Promise<unknown>): void {
  function undoChange(): void {
    revertChange().then(() => showToast({ message: i18n.t("board:undone") }), showErrorToast);
  }

  showToast({ message, action: { label: i18n.t("board:undo"), onPress: undoChange } });
}
