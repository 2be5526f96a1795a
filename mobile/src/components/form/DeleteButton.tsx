import Trash2 from "lucide-react-native/icons/trash-2";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoundButton } from "../../ui/RoundButton";
import { ConfirmedAction } from "../ConfirmedAction";

export interface Deletion {
  /** The accessible name of the button. */
  label: string;
  title: string;
  message: string;
  /** Shown in the confirmation, below `message`. */
  details?: ReactNode;
  deletedMessage: string;
  onDelete: () => Promise<unknown>;
}

/** A round button that asks first, and shows a refusal inside its confirmation. */
export function DeleteButton({
  label,
  deletedMessage,
  onDelete,
  onDeleted,
  ...texts
}: Deletion & { onDeleted?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmedAction
      {...texts}
      confirmLabel={t("delete")}
      successMessage={deletedMessage}
      onConfirm={onDelete}
      onSuccess={onDeleted}
    >
      {(openConfirmation) => <RoundButton icon={Trash2} label={label} onPress={openConfirmation} />}
    </ConfirmedAction>
  );
}
