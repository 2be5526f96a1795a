import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useOutboxStore } from "../core/offline/outboxStore";
import { signOut } from "../core/session/lifecycle";
import { ConfirmDialog } from "../ui/ConfirmDialog";
import { showErrorToast } from "./showErrorToast";

interface SignOutControls {
  requestSignOut: () => void;
  /** The confirmation, which the caller renders. It warns when unsent items would be lost. */
  dialog: ReactElement;
}

export function useSignOut(): SignOutControls {
  const { t } = useTranslation(["signIn", "common"]);
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = useOutboxStore((state) => state.items.length);
  const { mutate, isPending } = useMutation({ mutationFn: signOut, onError: showErrorToast });
  const hasUnsentItems = unsentCount > 0;

  return {
    requestSignOut: () => setIsConfirming(true),
    dialog: (
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("signOutTitle")}
        message={hasUnsentItems ? t("signOutUnsent", { count: unsentCount }) : t("signOutMessage")}
        confirmLabel={hasUnsentItems ? t("signOutAndDiscard") : t("common:signOut")}
        isDestructive={hasUnsentItems}
        isLoading={isPending}
        onConfirm={mutate}
        onCancel={() => setIsConfirming(false)}
      />
    ),
  };
}
