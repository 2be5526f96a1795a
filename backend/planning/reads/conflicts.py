"""Finds the assignment or absence that keeps a person from a new assignment."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime, tzinfo
from enum import StrEnum
from typing import Any, NamedTuple, TypedDict
from uuid import UUID

from planning.models import AbsenceKind, AbsenceStatus
from planning.reads import queries, rows
from planning.rules.intervals import DayGrid, Interval, get_date_interval


class ConflictCode(StrEnum):
    ASSIGNMENT_OVERLAP = "assignment_overlap"
    ABSENCE_OVERLAP = "absence_overlap"


class ConflictPayload(TypedDict):
    """The existing assignment or absence. An absence ends at midnight after its last day."""

    code: ConflictCode
    user_name: str
    vessel_name: str | None
    absence_kind: AbsenceKind | None
    start: datetime
    end: datetime


class Commitment(NamedTuple):
    interval: Interval
    vessel_name: str | None = None
    absence_kind: AbsenceKind | None = None


class Commitments:
    """The assignments and approved absences within `window`, by user."""

    def __init__(
        self, window: Interval, time_zone: tzinfo, excluded_ids: Iterable[UUID], **filters: Any
    ) -> None:
        self._by_user: dict[str, list[Commitment]] = defaultdict(list)
        vessel_names = queries.query_vessel_names().get_result()
        excluded = set(map(str, excluded_ids))
        for row in queries.query_assignments(window, **filters).get_result():
            if row.id not in excluded:
                self.add_assignment(row.user_id, row.interval, vessel_names[row.vessel_id])
        for absence in queries.query_absences(
            DayGrid.from_interval(window, time_zone), **filters
        ).get_result():
            if absence.status == AbsenceStatus.APPROVED:
                interval = get_date_interval(absence.start_date, absence.end_date, time_zone)
                self._by_user[absence.user_id].append(Commitment(interval, None, absence.kind))

    def add_assignment(self, user_id: str, interval: Interval, vessel_name: str) -> None:
        self._by_user[user_id].append(Commitment(interval, vessel_name))

    def find_overlap(
        self, user_id: str, user_name: str, intervals: Sequence[Interval]
    ) -> ConflictPayload | None:
        for interval, vessel_name, absence_kind in self._by_user.get(user_id, ()):
            if any(map(interval.overlaps, intervals)):
                is_absence = absence_kind is not None
                return {
                    "code": ConflictCode.ABSENCE_OVERLAP
                    if is_absence
                    else ConflictCode.ASSIGNMENT_OVERLAP,
                    "user_name": user_name,
                    "vessel_name": vessel_name,
                    "absence_kind": absence_kind,
                    "start": rows.to_datetime(interval.start),
                    "end": rows.to_datetime(interval.end),
                }
        return None
