import Repeat from "lucide-react-native/icons/repeat";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormError } from "../../../components/form";
import { QueryView } from "../../../components/QueryView";
import { type Candidate, useCandidates } from "../../../core/api/plans";
import { useVessel } from "../../../core/api/vessels";
import { toCalendarDate } from "../../../core/format/dates";
import { formatPeriodWithTimes } from "../../../core/format/periods";
import { joinFacts } from "../../../core/format/text";
import { useAppNavigation, useRouteParams } from "../../../core/navigation/hooks";
import { Button } from "../../../ui/Button";
import { CollapsedList } from "../../../ui/CollapsedList";
import { Column } from "../../../ui/Column";
import { EmptyView } from "../../../ui/EmptyView";
import { FormFrame } from "../../../ui/FormFrame";
import { Notice } from "../../../ui/Notice";
import { CandidateRow } from "./CandidateRow";
import { exceedsOneTurn, limitToFirstTurn } from "./firstTurn";
import { usePlanCandidate } from "./usePlanCandidate";

const INITIAL_CANDIDATE_COUNT = 5;

/** Omits the people who are not captains from a captain's gap, unless no captain is free. */
function preferQualified(candidates: Candidate[]): Candidate[] {
  const qualified = candidates.filter(({ reasons }) =>
    reasons.every(({ code }) => code !== "not_captain"),
  );
  return qualified.length > 0 ? qualified : candidates;
}

/** The free people for a gap, best first. Plan saves the assignment without a form. */
export function GapCandidatesScreen(): ReactElement {
  const { t } = useTranslation(["gaps", "rotations"]);
  const navigation = useAppNavigation();
  const gap = useRouteParams<"GapCandidates">();
  const vacancy = limitToFirstTurn(gap);
  const query = useCandidates(vacancy);
  const vesselName = useVessel(vacancy.vesselId).data?.name;
  const { planCandidate, pendingUserId, error } = usePlanCandidate(vacancy);

  function openForm(userId?: string): void {
    navigation.replace("AssignmentForm", { ...vacancy, userId });
  }

  function openRotationForm(): void {
    const { vesselId, roleOnBoard, start } = gap;
    navigation.replace("RotationForm", { vesselId, roleOnBoard, startDate: toCalendarDate(start) });
  }

  return (
    <FormFrame
      title={t(`title.${vacancy.roleOnBoard}`)}
      subtitle={joinFacts(vesselName, formatPeriodWithTimes(vacancy))}
      onClose={() => navigation.goBack()}
      footer={
        <>
          <FormError error={error} />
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
      <QueryView query={query}>
        {({ results, eligibleCount }) => {
          const candidates = preferQualified(results);
          if (candidates.length === 0) {
            return <EmptyView icon={UserX} title={t("empty.title")} message={t("empty.message")} />;
          }
          return (
            <Column gap="md">
              <CollapsedList
                initialCount={INITIAL_CANDIDATE_COUNT}
                expandLabel={t("showAllPeople", { count: candidates.length })}
              >
                {candidates.map((candidate, index) => (
                  <CandidateRow
                    key={candidate.userId}
                    candidate={candidate}
                    isRecommended={index === 0 && eligibleCount > 0}
                    pendingUserId={pendingUserId}
                    onPress={() => openForm(candidate.userId)}
                    onPlan={() => planCandidate(candidate)}
                  />
                ))}
              </CollapsedList>
            </Column>
          );
        }}
      </QueryView>
    </FormFrame>
  );
}
