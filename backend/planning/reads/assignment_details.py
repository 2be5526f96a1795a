"""What surrounds an assignment: its crew changes, warnings and shipmates."""

from collections.abc import Sequence
from datetime import datetime, tzinfo
from typing import TypedDict
from uuid import UUID

from django.utils import timezone

from accounts.models import Rank
from planning.models import Assignment, RoleOnBoard
from planning.reads import queries
from planning.reads.warnings import ReasonPayload
from planning.rules.crew_changes import (
    AssignmentRow,
    CrewChangeKey,
    group_crew_changes,
    pair_reliefs,
)
from planning.rules.intervals import DayGrid, get_local_date, get_span


class CounterpartPayload(TypedDict):
    assignment_id: str
    name: str
    phone: str


class AssignmentDetailPayload(TypedDict):
    user_phone: str
    user_has_email: bool
    travels_by_air: bool
    start_location: str
    end_location: str
    relieves: CounterpartPayload | None
    relieved_by: CounterpartPayload | None
    # Empty except in the office's read of a single assignment.
    warnings: list[ReasonPayload]


class ShipmatePayload(TypedDict):
    assignment_id: UUID
    user_id: UUID
    name: str
    phone: str
    rank: Rank | None
    role_on_board: RoleOnBoard
    start: datetime
    end: datetime
    is_on_board: bool


class ShipmateListPayload(TypedDict):
    results: list[ShipmatePayload]


def get_crew_change_key(assignment: Assignment, time: datetime, time_zone: tzinfo) -> CrewChangeKey:
    return CrewChangeKey(get_local_date(time.timestamp(), time_zone), str(assignment.vessel_id))


def describe_assignments(
    assignments: Sequence[Assignment], time_zone: tzinfo
) -> list[AssignmentDetailPayload]:
    """Return the details of each of `assignments`, in three queries."""
    if not assignments:
        return []
    grid = DayGrid.from_interval(get_span(item.interval for item in assignments), time_zone)
    vessel_ids = [assignment.vessel_id for assignment in assignments]
    neighbours = queries.query_assignments(
        grid.interval.widen(1), vessel_id__any=vessel_ids
    ).get_result()
    people = queries.query_people(id__any=[row.user_id for row in neighbours]).get_result()
    locations = queries.query_locations(grid, vessel_id__any=vessel_ids).get_result()
    changes = group_crew_changes(neighbours, grid.interval, time_zone)
    ranks = {person.id: person.rank for person in people.values()}

    def describe_counterpart(row: AssignmentRow) -> CounterpartPayload:
        person = people[row.user_id]
        return {"assignment_id": row.id, "name": person.name, "phone": person.phone}

    predecessors, successors = {}, {}
    own_keys = {
        get_crew_change_key(item, time, time_zone)
        for item in assignments
        for time in (item.start, item.end)
    }
    for key in own_keys & changes.keys():
        for leaver, joiner in pair_reliefs(changes[key], ranks):
            predecessors[joiner.id] = describe_counterpart(leaver)
            successors[leaver.id] = describe_counterpart(joiner)
    return [
        {
            "user_phone": assignment.user.phone,
            "user_has_email": assignment.user.email is not None,
            "travels_by_air": assignment.user.travels_by_air,
            "start_location": locations.get(
                get_crew_change_key(assignment, assignment.start, time_zone), ""
            ),
            "end_location": locations.get(
                get_crew_change_key(assignment, assignment.end, time_zone), ""
            ),
            "relieves": predecessors.get(str(assignment.id)),
            "relieved_by": successors.get(str(assignment.id)),
            "warnings": [],
        }
        for assignment in assignments
    ]


def list_shipmates(assignment: Assignment) -> list[ShipmatePayload]:
    """Return the active people who share the rest of `assignment`, captains first."""
    now = timezone.now()
    shared_from = now if assignment.start < now < assignment.end else assignment.start
    others = (
        Assignment.objects.filter(
            vessel_id=assignment.vessel_id,
            end__gt=shared_from,
            start__lt=assignment.end,
            user__active=True,
        )
        .exclude(user_id=assignment.user_id)
        .select_related("user")
        .order_by("role_on_board", "start", "user__name")
    )
    return [
        {
            "assignment_id": other.id,
            "user_id": other.user_id,
            "name": other.user.name,
            "phone": other.user.phone,
            "rank": Rank(other.user.rank) if other.user.rank else None,
            "role_on_board": RoleOnBoard(other.role_on_board),
            "start": other.start,
            "end": other.end,
            "is_on_board": other.start <= now < other.end,
        }
        for other in others
    ]
