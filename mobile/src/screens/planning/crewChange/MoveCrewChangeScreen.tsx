import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormLoader } from "../../../components/form";
import { useCrewChanges } from "../../../core/api/crewChanges";
import { useAppNavigation, useRouteParams } from "../../../core/navigation/hooks";
import { FormFrame } from "../../../ui/FormFrame";
import { Notice } from "../../../ui/Notice";
import { MoveCrewChangeForm } from "./MoveCrewChangeForm";

export function MoveCrewChangeScreen(): ReactElement {
  const { t } = useTranslation("crewChanges");
  const navigation = useAppNavigation();
  const { vesselId, date } = useRouteParams<"MoveCrewChange">();
  const query = useCrewChanges({ startDate: date, dayCount: 1 }, vesselId);
  return (
    <FormLoader title={t("move.title")} query={query}>
      {([crewChange]) =>
        crewChange ? (
          <MoveCrewChangeForm crewChange={crewChange} />
        ) : (
          <FormFrame title={t("move.title")} onClose={() => navigation.goBack()}>
            <Notice title={t("empty.title")} message={t("empty.message")} />
          </FormFrame>
        )
      }
    </FormLoader>
  );
}
