import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Assignment } from "../../core/api/assignments";
import { hasEnded } from "../../core/format/periods";
import { useAppNavigation } from "../../core/navigation/hooks";
import { Button } from "../../ui/Button";

interface ReportSickButtonProps {
  assignment: Assignment;
  /** "replace" closes the current form, whose values the absence can outdate. */
  method: "navigate" | "replace";
}

export function ReportSickButton({
  assignment,
  method,
}: ReportSickButtonProps): ReactElement | null {
  const { t } = useTranslation("planning");
  const navigation = useAppNavigation();
  if (hasEnded(assignment)) return null;

  function openAbsenceForm(): void {
    const params = { userId: assignment.userId, kind: "sick" } as const;
    if (method === "replace") navigation.replace("AbsenceForm", params);
    else navigation.navigate("AbsenceForm", params);
  }

  return (
    <Button
      label={t("detail.reportSick")}
      variant="secondary"
      compact
      grow
      onPress={openAbsenceForm}
    />
  );
}
