"""Rest and certificate warnings on saved assignments."""

from collections.abc import Mapping
from datetime import date, datetime, tzinfo
from typing import Any, TypedDict

from django.db.models import QuerySet
from django.utils import timezone

from core.compiled_queries import CompiledQuery
from planning.models import Assignment, CertificateKind
from planning.reads import queries, rows
from planning.rules.crew_changes import AssignmentRow
from planning.rules.eligibility import Person, Reason, ReasonCode, iterate_warnings
from planning.rules.intervals import DayGrid, get_local_date, get_span
from planning.rules.rest import REST_CONTEXT_DAYS


class ReasonPayload(TypedDict):
    code: ReasonCode
    is_warning: bool
    count: int | None
    required_count: int | None
    certificate_kind: CertificateKind | None
    expires_on: date | None


class AssignmentWarningPayload(TypedDict):
    assignment_id: str
    user_id: str
    user_name: str
    start: datetime
    end: datetime
    reason: ReasonPayload


def describe_reason(reason: Reason) -> ReasonPayload:
    kind = reason.certificate_kind
    return {
        "code": reason.code,
        "is_warning": reason.is_warning,
        "count": reason.count,
        "required_count": reason.required_count,
        "certificate_kind": CertificateKind(kind) if kind else None,
        "expires_on": reason.expires_on,
    }


@CompiledQuery
def _select_dismissed_codes(ids: list[str]) -> QuerySet[Assignment, Any]:
    return Assignment.objects.filter(id__any=ids).values_list("id", "dismissed_warnings")


def list_assignment_warnings(
    people: Mapping[str, rows.PersonRow], window: DayGrid, vessel_id: str | None = None
) -> list[AssignmentWarningPayload]:
    """Return the undismissed warnings on the unfinished assignments of `people` in `window`."""
    found = _find_warnings(list(people), window, vessel_id)
    if not found:
        return []
    dismissed_codes = dict(_select_dismissed_codes(ids=[row.id for row, _ in found]).get_result())
    return [
        {
            "assignment_id": row.id,
            "user_id": row.user_id,
            "user_name": people[row.user_id].name,
            "start": rows.to_datetime(row.start),
            "end": rows.to_datetime(row.end),
            "reason": describe_reason(reason),
        }
        for row, reason in found
        if reason.code not in dismissed_codes.get(row.id, ())
    ]


def list_warning_reasons(assignment: Assignment, time_zone: tzinfo) -> list[ReasonPayload]:
    """Return the undismissed warnings on `assignment`, unless it has finished."""
    window = DayGrid.from_interval(assignment.interval, time_zone)
    return [
        describe_reason(reason)
        for row, reason in _find_warnings([str(assignment.user_id)], window)
        if row.id == str(assignment.id) and reason.code not in assignment.dismissed_warnings
    ]


def _find_warnings(
    user_ids: list[str], window: DayGrid, vessel_id: str | None = None
) -> list[tuple[AssignmentRow, Reason]]:
    context = queries.query_assignments(
        window.interval.widen(REST_CONTEXT_DAYS), user_id__any=user_ids
    ).get_result()
    now = timezone.now().timestamp()
    assignments = [
        row
        for row in context
        if row.end > now
        and vessel_id in (None, row.vessel_id)
        and window.interval.overlaps(row.interval)
    ]
    if not assignments:
        return []

    intervals = rows.group_assigned_intervals(context)
    last_date = get_local_date(get_span(row.interval for row in assignments).end, window.time_zone)
    expiries = queries.query_certificate_expiries(
        window.time_zone, last_date, user_id__any=user_ids
    ).get_result()
    return [
        (row, reason)
        for row in assignments
        for reason in iterate_warnings(
            Person(
                row.user_id, assignments=intervals[row.user_id], certificates=expiries[row.user_id]
            ),
            row.interval,
        )
    ]
