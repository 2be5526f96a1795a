"""The state of the fleet, read in a constant number of queries."""

from datetime import date, datetime
from typing import Any, TypedDict

from django.db.models import QuerySet

from accounts.models import Company
from bunker.reminders import has_interval_elapsed
from core.compiled_queries import CompiledQuery, prefetch_results
from core.rendering import RowPayload
from core.roles import Role
from expenses.queries import query_submitted_counts
from planning.models import Absence, AbsenceStatus, Assignment
from planning.reads.plan import Plan, get_coverage_window
from planning.reads.rows import VesselRow, to_datetime
from planning.rules.coverage import CoverageKind, CoverageRange
from planning.rules.crew_changes import group_crew_changes
from planning.rules.intervals import DayGrid
from tasks.queries import query_task_counts

CREW_CHANGE_DAY_COUNT = 7


class DashboardVesselPayload(RowPayload):
    id: str
    name: str
    min_crew: int
    min_captains: int
    # The people on board at this moment.
    crew_count: int
    captain_name: str | None
    last_bunker_at: datetime | None
    is_bunker_overdue: bool
    # Tasks that are open or in progress.
    open_task_count: int
    pending_expense_count: int
    coverage: list[CoverageRange]


class DashboardPayload(TypedDict):
    today: date
    day_count: int
    # Active captains and crew.
    people_count: int
    has_assignments: bool
    on_board_count: int
    crew_change_count: int
    vessels_needing_crew_count: int
    absence_request_count: int
    # Submitted claims, also those without a vessel.
    pending_expense_count: int
    overdue_task_count: int
    vessels: list[DashboardVesselPayload]


@CompiledQuery
def _select_absence_requests(today: date) -> QuerySet[Absence, Any]:
    requests = Absence.objects.filter(end_date__gte=today, status=AbsenceStatus.REQUESTED)
    return requests.values_list("id")


def read_dashboard(company: Company) -> DashboardPayload:
    plan = Plan(get_coverage_window(company), coverage_only=True, defers_people=True)
    expense_query, task_query = query_submitted_counts(), query_task_counts(plan.today)
    request_query = _select_absence_requests(today=plan.today)
    with prefetch_results(plan.people_query, expense_query, task_query, request_query):
        coverages = {vessel.id: plan.list_coverage_ranges(vessel.id) for vessel in plan.vessels}
    expense_counts, task_counts = expense_query.get_result(), task_query.get_result()
    vessels = [
        _describe_vessel(
            plan,
            vessel,
            coverages[vessel.id],
            expense_counts[vessel.id],
            task_counts.unfinished[vessel.id],
        )
        for vessel in plan.vessels
    ]
    return {
        "today": plan.today,
        "day_count": plan.window.day_count,
        "people_count": sum(
            person.deactivated_at is None and person.role != Role.OFFICE
            for person in plan.people.values()
        ),
        "has_assignments": bool(plan.presences) or Assignment.objects.exists(),
        "on_board_count": sum(vessel.crew_count for vessel in vessels),
        "crew_change_count": _count_crew_changes(plan),
        "vessels_needing_crew_count": sum(map(_needs_crew, vessels)),
        "absence_request_count": len(request_query.get_result()),
        "pending_expense_count": expense_counts.total(),
        "overdue_task_count": sum(task_counts.overdue[vessel.id] for vessel in plan.vessels),
        "vessels": vessels,
    }


def _describe_vessel(
    plan: Plan,
    vessel: VesselRow,
    coverage: list[CoverageRange],
    pending_expense_count: int,
    open_task_count: int,
) -> DashboardVesselPayload:
    on_board = [
        item for item in plan.crewings[vessel.id].presences if item.start <= plan.now < item.end
    ]
    captain_names = (plan.people[item.user_id].name for item in on_board if item.is_captain)
    return DashboardVesselPayload(
        id=vessel.id,
        name=vessel.name,
        min_crew=vessel.min_crew,
        min_captains=vessel.min_captains,
        crew_count=len(on_board),
        captain_name=next(captain_names, None),
        last_bunker_at=_get_last_bunker_time(vessel),
        is_bunker_overdue=_is_bunker_overdue(vessel, coverage, plan.today),
        open_task_count=open_task_count,
        pending_expense_count=pending_expense_count,
        coverage=coverage,
    )


def _get_last_bunker_time(vessel: VesselRow) -> datetime | None:
    return None if vessel.last_bunker_at is None else to_datetime(vessel.last_bunker_at)


def _is_bunker_overdue(vessel: VesselRow, coverage: list[CoverageRange], today: date) -> bool:
    is_out_of_service = any(
        item.kind == CoverageKind.OUT_OF_SERVICE and item.start_date == today for item in coverage
    )
    return not is_out_of_service and has_interval_elapsed(
        _get_last_bunker_time(vessel), to_datetime(vessel.created_at), vessel.bunker_reminder_days
    )


def _needs_crew(vessel: DashboardVesselPayload) -> bool:
    kinds = {item.kind for item in vessel.coverage}
    return CoverageKind.UNDERSTAFFED in kinds or CoverageKind.NO_CAPTAIN in kinds


def _count_crew_changes(plan: Plan) -> int:
    week = DayGrid(plan.today, CREW_CHANGE_DAY_COUNT, plan.window.time_zone)
    start, end = week.interval
    presences = (row for row in plan.presences if start <= row.start < end or row.end < end)
    return len(group_crew_changes(presences, week.interval, week.time_zone))
