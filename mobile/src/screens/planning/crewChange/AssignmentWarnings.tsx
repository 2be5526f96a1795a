import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { showErrorToast } from "../../../components/showErrorToast";
import { useDismissWarning, type AssignmentDetail } from "../../../core/api/assignments";
import { Notice } from "../../../ui/Notice";
import { formatReason } from "../../../components/formatReasons";

export function AssignmentWarnings({ assignment }: { assignment: AssignmentDetail }): ReactElement {
  const { t } = useTranslation("planning");
  const dismissal = useDismissWarning(assignment.id);
  return (
    <>
      {assignment.warnings.map((warning, index) => (
        <Notice
          key={index}
          tone="warning"
          message={formatReason(warning)}
          action={{
            label: t("detail.dismiss"),
            onPress: () => dismissal.mutate(warning.code, { onError: showErrorToast }),
          }}
        />
      ))}
    </>
  );
}
