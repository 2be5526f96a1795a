import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { findFirstShortage } from "../../components/coverage";
import { LastUpdated } from "../../components/LastUpdated";
import { NotificationBell } from "../../components/NotificationBell";
import { QueryFallback } from "../../components/QueryView";
import { type DashboardVessel, useAdjustedDashboard, useDashboard } from "../../core/api/dashboard";
import { refetchActiveQueries } from "../../core/api/queryClient";
import { formatLongDate, getToday } from "../../core/format/dates";
import { useAppNavigation } from "../../core/navigation/hooks";
import { sizes, useIsWide } from "../../theme";
import { HeaderButton } from "../../ui/HeaderButton";
import { ListScreen } from "../../ui/ListScreen";
import { matchesSearch } from "../../ui/matchesSearch";
import { RoundButton } from "../../ui/RoundButton";
import { SearchField } from "../../ui/SearchField";
import { FleetOverview } from "./FleetOverview";
import { MatchingPeople } from "./MatchingPeople";
import { useVesselColumns } from "./useVesselColumns";
import { VesselCard } from "./VesselCard";

const NO_SHORTAGE_DATE = "9999-12-31";

function getShortageDate(vessel: DashboardVessel): string {
  return findFirstShortage(vessel.coverage)?.startDate ?? NO_SHORTAGE_DATE;
}

/** Earliest shortage first, then other warnings. The sort is stable, so names break ties. */
function compareUrgency(first: DashboardVessel, second: DashboardVessel): number {
  return (
    Date.parse(getShortageDate(first)) - Date.parse(getShortageDate(second)) ||
    Math.sign(second.coverage.length) - Math.sign(first.coverage.length)
  );
}

/** Office Home: which vessel needs crew? */
export function FleetScreen(): ReactElement {
  const { t } = useTranslation(["fleet", "common"]);
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const fitsTable = useIsWide(sizes.denseTableBreakpoint);
  const query = useDashboard();
  const [searchText, setSearchText] = useState("");
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const dashboard = useAdjustedDashboard(query);
  const horizon = { today: dashboard?.today ?? getToday(), dayCount: dashboard?.dayCount ?? 0 };
  const columns = useVesselColumns(horizon);
  const isSearching = searchText.trim() !== "";
  const vessels = (dashboard?.vessels ?? [])
    .filter((vessel) => matchesSearch(searchText, vessel.name, vessel.captainName))
    .sort(compareUrgency);

  const dateText = formatLongDate(horizon.today);
  const vesselCountText = t("vesselCount", { count: dashboard?.vessels.length ?? 0 });
  const searchField = (
    <SearchField
      label={t("search")}
      value={searchText}
      onChange={setSearchText}
      autoFocus={!isWide}
    />
  );
  const addAction = {
    icon: Plus,
    label: t("addVessel"),
    onPress: () => navigation.navigate("VesselForm"),
  };

  function toggleSearch(): void {
    setSearchText("");
    setIsSearchOpen(!isSearchOpen);
  }

  function openVessel(vessel: DashboardVessel): void {
    navigation.navigate("VesselDetail", { vesselId: vessel.id });
  }

  return (
    <ListScreen
      title={t("title")}
      subtitle={isWide && dashboard ? `${dateText} · ${vesselCountText}` : dateText}
      actions={
        <>
          {isWide ? (
            searchField
          ) : (
            <RoundButton
              icon={isSearchOpen ? X : Search}
              label={isSearchOpen ? t("common:close") : t("common:search")}
              onPress={toggleSearch}
            />
          )}
          <NotificationBell />
          <HeaderButton {...addAction} />
        </>
      }
      toolbar={!isWide && (isSearchOpen || isSearching) && searchField}
      header={
        dashboard &&
        !isSearching && <FleetOverview dashboard={dashboard} mostUrgentVessel={vessels[0]} />
      }
      items={vessels}
      getKey={(vessel) => vessel.id}
      renderItem={(vessel) => (
        <VesselCard vessel={vessel} horizon={horizon} onPress={() => openVessel(vessel)} />
      )}
      table={fitsTable ? { columns, onRowPress: openVessel } : undefined}
      empty={<QueryFallback query={query} />}
      end={
        isSearching ? (
          <MatchingPeople searchText={searchText} hasVesselMatches={vessels.length > 0} />
        ) : (
          <LastUpdated query={query} />
        )
      }
      onRefresh={refetchActiveQueries}
    />
  );
}
