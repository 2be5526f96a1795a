import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../core/api/client";
import { formatPeriod } from "../../core/format/periods";
import { ListRow } from "../../ui/ListRow";

interface AssignmentRowProps {
  assignment: Schemas["Assignment"];
  onPress?: () => void;
}

export function AssignmentRow({ assignment, onPress }: AssignmentRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={assignment.vesselName}
      subtitle={`${formatPeriod(assignment)} · ${t(`roles.${assignment.roleOnBoard}`)}`}
      onPress={onPress}
    />
  );
}
