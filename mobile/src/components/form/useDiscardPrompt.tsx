import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppNavigation } from "../../core/navigation/hooks";
import { confirmBeforeUnload } from "../../platform/browserPage";
import { ConfirmDialog } from "../../ui/ConfirmDialog";

interface DiscardPrompt {
  dialog: ReactElement;
  /** Lets the screen close without asking, after its input was saved. */
  allowLeaving: () => void;
}

/** Asks before the screen closes in any way while `hasChanges` is true. */
export function useDiscardPrompt(hasChanges: boolean): DiscardPrompt {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  useEffect(() => (hasChanges ? confirmBeforeUnload() : undefined), [hasChanges]);

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    dialog: (
      <ConfirmDialog
        isOpen={blockedAction !== undefined}
        title={t("form.discardTitle")}
        message={t("form.discardMessage")}
        confirmLabel={t("discard")}
        cancelLabel={t("form.keepEditing")}
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(undefined)}
      />
    ),
  };
}
