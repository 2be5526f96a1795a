"""Loads plain rows. Ids arrive as text and instants as timestamps, which need no conversion."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import UTC, date, datetime, tzinfo
from functools import lru_cache
from itertools import starmap
from operator import attrgetter
from typing import Any, NamedTuple, TypeVar

from django.db.models import BooleanField, ExpressionWrapper, Max, Model, Q, QuerySet
from msgspec import Struct

from accounts.models import Rank, User
from core.compiled_queries import CompiledQuery
from core.roles import Role
from core.sql_functions import Epoch, IsSet, Text
from fleet.models import Vessel
from planning.models import (
    Absence,
    AbsenceKind,
    AbsenceStatus,
    Assignment,
    Certificate,
    CrewChangeLocation,
    OutOfServicePeriod,
    RoleOnBoard,
)
from planning.rules.crew_changes import AssignmentRow, CrewChangeKey
from planning.rules.crewing import Presence
from planning.rules.eligibility import CertificateExpiry
from planning.rules.intervals import DayGrid, Interval, Timestamp, get_date_interval

ModelT = TypeVar("ModelT", bound=Model)


ROLES_BY_IS_CAPTAIN = {True: RoleOnBoard.CAPTAIN, False: RoleOnBoard.CREW}
PRESENCE_COLUMNS = (
    Epoch("start"),
    Epoch("end"),
    Text("user_id"),
    ExpressionWrapper(Q(role_on_board=RoleOnBoard.CAPTAIN), BooleanField()),
    Text("vessel_id"),
)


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
    last_bunker_at: datetime | None
    bunker_reminder_days: int
    created_at: datetime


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


@CompiledQuery
def _select_vessels(**filters: Any) -> QuerySet[Vessel, Any]:
    vessels = Vessel.objects.filter(archived=False, **filters).order_by("name")
    return vessels.values_list(Text("id"), *VesselRow._fields[1:])


def load_vessels(**filters: Any) -> list[VesselRow]:
    return list(map(VesselRow._make, _select_vessels(**filters)))


@CompiledQuery
def _select_vessel_names() -> QuerySet[Vessel, Any]:
    return Vessel.objects.values_list(Text("id"), "name")


def load_vessel_names() -> dict[str, str]:
    """Return the names by id, including those of archived vessels."""
    return dict(_select_vessel_names())


@CompiledQuery
def _select_people(**filters: Any) -> QuerySet[User, Any]:
    return (
        User.objects.filter(**filters)
        .order_by("name")
        .values_list(
            Text("id"), Epoch("deactivated_at"), IsSet("email"), *PersonRow.__struct_fields__[3:]
        )
    )


def load_people(**filters: Any) -> dict[str, PersonRow]:
    """Return the people by id, in name order."""
    return {row[0]: PersonRow(*row) for row in _select_people(**filters)}


def build_overlap_filters(window: Interval) -> dict[str, datetime]:
    return {"end__gt": to_datetime(window.start), "start__lt": to_datetime(window.end)}


@CompiledQuery
def _select_presences(**filters: Any) -> QuerySet[Assignment, Any]:
    return Assignment.objects.filter(**filters).values_list(*PRESENCE_COLUMNS)


def load_presences(window: Interval, **filters: Any) -> list[Presence]:
    """Like `load_assignments`, with only the columns that coverage and eligibility need."""
    rows = _select_presences(**build_overlap_filters(window), **filters)
    return sorted(starmap(Presence, rows), key=attrgetter("start"))


@CompiledQuery
def _select_assignments(**filters: Any) -> QuerySet[Assignment, Any]:
    return Assignment.objects.filter(**filters).values_list(
        *PRESENCE_COLUMNS, Text("id"), Epoch("updated_at"), IsSet("acknowledged_at")
    )


def load_assignments(window: Interval, **filters: Any) -> list[AssignmentRow]:
    """Return the assignments that overlap `window`, ordered by start."""
    rows = _select_assignments(**build_overlap_filters(window), **filters)
    return sorted(starmap(AssignmentRow, rows), key=attrgetter("start"))


@CompiledQuery
def _select_absences(**filters: Any) -> QuerySet[Absence, Any]:
    return (
        Absence.objects.filter(
            status__in=[AbsenceStatus.REQUESTED, AbsenceStatus.APPROVED], **filters
        )
        .order_by("start_date")
        .values_list(Text("id"), Text("user_id"), *AbsenceRow._fields[2:])
    )


def load_absences(grid: DayGrid, **filters: Any) -> list[AbsenceRow]:
    """Return the requested and approved absences that overlap `grid`."""
    rows = _select_absences(end_date__gte=grid.start_date, start_date__lte=grid.end_date, **filters)
    return list(map(AbsenceRow._make, rows))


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


@CompiledQuery
def _select_out_of_service_periods(**filters: Any) -> QuerySet[OutOfServicePeriod, Any]:
    periods = OutOfServicePeriod.objects.filter(**filters)
    return periods.values_list(Text("vessel_id"), "start_date", "end_date")


def load_out_of_service_intervals(grid: DayGrid) -> dict[str, list[Interval]]:
    """Return the out-of-service intervals that overlap `grid`, by vessel id."""
    rows = _select_out_of_service_periods(
        end_date__gte=grid.start_date, start_date__lte=grid.end_date
    )
    intervals = defaultdict(list)
    for vessel_id, start_date, end_date in rows:
        intervals[vessel_id].append(get_date_interval(start_date, end_date, grid.time_zone))
    return intervals


@CompiledQuery
def _select_last_expiries(expires_before: date, **filters: Any) -> QuerySet[Certificate, Any]:
    return (
        Certificate.objects.filter(**filters)
        .values_list(Text("user_id"), "kind", "name")
        .annotate(last_day=Max("expires_on"))
        .filter(last_day__lt=expires_before)
        .order_by("last_day")
    )


def load_certificate_expiries(
    time_zone: tzinfo, expires_before: date = date.max, **filters: Any
) -> dict[str, list[CertificateExpiry]]:
    """Return the latest expiry of each certificate by user id, if it precedes `expires_before`."""
    rows = _select_last_expiries(expires_before=expires_before, **filters)
    expiries = defaultdict(list)
    for user_id, kind, _, last_day in rows:
        valid_until = get_date_interval(last_day, last_day, time_zone).end
        expiries[user_id].append(CertificateExpiry(kind, last_day, valid_until))
    return expiries


@CompiledQuery
def _select_locations(**filters: Any) -> QuerySet[CrewChangeLocation, Any]:
    locations = CrewChangeLocation.objects.filter(**filters)
    return locations.values_list("date", Text("vessel_id"), "location")


def load_locations(grid: DayGrid, **filters: Any) -> dict[CrewChangeKey, str]:
    rows = _select_locations(date__gte=grid.start_date, date__lte=grid.end_date, **filters)
    return {CrewChangeKey(day, vessel_id): location for day, vessel_id, location in rows}
