"""The queries for the rows of the plan."""

from collections import defaultdict
from datetime import date, datetime, tzinfo
from itertools import starmap
from operator import attrgetter
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import BooleanField, ExpressionWrapper, Max, Q, QuerySet

from accounts.models import User
from core.compiled_queries import CompiledQuery, Query
from core.sql_functions import Epoch, IsSet
from fleet.models import Vessel
from planning.models import (
    Absence,
    AbsenceStatus,
    Assignment,
    Certificate,
    CrewChangeLocation,
    OutOfServicePeriod,
    RoleOnBoard,
)
from planning.reads.rows import AbsenceRow, PersonRow, VesselRow, to_datetime
from planning.rules.crew_changes import AssignmentRow, CrewChangeKey
from planning.rules.crewing import Presence
from planning.rules.eligibility import CertificateExpiry
from planning.rules.flights import Flight
from planning.rules.intervals import DayGrid, Interval, get_date_interval

PRESENCE_COLUMNS = (
    Epoch("start"),
    Epoch("end"),
    "user_id",
    ExpressionWrapper(Q(role_on_board=RoleOnBoard.CAPTAIN), BooleanField()),
    "vessel_id",
)


@CompiledQuery
def _select_vessels(**filters: Any) -> QuerySet[Vessel, Any]:
    vessels = Vessel.objects.filter(archived=False, **filters).order_by("name")
    return vessels.values_list(
        *VesselRow._fields[:-2], Epoch("last_bunker_at"), Epoch("created_at")
    )


def query_vessels(**filters: Any) -> Query[list[VesselRow]]:
    return _select_vessels(**filters).convert_with(lambda rows: list(map(VesselRow._make, rows)))


@CompiledQuery
def _select_vessel_names() -> QuerySet[Vessel, Any]:
    return Vessel.objects.values_list("id", "name")


def query_vessel_names() -> Query[dict[str, str]]:
    """Return the names by id, including those of archived vessels."""
    return _select_vessel_names().convert_with(dict)


@CompiledQuery
def _select_people(**filters: Any) -> QuerySet[User, Any]:
    return (
        User.objects.filter(**filters)
        .order_by("name")
        .values_list(
            "id", Epoch("deactivated_at"), IsSet("email"), *PersonRow.__struct_fields__[3:]
        )
    )


def query_people(**filters: Any) -> Query[dict[str, PersonRow]]:
    """Return the people by id, in name order."""
    return _select_people(**filters).convert_with(
        lambda rows: {row[0]: PersonRow(*row) for row in rows}
    )


def _build_overlap_filters(window: Interval) -> dict[str, datetime]:
    return {"end__gt": to_datetime(window.start), "start__lt": to_datetime(window.end)}


@CompiledQuery
def _select_presences(**filters: Any) -> QuerySet[Assignment, Any]:
    return Assignment.objects.filter(**filters).values_list(*PRESENCE_COLUMNS)


def query_presences(window: Interval, **filters: Any) -> Query[list[Presence]]:
    """Like `query_assignments`, with only the columns that coverage and eligibility need."""
    query = _select_presences(**_build_overlap_filters(window), **filters)
    return query.convert_with(lambda rows: sorted(starmap(Presence, rows), key=attrgetter("start")))


@CompiledQuery
def _select_assignments(**filters: Any) -> QuerySet[Assignment, Any]:
    return Assignment.objects.filter(**filters).values_list(
        *PRESENCE_COLUMNS, "id", Epoch("updated_at"), IsSet("acknowledged_at")
    )


def query_assignments(window: Interval, **filters: Any) -> Query[list[AssignmentRow]]:
    """Return the assignments that overlap `window`, ordered by start."""
    query = _select_assignments(**_build_overlap_filters(window), **filters)
    return query.convert_with(
        lambda rows: sorted(starmap(AssignmentRow, rows), key=attrgetter("start"))
    )


@CompiledQuery
def _select_absences(**filters: Any) -> QuerySet[Absence, Any]:
    return (
        Absence.objects.filter(
            status__in=[AbsenceStatus.REQUESTED, AbsenceStatus.APPROVED], **filters
        )
        .order_by("start_date")
        .values_list(*AbsenceRow._fields)
    )


