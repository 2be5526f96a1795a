"""Vacant positions with their exact start, end and role."""

from collections.abc import Iterator, Sequence
from operator import attrgetter
from typing import NamedTuple

from planning.rules.coverage import Coverage, CoverageKind
from planning.rules.crewing import Shortage
from planning.rules.intervals import Interval, Timestamp, merge_intervals, subtract_intervals


class Gap(NamedTuple):
    """One vacant position: two people missing at the same time are two gaps."""

    start: Timestamp
    end: Timestamp
    is_captain: bool
    # True if every day of the gap passes the day rule.
    is_handover: bool = False

    @property
    def interval(self) -> Interval:
        return Interval(self.start, self.end)


def find_gaps(
    coverage: Coverage, out_of_service: Sequence[Interval], window: Interval
) -> list[Gap]:
    """Return the gaps that cause a warning, clipped to `window` and ordered by start."""
    if not coverage.shortages:
        return []
    failing_days = coverage.get_day_indexes(CoverageKind.UNDERSTAFFED, CoverageKind.NO_CAPTAIN)
    warning_days = failing_days | coverage.get_day_indexes(CoverageKind.HANDOVER_GAP)

    gaps = []
    for is_captain in (True, False):
        for vacancy in _iterate_vacancies(coverage.shortages, is_captain):
            clipped = Interval(max(vacancy.start, window.start), min(vacancy.end, window.end))
            for start, end in subtract_intervals(clipped, out_of_service):
                days = coverage.grid.get_day_indexes(start, end)
                if not warning_days.isdisjoint(days):
                    gaps.append(Gap(start, end, is_captain, failing_days.isdisjoint(days)))
    return sorted(gaps, key=attrgetter("start"))


def _iterate_vacancies(shortages: Sequence[Shortage], is_captain: bool) -> Iterator[Interval]:
    """Yield the maximal intervals with at least one vacancy of the role, then two, and so on."""
    if is_captain:
        counts = [item.missing_captain_count for item in shortages]
    else:
        # A captain also counts towards the minimum crew.
        counts = [
            item.missing_person_count - max(item.missing_captain_count, 0) for item in shortages
        ]
    for level in range(max(counts)):
        yield from merge_intervals(
            [
                (item.start, item.end)
                for item, count in zip(shortages, counts, strict=True)
                if count > level
            ]
        )
