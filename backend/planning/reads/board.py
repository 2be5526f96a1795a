"""Timelines: the planning board for the fleet, and the crew plan of one vessel."""

from datetime import date, datetime
from typing import TypedDict
from uuid import UUID

from accounts.models import Rank
from core.compiled_queries import prefetch_results
from core.rendering import RowPayload
from core.roles import Role
from planning.models import AbsenceKind, AbsenceStatus, RoleOnBoard
from planning.reads.crew_changes import CrewChangePayload, list_crew_changes
from planning.reads.flights import PlanFlights, TicketMark, TicketWarningPayload
from planning.reads.plan import Plan
from planning.reads.rows import VesselRow, to_datetime, to_role_on_board
from planning.reads.warnings import AssignmentWarningPayload, list_assignment_warnings
from planning.rules.coverage import CoverageRange
from planning.rules.intervals import DayGrid

GAP_MARGIN_DAYS = 21


class GapPayload(RowPayload):
    start: datetime
    end: datetime
    role_on_board: RoleOnBoard
    is_handover: bool


class BoardVesselPayload(RowPayload):
    id: str
    name: str
    min_crew: int
    min_captains: int
    coverage: list[CoverageRange]
    gaps: list[GapPayload]


class BoardPersonPayload(RowPayload):
    id: str
    name: str
    role: Role
    rank: Rank | None


class BoardAssignmentPayload(RowPayload):
    id: str
    vessel_id: str
    user_id: str
    user_name: str
    role_on_board: RoleOnBoard
    start: datetime
    end: datetime
    updated_at: datetime
    ticket_mark: TicketMark | None


class BoardAbsencePayload(RowPayload):
    id: str
    user_id: str
    kind: AbsenceKind
    status: AbsenceStatus
    start_date: date
    end_date: date


class TimelinePayload(TypedDict):
    start_date: date
    day_count: int
    assignments: list[BoardAssignmentPayload]
    absences: list[BoardAbsencePayload]


class BoardPayload(TimelinePayload):
    vessels: list[BoardVesselPayload]
    people: list[BoardPersonPayload]


class VesselPlanPayload(TimelinePayload):
    vessel: BoardVesselPayload
    crew_changes: list[CrewChangePayload]
    warnings: list[AssignmentWarningPayload]
    ticket_warnings: list[TicketWarningPayload]


def read_board(window: DayGrid) -> BoardPayload:
    plan = Plan(window, margin_days=GAP_MARGIN_DAYS, defers_people=True)
    flights = PlanFlights(plan)
    with prefetch_results(flights.query, plan.people_query):
        vessels = [_describe_vessel(plan, vessel) for vessel in plan.vessels]
    timeline = _describe_timeline(plan, flights)
    planned_ids = {assignment.user_id for assignment in timeline["assignments"]}
    return {
        **timeline,
        "vessels": vessels,
        "people": [
            BoardPersonPayload(id=person.id, name=person.name, role=person.role, rank=person.rank)
            for person in plan.people.values()
            if person.id in planned_ids
            or (person.deactivated_at is None and person.role != Role.OFFICE)
        ],
    }


def read_vessel_plan(window: DayGrid, vessel_id: UUID) -> VesselPlanPayload:
    plan = Plan(window, vessel_id, GAP_MARGIN_DAYS)
    flights = PlanFlights(plan)
    return {
        **_describe_timeline(plan, flights),
        "vessel": _describe_vessel(plan, plan.vessels[0]),
        "crew_changes": list_crew_changes(plan, flights),
        "ticket_warnings": flights.list_warnings(),
        "warnings": list_assignment_warnings(plan.people, window, vessel_id=str(vessel_id)),
    }


def _describe_timeline(plan: Plan, flights: PlanFlights) -> TimelinePayload:
    window = plan.window
    window_start, window_end = window.interval
    vessel_ids = {vessel.id for vessel in plan.vessels}
    marks = flights.get_marks()
    return {
        "start_date": window.start_date,
        "day_count": window.day_count,
        "assignments": [
            BoardAssignmentPayload(
                id=row.id,
                vessel_id=row.vessel_id,
                user_id=row.user_id,
                user_name=plan.people[row.user_id].name,
                role_on_board=to_role_on_board(row.is_captain),
                start=to_datetime(row.start),
                end=to_datetime(row.end),
                updated_at=to_datetime(row.updated_at),
                ticket_mark=marks.get(row.id),
            )
            for row in plan.assignments
            if row.start < window_end and row.end > window_start and row.vessel_id in vessel_ids
        ],
        "absences": [
            BoardAbsencePayload(
                id=row.id,
                user_id=row.user_id,
                kind=row.kind,
                status=row.status,
                start_date=row.start_date,
                end_date=row.end_date,
            )
            for row in plan.absences
            if row.start_date <= window.end_date and row.end_date >= window.start_date
        ],
    }


def _describe_vessel(plan: Plan, vessel: VesselRow) -> BoardVesselPayload:
    return BoardVesselPayload(
        id=vessel.id,
        name=vessel.name,
        min_crew=vessel.min_crew,
        min_captains=vessel.min_captains,
        coverage=plan.list_coverage_ranges(vessel.id),
        gaps=[
            GapPayload(
                start=to_datetime(gap.start),
                end=to_datetime(gap.end),
                role_on_board=to_role_on_board(gap.is_captain),
                is_handover=gap.is_handover,
            )
            for gap in plan.list_gaps(vessel.id)
        ],
    )
