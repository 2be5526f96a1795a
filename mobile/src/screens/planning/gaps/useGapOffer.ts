import { useTranslation } from "react-i18next";

import type { Vacancy } from "../../../core/api/plans";
import { useVessel } from "../../../core/api/vessels";
import { formatPeriodWithTimes } from "../../../core/format/periods";
import { joinFacts } from "../../../core/format/text";
import { useNow } from "../../../core/useNow";
import { getOfferedVacancy, removeElapsedTime } from "./vacancyPeriods";

interface GapOffer {
  vacancy: Vacancy;
  /** The part of `vacancy` that a new assignment gets. */
  remainingVacancy: Vacancy;
  title: string;
  subtitle: string;
}

/** What "Who can fill this?" offers for `gap`. */
export function useGapOffer(gap: Vacancy): GapOffer {
  const { t } = useTranslation("gaps");
  const vacancy = getOfferedVacancy(gap);
  const remainingVacancy = removeElapsedTime(vacancy, useNow());
  const vesselName = useVessel(gap.vesselId).data?.name;
  return {
    vacancy,
    remainingVacancy,
    title: t(`title.${gap.roleOnBoard}`),
    subtitle: joinFacts(vesselName, formatPeriodWithTimes(remainingVacancy)),
  };
}
