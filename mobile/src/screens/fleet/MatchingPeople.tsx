import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PersonRow } from "../../components/PersonRow";
import { QueryFallback } from "../../components/QueryView";
import { useUsers } from "../../core/api/users";
import { Card } from "../../ui/Card";
import { EmptyView } from "../../ui/EmptyView";
import { matchesSearch } from "../../ui/matchesSearch";
import { RowGroup } from "../../ui/RowGroup";
import { SkeletonCards } from "../../ui/Skeleton";
import { Text } from "../../ui/Text";

const MAX_MATCH_COUNT = 20;

interface MatchingPeopleProps {
  searchText: string;
  hasVesselMatches: boolean;
}

export function MatchingPeople({
  searchText,
  hasVesselMatches,
}: MatchingPeopleProps): ReactElement {
  const { t } = useTranslation(["fleet", "common"]);
  const query = useUsers();
  const people = (query.data ?? []).filter(
    (person) => person.active && matchesSearch(searchText, person.name),
  );

  if (people.length === 0) {
    return (
      <QueryFallback query={query} skeleton={<SkeletonCards count={1} />}>
        {!hasVesselMatches && (
          <EmptyView
            icon={SearchX}
            tone="neutral"
            title={t("common:noResults")}
            message={t("noMatches", { query: searchText.trim() })}
          />
        )}
      </QueryFallback>
    );
  }
  return (
    <Card>
      <Text variant="label" color="secondary">
        {t("matchingPeople")}
      </Text>
      <RowGroup>
        {people.slice(0, MAX_MATCH_COUNT).map((person) => (
          <PersonRow key={person.id} person={person} />
        ))}
      </RowGroup>
      {people.length > MAX_MATCH_COUNT && (
        <Text variant="caption" color="secondary">
          {t("moreMatches", { count: people.length - MAX_MATCH_COUNT })}
        </Text>
      )}
    </Card>
  );
}
