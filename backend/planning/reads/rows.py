"""Loads plain rows. Ids arrive as text and instants as timestamps, which need no conversion.

Rows are sorted here unless the order depends on a collation: with `order_by`, Django hashes every
selected expression, which takes longer than the sort.
"""

from collections import defaultdict
from collections.abc import Iterable
from datetime import UTC, date, datetime, tzinfo
from functools import lru_cache
from operator import attrgetter, itemgetter
from typing import Any, NamedTuple, TypeVar

from django.db.models import (
    BooleanField,
    FloatField,
    Func,
    Lookup,
    Max,
    Model,
    QuerySet,
    TextField,
)

from accounts.models import Rank, User
from core.roles import Role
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


class Epoch(Func):
    template = "date_part('epoch', %(expressions)s)"
    output_field = FloatField()

    def get_db_converters(self, connection: Any) -> list[Any]:
        """The driver returns a float already; Django would convert every value again."""
        return []


class Text(Func):
    template = "%(expressions)s::text"
    output_field = TextField()


class IsSet(Func):
    template = "(%(expressions)s IS NOT NULL)"
    output_field = BooleanField()


class IsCaptain(Func):
    template = f"(%(expressions)s = '{RoleOnBoard.CAPTAIN}')"
    output_field = BooleanField()


class InArray(Lookup):  # type: ignore[type-arg]
    """Unlike an `IN` subquery, PostgreSQL cannot turn this into a hash join over a whole table."""

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, list[Any]]:
        value_sql, value_params = self.process_lhs(compiler, connection)
        array_sql, array_params = self.process_rhs(compiler, connection)
        return f"{value_sql} = ANY({array_sql})", [*value_params, *array_params]


def select_related_fields(records: QuerySet[ModelT], *paths: str) -> QuerySet[ModelT]:
    """Join the related records, but load only the fields in `paths`, such as "user__name"."""
    own_fields = [field.name for field in records.model._meta.fields]
    relations = {path.split("__")[0] for path in paths}
    return records.select_related(*relations).only(*own_fields, *paths)


@lru_cache(maxsize=4096)
def to_datetime(timestamp: Timestamp) -> datetime:
    return datetime.fromtimestamp(timestamp, UTC)


def to_role_on_board(is_captain: bool) -> RoleOnBoard:
    return RoleOnBoard.CAPTAIN if is_captain else RoleOnBoard.CREW


class VesselRow(NamedTuple):
    id: str
    name: str
    min_crew: int
    min_captains: int
    requires_adn: bool
    last_bunker_at: datetime | None
    bunker_reminder_days: int
    created_at: datetime


class PersonRow(NamedTuple):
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


def load_vessels(**filters: Any) -> list[VesselRow]:
    vessels = Vessel.objects.filter(archived=False, **filters).order_by("name")
    return list(map(VesselRow._make, vessels.values_list(Text("id"), *VesselRow._fields[1:])))


def load_vessel_names() -> dict[str, str]:
    """Return the names by id, including those of archived vessels."""
    return dict(Vessel.objects.values_list(Text("id"), "name"))


def load_people(**filters: Any) -> dict[str, PersonRow]:
    """Return the people by id, in name order."""
    rows = (
        User.objects.filter(**filters)
        .order_by("name")
        .values_list(Text("id"), Epoch("deactivated_at"), IsSet("email"), *PersonRow._fields[3:])
    )
    return {row[0]: PersonRow._make(row) for row in rows}


def load_presences(window: Interval, **filters: Any) -> list[Presence]:
    """Like `load_assignments`, with only the columns that coverage and eligibility need."""
    return list(map(Presence._make, _select_assignments(window, filters)))


def load_assignments(window: Interval, **filters: Any) -> list[AssignmentRow]:
    """Return the assignments that overlap `window`, ordered by start."""
    columns = (Text("id"), Epoch("updated_at"), IsSet("acknowledged_at"))
    return list(map(AssignmentRow._make, _select_assignments(window, filters, *columns)))


def _select_assignments(window: Interval, filters: dict[str, Any], *columns: Func) -> list[Any]:
    assignments = Assignment.objects.filter(
        end__gt=to_datetime(window.start), start__lt=to_datetime(window.end), **filters
    )
    rows = assignments.values_list(
        Epoch("start"),
        Epoch("end"),
        Text("user_id"),
        IsCaptain("role_on_board"),
        Text("vessel_id"),
        *columns,
    )
    return sorted(rows, key=itemgetter(0))


def load_absences(grid: DayGrid, **filters: Any) -> list[AbsenceRow]:
    """Return the requested and approved absences that overlap `grid`."""
    rows = Absence.objects.filter(
        end_date__gte=grid.start_date,
        start_date__lte=grid.end_date,
        status__in=[AbsenceStatus.REQUESTED, AbsenceStatus.APPROVED],
        **filters,
    ).values_list(Text("id"), Text("user_id"), *AbsenceRow._fields[2:])
    return sorted(map(AbsenceRow._make, rows), key=attrgetter("start_date"))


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


def load_out_of_service_intervals(grid: DayGrid) -> dict[str, list[Interval]]:
    """Return the out-of-service intervals that overlap `grid`, by vessel id."""
    rows = OutOfServicePeriod.objects.filter(
        end_date__gte=grid.start_date, start_date__lte=grid.end_date
    ).values_list(Text("vessel_id"), "start_date", "end_date")
    intervals = defaultdict(list)
    for vessel_id, start_date, end_date in rows:
        intervals[vessel_id].append(get_date_interval(start_date, end_date, grid.time_zone))
    return intervals


def load_certificate_expiries(
    time_zone: tzinfo, expires_before: date = date.max, **filters: Any
) -> dict[str, list[CertificateExpiry]]:
    """Return the latest expiry of each certificate by user id, if it precedes `expires_before`."""
    rows = (
        Certificate.objects.filter(**filters)
        .values_list(Text("user_id"), "kind", "name")
        .annotate(last_day=Max("expires_on"))
        .filter(last_day__lt=expires_before)
    )
    expiries = defaultdict(list)
    for user_id, kind, _, last_day in sorted(rows, key=itemgetter(3)):
        valid_until = get_date_interval(last_day, last_day, time_zone).end
        expiries[user_id].append(CertificateExpiry(kind, last_day, valid_until))
    return expiries


def load_locations(grid: DayGrid, **filters: Any) -> dict[CrewChangeKey, str]:
    rows = CrewChangeLocation.objects.filter(
        date__range=(grid.start_date, grid.end_date), **filters
    ).values_list("date", Text("vessel_id"), "location")
    return {CrewChangeKey(day, vessel_id): location for day, vessel_id, location in rows}
