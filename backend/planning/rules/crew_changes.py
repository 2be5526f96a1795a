"""Crew changes: the people who leave and board one vessel on one local day."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from datetime import date, tzinfo
from typing import Generic, NamedTuple, TypeVar

from planning.rules.crewing import Presence
from planning.rules.intervals import Interval, Timestamp, get_local_date


class AssignmentRow(Presence, frozen=True):
    id: str
    updated_at: Timestamp
    is_acknowledged: bool

    @property
    def interval(self) -> Interval:
        return Interval(self.start, self.end)


RowT = TypeVar("RowT", bound=Presence)


class CrewChangeKey(NamedTuple):
    date: date
    vessel_id: str


@dataclass(slots=True)
class CrewChange(Generic[RowT]):
    leavers: list[RowT] = field(default_factory=list)
    joiners: list[RowT] = field(default_factory=list)


def group_crew_changes(
    assignments: Iterable[RowT], window: Interval, time_zone: tzinfo
) -> dict[CrewChangeKey, CrewChange[RowT]]:
    """Group the starts and ends within `window` by day and vessel, in date order.

    A person whose next assignment on the vessel starts as the previous one ends stays on board.
    """
    rows = list(assignments)
    starts = {(row.vessel_id, row.user_id, row.start) for row in rows}
    ends = {(row.vessel_id, row.user_id, row.end) for row in rows}
    changes: dict[CrewChangeKey, CrewChange[RowT]] = defaultdict(CrewChange)

    def is_change(row: RowT, time: Timestamp) -> bool:
        key = (row.vessel_id, row.user_id, time)
        return window.start <= time < window.end and not (key in starts and key in ends)

    def get_change(row: RowT, time: Timestamp) -> CrewChange[RowT]:
        return changes[CrewChangeKey(get_local_date(time, time_zone), row.vessel_id)]

    for row in rows:
        if is_change(row, row.start):
            get_change(row, row.start).joiners.append(row)
        if is_change(row, row.end):
            get_change(row, row.end).leavers.append(row)
    return dict(sorted(changes.items()))


def pair_reliefs(
    change: CrewChange[AssignmentRow], ranks: Mapping[str, str | None]
) -> dict[AssignmentRow, AssignmentRow]:
    """Map leavers to joiners of the same role, preferring equal ranks and then close times."""
    options = sorted(
        (
            ranks[leaver.user_id] != ranks[joiner.user_id],
            abs(joiner.start - leaver.end),
            leaver,
            joiner,
        )
        for leaver in change.leavers
        for joiner in change.joiners
        if leaver.is_captain == joiner.is_captain and leaver.user_id != joiner.user_id
    )
    pairs: dict[AssignmentRow, AssignmentRow] = {}
    for *_, leaver, joiner in options:
        if leaver not in pairs and joiner not in pairs.values():
            pairs[leaver] = joiner
    return pairs
