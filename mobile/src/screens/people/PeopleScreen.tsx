import SearchX from "lucide-react-native/icons/search-x";
import Upload from "lucide-react-native/icons/upload";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { PersonRow } from "../../components/PersonRow";
import { QueryFallback } from "../../components/QueryView";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { useUsers } from "../../core/api/users";
import { formatPosition } from "../../core/format/people";
import { useAppNavigation } from "../../core/navigation/hooks";
import { useIsWide } from "../../theme";
import { Column } from "../../ui/Column";
import { Divider } from "../../ui/Divider";
import { EmptyView } from "../../ui/EmptyView";
import { HeaderButton } from "../../ui/HeaderButton";
import { ListScreen } from "../../ui/ListScreen";
import { matchesSearch } from "../../ui/matchesSearch";
import { SearchField } from "../../ui/SearchField";
import { LeaveRequestsCard } from "./LeaveRequestsCard";
import { usePeopleTable } from "./usePeopleTable";
import { usePersonStatus } from "./usePersonStatus";

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation(["people", "common", "spreadsheets"]);
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const query = useUsers();
  const findPersonStatus = usePersonStatus();
  const table = usePeopleTable(findPersonStatus);
  const [searchText, setSearchText] = useState("");

  const allPeople = query.data ?? [];
  const isSearching = searchText.trim() !== "";
  const people = allPeople
    .filter((person) =>
      matchesSearch(
        searchText,
        person.name,
        person.email,
        person.phone,
        formatPosition(person),
        findPersonStatus(person)?.label,
      ),
    )
    .sort((first, second) => Number(second.active) - Number(first.active));

  const searchField = (
    <SearchField label={t("search")} value={searchText} onChange={setSearchText} />
  );
  const addAction = {
    icon: UserPlus,
    label: t("add"),
    onPress: () => navigation.navigate("PersonForm"),
  };
  const isOnlyPerson = allPeople.length === 1 && !isSearching;

  return (
    <ListScreen
      title={t("title")}
      subtitle={
        query.data &&
        t("personCount", { count: allPeople.filter((person) => person.active).length })
      }
      actions={
        <>
          {isWide && searchField}
          {isWide && (
            <HeaderButton
              icon={Upload}
              label={t("spreadsheets:import.action")}
              variant="secondary"
              onPress={() => navigation.navigate("Import", { kind: "people" })}
            />
          )}
          <HeaderButton {...addAction} />
        </>
      }
      toolbar={!isWide && searchField}
      header={!isSearching && <LeaveRequestsCard />}
      items={people}
      getKey={(person) => person.id}
      gap="sm"
      renderItem={(person, index) => (
        <Column gap="sm">
          {index > 0 && <Divider />}
          <PersonRow person={person} detail={findPersonStatus(person)?.label} />
        </Column>
      )}
      table={table}
      empty={
        <QueryFallback query={query}>
          <EmptyView
            icon={SearchX}
            tone="neutral"
            title={t("common:noResults")}
            message={t("noMatches", { query: searchText.trim() })}
          />
        </QueryFallback>
      }
      end={
        isOnlyPerson && (
          <EmptyView
            icon={Users}
            title={t("emptyTitle")}
            message={t("emptyMessage")}
            action={{ ...addAction, label: t("addFirst") }}
          />
        )
      }
      onRefresh={refetchActiveQueries}
    />
  );
}