def query_absences(grid: DayGrid, **filters: Any) -> Query[list[AbsenceRow]]:
    """Return the requested and approved absences that overlap `grid`."""
    query = _select_absences(
        end_date__gte=grid.start_date, start_date__lte=grid.end_date, **filters
    )
    return query.convert_with(lambda rows: list(map(AbsenceRow._make, rows)))


@CompiledQuery
def _select_out_of_service_periods(**filters: Any) -> QuerySet[OutOfServicePeriod, Any]:
    periods = OutOfServicePeriod.objects.filter(**filters)
    return periods.values_list("vessel_id", "start_date", "end_date")


def query_out_of_service_intervals(grid: DayGrid) -> Query[dict[str, list[Interval]]]:
    """Return the out-of-service intervals that overlap `grid`, by vessel id."""

    def group_intervals(rows: list[Any]) -> dict[str, list[Interval]]:
        intervals = defaultdict(list)
        for vessel_id, start_date, end_date in rows:
            intervals[vessel_id].append(get_date_interval(start_date, end_date, grid.time_zone))
        return intervals

    return _select_out_of_service_periods(
        end_date__gte=grid.start_date, start_date__lte=grid.end_date
    ).convert_with(group_intervals)


@CompiledQuery
def _select_last_expiries(expires_before: date, **filters: Any) -> QuerySet[Certificate, Any]:
    return (
        Certificate.objects.filter(**filters)
        .values_list("user_id", "kind", "name")
        .annotate(last_day=Max("expires_on"))
        .filter(last_day__lt=expires_before)
        .order_by("last_day")
    )


def query_certificate_expiries(
    time_zone: tzinfo, expires_before: date = date.max, **filters: Any
) -> Query[dict[str, list[CertificateExpiry]]]:
    """Return the latest expiry of each certificate by user id, if it precedes `expires_before`."""

    def group_expiries(rows: list[Any]) -> dict[str, list[CertificateExpiry]]:
        expiries = defaultdict(list)
        for user_id, kind, _, last_day in rows:
            valid_until = get_date_interval(last_day, last_day, time_zone).end
            expiries[user_id].append(CertificateExpiry(kind, last_day, valid_until))
        return expiries

    query = _select_last_expiries(expires_before=expires_before, **filters)
    return query.convert_with(group_expiries)


@CompiledQuery
def _select_locations(**filters: Any) -> QuerySet[CrewChangeLocation, Any]:
    locations = CrewChangeLocation.objects.filter(**filters)
    return locations.values_list("date", "vessel_id", "location")


def query_locations(grid: DayGrid, **filters: Any) -> Query[dict[CrewChangeKey, str]]:
    query = _select_locations(date__gte=grid.start_date, date__lte=grid.end_date, **filters)
    return query.convert_with(
        lambda rows: {CrewChangeKey(day, vessel_id): location for day, vessel_id, location in rows}
    )


@CompiledQuery
def _select_flights(**assignment_filters: Any) -> QuerySet[Any, Any]:
    """An array keeps PostgreSQL from hashing every ticket of the company, as a join would."""
    assignment_ids = ArraySubquery(Assignment.objects.filter(**assignment_filters).values("id"))
    tickets: QuerySet[Any] = Assignment.tickets.field.model._default_manager.all()
    return tickets.filter(assignment_id__any=assignment_ids, status="confirmed").values_list(
        Epoch("depart_at"),
        Epoch("arrive_at"),
        "assignment_id",
        "user_id",
        "passenger_name",
        "is_inbound",
        "flight_no",
    )


def query_flights(window: Interval, **assignment_filters: Any) -> Query[dict[str, list[Flight]]]:
    """Return the confirmed flights of the assignments that touch `window`, by assignment id."""

    def group_flights(rows: list[Any]) -> dict[str, list[Flight]]:
        flights = defaultdict(list)
        # The first column is the departure, which is faster to sort here than in PostgreSQL.
        for depart_at, arrive_at, assignment_id, user_id, name, is_inbound, number in sorted(rows):
            flight = Flight(user_id, name, is_inbound, depart_at, arrive_at, number)
            flights[assignment_id].append(flight)
        return flights

    return _select_flights(
        end__gte=to_datetime(window.start), start__lt=to_datetime(window.end), **assignment_filters
    ).convert_with(group_flights)
