import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Suggestion } from "../../core/api/tickets";
import { Notice } from "../../ui/Notice";

interface ReadingNoticesProps {
  suggestion: Suggestion;
  doubtfulCount: number;
  userName: string;
}

export function ReadingNotices({
  suggestion: { passengerNames },
  doubtfulCount,
  userName,
}: ReadingNoticesProps): ReactElement {
  const { t } = useTranslation("tickets");
  return (
    <>
      <Notice
        tone={doubtfulCount > 0 ? "warning" : "info"}
        title={doubtfulCount > 0 ? t("form.doubtful", { count: doubtfulCount }) : undefined}
        message={t(doubtfulCount > 0 ? "form.notSaved" : "form.compare")}
      />
      {passengerNames.length > 1 && (
        <Notice
          tone="warning"
          icon={Users}
          title={t("form.passengersTitle", { total: passengerNames.length })}
          message={t("form.passengersMessage", {
            userName,
            names: passengerNames.map(({ value }) => value).join(", "),
          })}
        />
      )}
    </>
  );
}
