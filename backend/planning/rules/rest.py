"""Working periods and rest under Directive 2014/112/EU."""

from collections.abc import Iterable
from datetime import date
from math import ceil

from planning.rules.intervals import (
    SECONDS_PER_DAY,
    SECONDS_PER_HOUR,
    DayGrid,
    Interval,
    Timestamp,
    merge_intervals,
)

MAX_CONSECUTIVE_DAYS = 31

# Days around an assignment in which other assignments can affect its rest: the longest permitted
# period and the rest that it earns, with a small margin.
REST_CONTEXT_DAYS = 45

# A daylight saving transition makes whole local days one hour longer or shorter.
DST_TOLERANCE_SECONDS = SECONDS_PER_HOUR

# The longest time ashore that is not a rest day.
MAX_BREAK_SECONDS = SECONDS_PER_DAY - DST_TOLERANCE_SECONDS - 1


def count_work_days(period: Interval) -> int:
    """Return the length of `period` in started days: noon to noon two weeks later is 14."""
    return max(ceil((period.end - period.start - DST_TOLERANCE_SECONDS) / SECONDS_PER_DAY), 1)


def count_rest_days(start: Timestamp, end: Timestamp) -> int:
    return int((end - start + DST_TOLERANCE_SECONDS) // SECONDS_PER_DAY)


def compute_earned_rest_tenths(work_day_count: int) -> int:
    """Return tenths of a rest day: 2 for each of days 1-10, 3 for days 11-20 and 4 from day 21."""
    return 2 * work_day_count + max(work_day_count - 10, 0) + max(work_day_count - 20, 0)


def count_required_rest_days(period: Interval) -> int:
    """Return the whole rest days that are due immediately after `period`."""
    return compute_earned_rest_tenths(count_work_days(period)) // 10


def merge_work_periods(assignments: Iterable[Interval]) -> list[Interval]:
    """Join the assignments that have no rest day between them, on any vessel."""
    return merge_intervals(assignments, MAX_BREAK_SECONDS)


def list_dates_on_board(assignments: Iterable[Interval], grid: DayGrid) -> list[date]:
    """Return the days of `grid` that overlap at least one of `assignments`, in order."""
    indexes = {index for interval in assignments for index in grid.get_day_indexes(*interval)}
    return [grid.dates[index] for index in sorted(indexes)]
