import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatConflict } from "../../../components/formatReasons";
import { useClientId } from "../../../core/api/clientId";
import { getOptionalErrorMessage } from "../../../core/api/errors";
import {
  useCreateRotation,
  type RotationPreview,
  type RotationRequest,
} from "../../../core/api/rotations";
import { formatPeriod } from "../../../core/format/periods";
import { sizes } from "../../../theme";
import { Avatar } from "../../../ui/Avatar";
import { Column } from "../../../ui/Column";
import { ConfirmDialog } from "../../../ui/ConfirmDialog";
import { ListRow } from "../../../ui/ListRow";
import { Notice } from "../../../ui/Notice";

interface RotationPreviewSheetProps {
  rotation: RotationRequest;
  preview: RotationPreview;
  onSaved: () => void;
  onClose: () => void;
}

/** Lists the conflicts, then the periods that would be saved. */
export function RotationPreviewSheet({
  rotation,
  preview: { periods, conflictCount },
  onSaved,
  onClose,
}: RotationPreviewSheetProps): ReactElement {
  const { t } = useTranslation("rotations");
  const clientId = useClientId();
  const creation = useCreateRotation();
  const hasConflicts = conflictCount > 0;
  const freePeriods = periods.filter((period) => period.conflict === null);
  const conflictingPeriods = periods.filter((period) => period.conflict !== null);
  return (
    <ConfirmDialog
      isOpen
      title={t("preview")}
      width={sizes.dialogWidth}
      confirmLabel={t(hasConflicts ? "saveOthers" : "save", { count: freePeriods.length })}
      cancelLabel={t("change")}
      isConfirmDisabled={freePeriods.length === 0}
      isLoading={creation.isPending}
      error={getOptionalErrorMessage(creation.error)}
      onConfirm={() =>
        creation.mutate(
          { ...rotation, clientId, skipConflicts: hasConflicts },
          { onSuccess: onSaved },
        )
      }
      onCancel={onClose}
    >
      {hasConflicts ? (
        <Notice
          tone="danger"
          title={t("conflicts", { count: conflictCount })}
          message={t("conflictHelp")}
        />
      ) : (
        <Notice tone="success" message={t("noConflicts")} />
      )}
      <Column gap="xs">
        {[...conflictingPeriods, ...freePeriods].map(({ userName, conflict, ...period }) => (
          <ListRow
            key={period.start}
            leading={<Avatar name={userName} tone={conflict ? "danger" : undefined} />}
            title={formatPeriod(period)}
            subtitle={conflict ? `${userName} · ${formatConflict(conflict)}` : userName}
            subtitleColor={conflict ? "danger" : "secondary"}
          />
        ))}
      </Column>
    </ConfirmDialog>
  );
}
