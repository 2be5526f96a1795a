"""Day-by-day coverage of one vessel."""

from collections.abc import Iterable, Sequence
from datetime import date
from enum import StrEnum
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


def compute_coverage(
    crewing: Crewing, grid: DayGrid, report_interval: Interval | None = None
) -> Coverage:
    """Apply the day rule, the handover rule and the ADN rule to the days of `grid`.

    The handover rule depends on adjacent days, so pass a grid one day wider on both sides than
    the days to report. With `report_interval`, days and gaps outside it may be missing.
    """
    out_of_service_days = {
        index for interval in crewing.out_of_service for index in grid.get_day_indexes(*interval)
    }
    report_interval = report_interval or grid.interval

    missing_counts = {}
    shortages = find_shortages(crewing, grid.interval, report_interval)
    if shortages:
        understaffed, no_captain = _apply_day_rule(crewing, shortages, grid, out_of_service_days)
        excluded_days = out_of_service_days.union(no_captain, understaffed)
        handover_days = _find_handover_days(shortages, excluded_days, grid, crewing.elapsed_today)
        missing_counts = {
            CoverageKind.UNDERSTAFFED: understaffed,
            CoverageKind.NO_CAPTAIN: no_captain,
            CoverageKind.HANDOVER_GAP: dict.fromkeys(handover_days, 0),
        }
    if crewing.requires_adn:
        holders = Crewing(min_crew=1, min_captains=0, presences=_get_adn_presences(crewing))
        adn_shortages = find_shortages(holders, grid.interval, report_interval)
        missing_counts[CoverageKind.NO_ADN], _ = _apply_day_rule(
            holders, adn_shortages, grid, out_of_service_days
        )
    if out_of_service_days:
        missing_counts[CoverageKind.OUT_OF_SERVICE] = dict.fromkeys(sorted(out_of_service_days), 0)
    return Coverage(grid, shortages, missing_counts)


def _apply_day_rule(
    crewing: Crewing, shortages: Sequence[Shortage], grid: DayGrid, skipped_days: set[int]
) -> tuple[dict[int, int], dict[int, int]]:
    """Return the missing people and the missing captains by day index.

    A day that is fully crewed at any time passes, so only the days of `shortages` are examined.
    """
    understaffed: dict[int, int] = {}
    no_captain: dict[int, int] = {}

    def record_days(
        days: Iterable[int], missing_person_count: int, missing_captain_count: int
    ) -> None:
        if missing_person_count > 0:
            understaffed.update(dict.fromkeys(days, missing_person_count))
        if missing_captain_count > 0:
            no_captain.update(dict.fromkeys(days, missing_captain_count))

    previous_end = None
    for item in shortages:
        if item.start == previous_end:
            # The crew changes on this day, so both those who leave and those who board count.
            index = grid.get_day_indexes(item.start, item.end).start
            person_count, captain_count = _count_people_on_day(crewing, grid, index)
            record_days(
                [index], crewing.min_crew - person_count, crewing.min_captains - captain_count
            )
        whole_days = grid.get_whole_day_indexes(item.start, item.end)
        record_days(whole_days, item.missing_person_count, item.missing_captain_count)
        previous_end = item.end
    for index in skipped_days:
        understaffed.pop(index, None)
        no_captain.pop(index, None)
    return understaffed, no_captain


def _count_people_on_day(crewing: Crewing, grid: DayGrid, index: int) -> tuple[int, int]:
    """Return the number of people, and of captains, who are on board at any time of the day."""
    start, end = grid.boundaries[index : index + 2]
    on_board = [item for item in crewing.presences if item.start < end and item.end > start]
    captain_ids = {item.user_id for item in on_board if item.is_captain}
    return len({item.user_id for item in on_board}), len(captain_ids)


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
    for period in merge_intervals([(item.start, item.end) for item in shortages]):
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
    return [
        CoverageDay(
            date=coverage.grid.dates[index],
            crew_count=_count_people_on_day(crewing, coverage.grid, index)[0],
            warnings=[
                kind
                for kind, counts in coverage.missing_counts.items()
                if index in counts and kind != CoverageKind.OUT_OF_SERVICE
            ],
        )
        for index in coverage.grid.get_day_indexes(*window.interval)
    ]
