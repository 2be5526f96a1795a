"""Crew changes: the people who leave and board one vessel on one local day."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import date, tzinfo
from typing import Generic, TypeAlias, TypeVar

from msgspec import Struct, field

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
# A leaver and the joiner who takes over.
Relief: TypeAlias = tuple[AssignmentRow, AssignmentRow]


class CrewChangeKey(Struct, frozen=True):
    date: date
    vessel_id: str


class CrewChange(Struct, Generic[RowT]):
    leavers: list[RowT] = field(default_factory=list)
    joiners: list[RowT] = field(default_factory=list)


def group_crew_changes(
    assignments: Iterable[RowT], window: Interval, time_zone: tzinfo
) -> dict[CrewChangeKey, CrewChange[RowT]]:
    """Group the starts and ends within `window` by day and vessel.

    A person whose next assignment on the vessel starts as the previous one ends stays on board.
    """
    rows = list(assignments)
    start, end = window
    joiners = {
        (row.vessel_id, row.user_id, row.start): row for row in rows if start <= row.start < end
    }
    leavers = {(row.vessel_id, row.user_id, row.end): row for row in rows if start <= row.end < end}
    for key in joiners.keys() & leavers.keys():
        del joiners[key], leavers[key]

    changes: dict[CrewChangeKey, CrewChange[RowT]] = defaultdict(CrewChange)
    for row in joiners.values():
        day = get_local_date(row.start, time_zone)
        changes[CrewChangeKey(day, row.vessel_id)].joiners.append(row)
    for row in leavers.values():
        day = get_local_date(row.end, time_zone)
        changes[CrewChangeKey(day, row.vessel_id)].leavers.append(row)
    return dict(changes)


def pair_reliefs(
    change: CrewChange[AssignmentRow], ranks: Mapping[str, str | None]
) -> list[Relief]:
    """Pair leavers with joiners of the same role, preferring equal ranks and then close times."""
    options = [
        (leaver, joiner)
        for leaver in change.leavers
        for joiner in change.joiners
        if leaver.is_captain == joiner.is_captain and leaver.user_id != joiner.user_id
    ]
    if len(options) <= 1:
        return options

    def get_sort_key(option: Relief) -> tuple[bool, float, Relief]:
        leaver, joiner = option
        has_other_rank = ranks[leaver.user_id] != ranks[joiner.user_id]
        return has_other_rank, abs(joiner.start - leaver.end), option

    reliefs: list[Relief] = []
    for leaver, joiner in sorted(options, key=get_sort_key):
        if all(leaver is not other[0] and joiner is not other[1] for other in reliefs):
            reliefs.append((leaver, joiner))
    return reliefs
