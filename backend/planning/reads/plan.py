"""The plan of a fleet or one vessel over a range of days, in a constant number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from functools import cached_property
from operator import attrgetter
from uuid import UUID

from django.http import Http404
from django.utils import timezone
from msgspec.structs import replace

from accounts.models import Company
from core.compiled_queries import Query, run_queries
from planning.models import CertificateKind
from planning.reads import queries, rows
from planning.rules.coverage import Coverage, CoverageRange, compute_coverage, list_coverage_ranges
from planning.rules.crewing import Crewing, Presence
from planning.rules.gaps import Gap, find_gaps
from planning.rules.intervals import DayGrid, Interval, get_day_timestamp, subtract_intervals

COVERAGE_DAY_COUNT = 60


def get_coverage_window(company: Company) -> DayGrid:
    return DayGrid(company.get_today(), COVERAGE_DAY_COUNT, company.zone_info)


class Plan:
    """`margin_days` beyond `window` are loaded too, so that a gap at its edge has its real end.

    With `coverage_only`, `assignments` stays empty, which is faster. With `defers_people`, the
    caller can prefetch `people_query` while it applies the rules.
    """

    def __init__(
        self,
        window: DayGrid,
        vessel_id: UUID | None = None,
        margin_days: int = 0,
        *,
        coverage_only: bool = False,
        defers_people: bool = False,
    ) -> None:
        self.window = window
        self.now = timezone.now().timestamp()
        self.today = timezone.localdate(timezone=window.time_zone)
        self.today_start = get_day_timestamp(self.today, window.time_zone)
        days_before = min(max((window.start_date - self.today).days, 0), margin_days)
        self.gap_window = window.extend(days_before, margin_days)
        self.grid = self.gap_window.extend(1, 1)
        self._coverages: dict[str, Coverage] = {}
        self._defers_people = defers_people

        self.vessel_filters = {"vessel_id": vessel_id} if vessel_id else {}
        if coverage_only:
            self._load_rows(
                vessel_id, queries.query_presences(self.grid.interval, **self.vessel_filters)
            )
            self.assignments = []
        else:
            assignments = queries.query_assignments(self.grid.interval, **self.vessel_filters)
            self._load_rows(vessel_id, assignments)
            self.assignments = assignments.get_result()
        if vessel_id and not self.vessels:
            raise Http404

    def _load_rows(self, vessel_id: UUID | None, presences: Query[Sequence[Presence]]) -> None:
        out_of_service = queries.query_out_of_service_intervals(self.grid)
        if vessel_id:
            vessels = queries.query_vessels(id=vessel_id)
            run_queries(vessels, out_of_service, presences)
            user_ids = list({presence.user_id for presence in presences.get_result()})
            self.people_query = status_query = queries.query_people(id__any=user_ids)
            absences = queries.query_absences(self.grid, user_id__any=user_ids)
            run_queries(status_query, absences)
        else:
            vessels, absences = queries.query_vessels(), queries.query_absences(self.grid)
            self.people_query = queries.query_people()
            # The rules need only those who are deactivated.
            status_query = (
                queries.query_people(active=False) if self._defers_people else self.people_query
            )
            run_queries(vessels, out_of_service, presences, status_query, absences)
        self.vessels = vessels.get_result()
        self.presences = presences.get_result()
        self.absences = absences.get_result()
        self._out_of_service = out_of_service.get_result()
        self._adn_expiries = self._load_adn_expiries()
        self._unavailable = rows.group_unavailable_intervals(
            status_query.get_result().values(), self.absences, self.grid.time_zone
        )

    @cached_property
    def people(self) -> dict[str, rows.PersonRow]:
        return self.people_query.get_result()

    @cached_property
    def crewings(self) -> dict[str, Crewing]:
        presences = self._group_presences()
        return {
            vessel.id: Crewing(
                vessel.min_crew,
                vessel.min_captains,
                vessel.requires_adn,
                sorted(presences[vessel.id], key=attrgetter("start")),
                self._out_of_service.get(vessel.id, ()),
                self._adn_expiries,
                Interval(self.today_start, self.now),
            )
            for vessel in self.vessels
        }

    def get_coverage(self, vessel_id: str) -> Coverage:
        if vessel_id not in self._coverages:
            crewing = self.crewings[vessel_id]
            self._coverages[vessel_id] = compute_coverage(crewing, self.grid, self.window.interval)
        return self._coverages[vessel_id]

    def list_coverage_ranges(self, vessel_id: str) -> list[CoverageRange]:
        return list_coverage_ranges(self.get_coverage(vessel_id), self.window)

    def list_gaps(self, vessel_id: str) -> list[Gap]:
        """Return the gaps that overlap the window and have not ended, from today."""
        bounds = self.gap_window.interval
        future = Interval(max(bounds.start, self.today_start), bounds.end)
        out_of_service = self.crewings[vessel_id].out_of_service
        return [
            gap
            for gap in find_gaps(self.get_coverage(vessel_id), out_of_service, future)
            if gap.end > self.now and self.window.interval.overlaps(gap.interval)
        ]

    def _group_presences(self) -> dict[str, list[Presence]]:
        presences: dict[str, list[Presence]] = defaultdict(list)
        for item in self.presences:
            removed = self._unavailable.get(item.user_id)
            if removed and any(
                other.start < item.end and item.start < other.end for other in removed
            ):
                parts = subtract_intervals(Interval(item.start, item.end), removed)
                presences[item.vessel_id] += [
                    replace(item, start=start, end=end) for start, end in parts
                ]
            else:
                presences[item.vessel_id].append(item)
        return presences

    def _load_adn_expiries(self) -> dict[str, float]:
        if not any(vessel.requires_adn for vessel in self.vessels):
            return {}
        expiries = queries.query_certificate_expiries(
            self.grid.time_zone, kind=CertificateKind.ADN
        ).get_result()
        return {user_id: items[-1].valid_until for user_id, items in expiries.items()}
