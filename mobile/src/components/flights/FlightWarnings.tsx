import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { FlightWarning } from "../../core/api/tickets";
import { Notice } from "../../ui/Notice";

export function FlightWarnings({ warnings }: { warnings: readonly FlightWarning[] }): ReactElement {
  const { t } = useTranslation("tickets");
  return (
    <>
      {warnings.map((code) => (
        <Notice key={code} tone="warning" message={t(`warnings.${code}`)} />
      ))}
    </>
  );
}
