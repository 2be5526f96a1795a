"""Day-by-day coverage of one vessel."""

from collections.abc import Iterable, Sequence
from datetime import date
from enum import StrEnum
from itertools import accumulate
from operator import attrgetter
from typing import NamedTuple, TypedDict

from msgspec.structs import replace

from core.rendering import RowPayload
from planning.rules.crewing import Crewing, Presence, Shortage, find_shortages
from planning.rules.intervals import DayGrid, Interval, iterate_runs, merge_intervals


class CoverageKind(StrEnum):
    NO_CAPTAIN = "no_captain"
    UNDERSTAFFED = "understaffed"
    HANDOVER_GAP = "handover_gap"
    NO_ADN = "no_adn"
    OUT_OF_SERVICE = "out_of_service"


class CoverageRange(RowPayload):
    kind: CoverageKind
    start_date: date
    end_date: date
    missing_count: int


class CoverageDay(TypedDict):
    date: date
    crew_count: int
    warnings: list[CoverageKind]


class Coverage(NamedTuple):
    grid: DayGrid
    shortages: list[Shortage]
    # For each kind that occurs, the number of people missing by day index, in ascending order.
    missing_counts: dict[CoverageKind, dict[int, int]]

    def get_day_indexes(self, *kinds: CoverageKind) -> set[int]:
        return set().union(*[self.missing_counts.get(kind, ()) for kind in kinds])


def count_people_per_day(presences: Iterable[Presence], grid: DayGrid) -> list[int]:
    """Count each person once for every day they overlap. `presences` is sorted by start."""
    changes = [0] * (grid.day_count + 1)
    counted_until: dict[str, int] = {}
    for item in presences:
        days = grid.get_day_indexes(item.start, item.end)
        first_index = max(days.start, counted_until.get(item.user_id, 0))
        if first_index < days.stop:
            changes[first_index] += 1
            changes[days.stop] -= 1
            counted_until[item.user_id] = days.stop
    return list(accumulate(changes[:-1]))


def compute_coverage(crewing: Crewing, grid: DayGrid, focus: Interval | None = None) -> Coverage:
    """Apply the day rule, the handover rule and the ADN rule to every day of `grid`.

    The handover rule depends on adjacent days, so pass a grid one day wider on both sides than
    the days to report. With `focus`, only the days and gaps that overlap it are sure to be found.
    """
    out_of_service_days = {
        index for interval in crewing.out_of_service for index in grid.get_day_indexes(*interval)
    }

    def find_missing(presences: Iterable[Presence], minimum: int, days: range) -> dict[int, int]:
        start, end = grid.boundaries[days.start], grid.boundaries[days.stop]
        overlapping = [item for item in presences if item.start < end and item.end > start]
        counts = count_people_per_day(overlapping, grid)
        return {
            index: minimum - counts[index]
            for index in days
            if counts[index] < minimum and index not in out_of_service_days
        }

    missing_counts = {}
    shortages = find_shortages(crewing, grid.interval, focus or grid.interval)
    # A day can fail only if it contains a shortage, which most vessels do not have.
    if shortages:
        days = grid.get_day_indexes(shortages[0].start, shortages[-1].end)
        captains = (presence for presence in crewing.presences if presence.is_captain)
        has_captain_shortage = any(shortage.captain_count for shortage in shortages)
        no_captain = (
            find_missing(captains, crewing.min_captains, days) if has_captain_shortage else {}
        )
        understaffed = find_missing(crewing.presences, crewing.min_crew, days)
        excluded_days = out_of_service_days.union(no_captain, understaffed)
        handover_days = _find_handover_days(shortages, excluded_days, grid, crewing.elapsed_today)
        missing_counts = {
            CoverageKind.UNDERSTAFFED: understaffed,
            CoverageKind.NO_CAPTAIN: no_captain,
            CoverageKind.HANDOVER_GAP: dict.fromkeys(handover_days, 0),
        }
    if crewing.requires_adn:
        missing_counts[CoverageKind.NO_ADN] = find_missing(
            _get_adn_presences(crewing), 1, range(grid.day_count)
        )
    if out_of_service_days:
        missing_counts[CoverageKind.OUT_OF_SERVICE] = dict.fromkeys(sorted(out_of_service_days), 0)
    return Coverage(grid, shortages, missing_counts)


def _get_adn_presences(crewing: Crewing) -> list[Presence]:
    return [
        replace(item, end=min(item.end, crewing.adn_expiries[item.user_id]))
        for item in crewing.presences
        if item.start < crewing.adn_expiries.get(item.user_id, item.start)
    ]


def _find_handover_days(
    shortages: Sequence[Shortage], excluded_days: set[int], grid: DayGrid, elapsed_today: Interval
) -> list[int]:
    """Return the days that pass the day rule although they contain a shortage of their own."""
    indexes: list[int] = []
    for period in merge_intervals(Interval(item.start, item.end) for item in shortages):
        if elapsed_today.start < period.end <= elapsed_today.end:
            continue
        days = grid.get_day_indexes(*period)
        if excluded_days.isdisjoint(days):
            indexes.extend(days)
        else:
            indexes.extend(
                index
                for index in days
                if index not in excluded_days
                and period.start <= grid.boundaries[index]
                and grid.boundaries[index + 1] <= period.end
            )
    return indexes


def list_coverage_ranges(coverage: Coverage, window: DayGrid) -> list[CoverageRange]:
    """Return the runs of days of each kind within `window`, ordered by start date."""
    if not coverage.missing_counts:
        return []
    visible_days = coverage.grid.get_day_indexes(*window.interval)
    ranges = [
        CoverageRange(
            kind=kind,
            start_date=coverage.grid.dates[run[0]],
            end_date=coverage.grid.dates[run[-1]],
            missing_count=max([counts[index] for index in run]),
        )
        for kind, counts in coverage.missing_counts.items()
        if counts
        for run in iterate_runs([index for index in counts if index in visible_days])
    ]
    return sorted(ranges, key=attrgetter("start_date"))


def list_coverage_days(crewing: Crewing, window: DayGrid) -> list[CoverageDay]:
    coverage = compute_coverage(crewing, window.extend(1, 1))
    crew_counts = count_people_per_day(crewing.presences, coverage.grid)
    return [
        CoverageDay(
            date=coverage.grid.dates[index],
            crew_count=crew_counts[index],
            warnings=[
                kind
                for kind, counts in coverage.missing_counts.items()
                if index in counts and kind != CoverageKind.OUT_OF_SERVICE
            ],
        )
        for index in coverage.grid.get_day_indexes(*window.interval)
    ]
