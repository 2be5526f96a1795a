import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QueryView } from "../../../components/QueryView";
import { useCandidates, type Candidate, type Vacancy } from "../../../core/api/plans";
import { CollapsedList } from "../../../ui/CollapsedList";
import { Column } from "../../../ui/Column";
import { EmptyView } from "../../../ui/EmptyView";
import { CandidateRow } from "./CandidateRow";
import type { CandidatePlanning } from "./usePlanCandidate";

/** Omits the people who are not captains from a captain's gap, unless no captain is free. */
function preferQualified(candidates: Candidate[]): Candidate[] {
  const qualified = candidates.filter(({ reasons }) =>
    reasons.every(({ code }) => code !== "not_captain"),
  );
  return qualified.length > 0 ? qualified : candidates;
}

interface CandidateListProps {
  vacancy: Vacancy;
  planning: CandidatePlanning;
  initialCount: number;
  onNamePress: (userId: string) => void;
}

/** The people who are free for `vacancy`, best first. */
export function CandidateList({
  vacancy,
  planning,
  initialCount,
  onNamePress,
}: CandidateListProps): ReactElement {
  const { t } = useTranslation("gaps");
  const query = useCandidates(vacancy);
  return (
    <QueryView query={query}>
      {({ results, eligibleCount }) => {
        const candidates = preferQualified(results);
        if (candidates.length === 0) {
          return <EmptyView icon={UserX} title={t("empty.title")} message={t("empty.message")} />;
        }
        return (
          <Column gap="sm">
            <CollapsedList
              initialCount={initialCount}
              expandLabel={t("showAllPeople", { count: candidates.length })}
            >
              {candidates.map((candidate, index) => (
                <CandidateRow
                  key={candidate.userId}
                  candidate={candidate}
                  isRecommended={index === 0 && eligibleCount > 0}
                  pendingUserId={planning.pendingUserId}
                  onPress={() => onNamePress(candidate.userId)}
                  onPlan={() => planning.planCandidate(candidate)}
                />
              ))}
            </CollapsedList>
          </Column>
        );
      }}
    </QueryView>
  );
}
