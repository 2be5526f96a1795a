import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormError } from "../../../components/form";
import { toCalendarDate } from "../../../core/format/dates";
import { useAppNavigation, useRouteParams } from "../../../core/navigation/hooks";
import { Button } from "../../../ui/Button";
import { FormFrame } from "../../../ui/FormFrame";
import { Notice } from "../../../ui/Notice";
import { CandidateList } from "./CandidateList";
import { useGapOffer } from "./useGapOffer";
import { usePlanCandidate } from "./usePlanCandidate";
import { exceedsOneTurn } from "./vacancyPeriods";

const INITIAL_CANDIDATE_COUNT = 5;

/** The free people for a gap, best first. Plan saves the assignment without a form. */
export function GapCandidatesScreen(): ReactElement {
  const { t } = useTranslation(["gaps", "rotations"]);
  const navigation = useAppNavigation();
  const gap = useRouteParams<"GapCandidates">();
  const { vacancy, remainingVacancy, title, subtitle } = useGapOffer(gap);
  const planning = usePlanCandidate(vacancy, () => navigation.goBack());

  function openForm(userId?: string): void {
    navigation.replace("AssignmentForm", { ...remainingVacancy, userId });
  }

  function openRotationForm(): void {
    const { vesselId, roleOnBoard, start } = vacancy;
    navigation.replace("RotationForm", { vesselId, roleOnBoard, startDate: toCalendarDate(start) });
  }

  return (
    <FormFrame
      title={title}
      subtitle={subtitle}
      onClose={() => navigation.goBack()}
      footer={
        <>
          <FormError error={planning.error} />
          <Button label={t("openForm")} variant="secondary" onPress={() => openForm()} />
        </>
      }
    >
      {exceedsOneTurn(gap) && (
        <Notice
          icon={Repeat}
          title={t("longGap.title")}
          message={t("longGap.message")}
          action={{ label: t("rotations:action"), onPress: openRotationForm }}
        />
      )}
      <CandidateList
        vacancy={vacancy}
        planning={planning}
        initialCount={INITIAL_CANDIDATE_COUNT}
        onNamePress={openForm}
      />
    </FormFrame>
  );
}
