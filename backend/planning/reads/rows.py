"""Plain rows of the plan, with ids as text and instants as timestamps."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import UTC, date, datetime, tzinfo
from functools import lru_cache
from typing import NamedTuple, TypeVar

from django.db.models import Model, QuerySet
from msgspec import Struct

from accounts.models import Rank
from core.roles import Role
from planning.models import (
    AbsenceKind,
    AbsenceStatus,
    RoleOnBoard,
)
from planning.rules.crewing import Presence
from planning.rules.intervals import Interval, Timestamp, get_date_interval

ModelT = TypeVar("ModelT", bound=Model)


ROLES_BY_IS_CAPTAIN = {True: RoleOnBoard.CAPTAIN, False: RoleOnBoard.CREW}


def select_related_fields(records: QuerySet[ModelT], *paths: str) -> QuerySet[ModelT]:
    """Join the related records, but load only the fields in `paths`, such as "user__name"."""
    own_fields = [field.name for field in records.model._meta.fields]
    relations = {path.split("__")[0] for path in paths}
    return records.select_related(*relations).only(*own_fields, *paths)


@lru_cache(maxsize=4096)
def to_datetime(timestamp: Timestamp) -> datetime:
    return datetime.fromtimestamp(timestamp, UTC)


def to_role_on_board(is_captain: bool) -> RoleOnBoard:
    return ROLES_BY_IS_CAPTAIN[is_captain]


class VesselRow(NamedTuple):
    id: str
    name: str
    min_crew: int
    min_captains: int
    requires_adn: bool
    bunker_reminder_days: int
    last_bunker_at: Timestamp | None
    created_at: Timestamp


class PersonRow(Struct, frozen=True):
    id: str
    deactivated_at: Timestamp | None
    has_email: bool
    name: str
    role: Role
    rank: Rank | None
    phone: str
    travels_by_air: bool
    notice_days: int


class AbsenceRow(NamedTuple):
    id: str
    user_id: str
    kind: AbsenceKind
    status: AbsenceStatus
    start_date: date
    end_date: date


def group_assigned_intervals(assignments: Iterable[Presence]) -> dict[str, list[Interval]]:
    intervals = defaultdict(list)
    for row in assignments:
        intervals[row.user_id].append(Interval(row.start, row.end))
    return intervals


def group_approved_absences(
    absences: list[AbsenceRow], time_zone: tzinfo
) -> dict[str, list[Interval]]:
    intervals = defaultdict(list)
    for absence in absences:
        if absence.status == AbsenceStatus.APPROVED:
            interval = get_date_interval(absence.start_date, absence.end_date, time_zone)
            intervals[absence.user_id].append(interval)
    return intervals


def group_unavailable_intervals(
    people: Iterable[PersonRow], absences: list[AbsenceRow], time_zone: tzinfo
) -> dict[str, list[Interval]]:
    """Return, by user id, the approved absences and the time after a deactivation."""
    intervals = group_approved_absences(absences, time_zone)
    for person in people:
        if person.deactivated_at is not None:
            intervals[person.id].append(Interval(person.deactivated_at, float("inf")))
    return intervals
