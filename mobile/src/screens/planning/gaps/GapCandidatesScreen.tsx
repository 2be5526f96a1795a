import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormError } from "../../../components/form";
import { QueryView } from "../../../components/QueryView";
import { useCandidates } from "../../../core/api/plans";
import { useVessel } from "../../../core/api/vessels";
import { formatPeriodWithTimes } from "../../../core/format/periods";
import { joinFacts } from "../../../core/format/text";
import { useAppNavigation, useRouteParams } from "../../../core/navigation/hooks";
import { Button } from "../../../ui/Button";
import { CollapsedList } from "../../../ui/CollapsedList";
import { Column } from "../../../ui/Column";
import { EmptyView } from "../../../ui/EmptyView";
import { FormFrame } from "../../../ui/FormFrame";
import { CandidateRow } from "./CandidateRow";
import { usePlanCandidate } from "./usePlanCandidate";

const INITIAL_CANDIDATE_COUNT = 5;

/** The free people for a gap, best first. Plan saves the assignment without a form. */
export function GapCandidatesScreen(): ReactElement {
  const { t } = useTranslation("gaps");
  const navigation = useAppNavigation();
  const vacancy = useRouteParams<"GapCandidates">();
  const query = useCandidates(vacancy);
  const vesselName = useVessel(vacancy.vesselId).data?.name;
  const { planCandidate, pendingUserId, error } = usePlanCandidate(vacancy);

  function openForm(userId?: string): void {
    navigation.replace("AssignmentForm", { ...vacancy, userId });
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
      <QueryView query={query}>
        {({ results, eligibleCount }) =>
          results.length === 0 ? (
            <EmptyView icon={UserX} title={t("empty.title")} message={t("empty.message")} />
          ) : (
            <Column gap="md">
              <CollapsedList
                initialCount={INITIAL_CANDIDATE_COUNT}
                expandLabel={t("showAllPeople", { count: results.length })}
              >
                {results.map((candidate, index) => (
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
          )
        }
      </QueryView>
    </FormFrame>
  );
}
