"""The people who can be planned, in the form that the eligibility rules take."""

from collections import defaultdict
from datetime import timedelta
from typing import Any

from django.db.models import Count, QuerySet
from django.utils import timezone

from core.compiled_queries import CompiledQuery, Query, prefetch_results
from core.roles import Role
from planning.models import Assignment
from planning.reads import queries, rows
from planning.rules.crewing import Presence
from planning.rules.eligibility import Person, Position
from planning.rules.intervals import DayGrid, Interval, Timestamp, get_day_timestamp
from planning.rules.rest import REST_CONTEXT_DAYS

FAMILIARITY_PERIOD = timedelta(days=730)


class Workforce:
    """Active captains and crew, and the office users who sail around `window`."""

    def __init__(self, window: DayGrid, **familiarity_filters: Any) -> None:
        time_zone = window.time_zone
        assignments = queries.query_presences(window.interval.widen(REST_CONTEXT_DAYS)).get_result()
        people_query = queries.query_people()
        absence_query = queries.query_absences(window)
        expiry_query = queries.query_certificate_expiries(time_zone, window.end_date)
        count_query = _query_vessel_counts(**familiarity_filters)
        with prefetch_results(people_query, absence_query, expiry_query, count_query):
            intervals = rows.group_assigned_intervals(assignments)
            adjacent_assignments = _list_adjacent_assignments(assignments, window.interval)
            crew_changes = _group_change_times(adjacent_assignments)
            sailing_captain_ids = {row.user_id for row in assignments if row.is_captain}
        self.rows = people_query.get_result()
        absences = rows.group_approved_absences(absence_query.get_result(), time_zone)
        expiries, vessel_counts = expiry_query.get_result(), count_query.get_result()
        today = timezone.localdate(timezone=time_zone)
        notice_ends = {
            days: get_day_timestamp(today + timedelta(days=days), time_zone)
            for days in {row.notice_days for row in self.rows.values()}
        }
        self.people = [
            Person(
                id=row.id,
                is_captain=row.role == Role.CAPTAIN
                or (row.role == Role.OFFICE and row.id in sailing_captain_ids),
                rank=row.rank,
                notice_days=row.notice_days,
                available_from=notice_ends[row.notice_days] if row.notice_days else 0,
                assignments=intervals.get(row.id, ()),
                absences=absences.get(row.id, ()),
                certificates=expiries.get(row.id, ()),
                vessel_counts=vessel_counts.get(row.id, {}),
                crew_changes=crew_changes.get(row.id, ()),
            )
            for row in self.rows.values()
            if row.deactivated_at is None and (row.role != Role.OFFICE or row.id in intervals)
        ]
        self._leaver_ranks = {
            (row.vessel_id, row.end, row.is_captain): self.rows[row.user_id].rank
            for row in adjacent_assignments
        }

    def build_position(self, vessel_id: str, interval: Interval, is_captain: bool) -> Position:
        """`interval` must lie within the window."""
        leaver_rank = self._leaver_ranks.get((vessel_id, interval.start, is_captain))
        return Position(vessel_id, interval, is_captain, leaver_rank)


def _list_adjacent_assignments(assignments: list[Presence], window: Interval) -> list[Presence]:
    """Return the assignments that start or end in `window`: no other can adjoin a position."""
    start, end = window
    return [row for row in assignments if start <= row.start <= end or start <= row.end <= end]


def _group_change_times(assignments: list[Presence]) -> dict[str, list[tuple[str, Timestamp]]]:
    crew_changes: dict[str, list[tuple[str, Timestamp]]] = defaultdict(list)
    for row in assignments:
        crew_changes[row.user_id] += ((row.vessel_id, row.start), (row.vessel_id, row.end))
    return crew_changes


@CompiledQuery
def _select_vessel_counts(**filters: Any) -> QuerySet[Assignment, Any]:
    assignments = Assignment.objects.filter(**filters)
    return assignments.values_list("user_id", "vessel_id").annotate(assignment_count=Count("*"))


def _query_vessel_counts(**filters: Any) -> Query[dict[str, dict[str, int]]]:
    now = timezone.now()
    query = _select_vessel_counts(end__gt=now - FAMILIARITY_PERIOD, start__lt=now, **filters)
    return query.convert_with(_group_vessel_counts)


def _group_vessel_counts(counts: list[Any]) -> dict[str, dict[str, int]]:
    vessel_counts: dict[str, dict[str, int]] = defaultdict(dict)
    for user_id, vessel_id, count in counts:
        vessel_counts[user_id][vessel_id] = count
    return vessel_counts
