"""Half-open time intervals and their mapping to local calendar days.

Instants are POSIX timestamps: unlike aware datetimes, they compare and subtract correctly across
a daylight saving transition, and they load from PostgreSQL several times faster.
"""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Iterator
from datetime import date, datetime, time, timedelta, tzinfo
from functools import cached_property, lru_cache
from typing import NamedTuple, TypeAlias

Timestamp: TypeAlias = float

SECONDS_PER_HOUR = 3600
SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR


class Interval(NamedTuple):
    start: Timestamp
    end: Timestamp

    def overlaps(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end

    def widen(self, day_count: int) -> "Interval":
        margin = day_count * SECONDS_PER_DAY
        return Interval(self.start - margin, self.end + margin)


def get_day_start(day: date, time_zone: tzinfo) -> datetime:
    return datetime.combine(day, time.min, time_zone)


@lru_cache(maxsize=4096)
def get_day_timestamp(day: date, time_zone: tzinfo) -> Timestamp:
    return get_day_start(day, time_zone).timestamp()


@lru_cache(maxsize=4096)
def get_local_date(timestamp: Timestamp, time_zone: tzinfo) -> date:
    return datetime.fromtimestamp(timestamp, time_zone).date()


def get_date_interval(start_date: date, end_date: date, time_zone: tzinfo) -> Interval:
    """Return the interval from the start of `start_date` to the end of `end_date`."""
    return Interval(
        get_day_timestamp(start_date, time_zone),
        get_day_timestamp(end_date + timedelta(days=1), time_zone),
    )


def get_span(intervals: Iterable[Interval]) -> Interval:
    """Return the shortest interval that contains all of `intervals`, which must not be empty."""
    starts, ends = zip(*intervals, strict=True)
    return Interval(min(starts), max(ends))


def subtract_intervals(interval: Interval, removed: Iterable[Interval]) -> list[Interval]:
    """Return the parts of `interval` outside every interval in `removed`, in order."""
    parts = []
    start = interval.start
    for other in sorted(removed):
        if not other.overlaps(interval):
            continue
        if start < other.start:
            parts.append(Interval(start, other.start))
        start = max(start, other.end)
    if start < interval.end:
        parts.append(Interval(start, interval.end))
    return parts


def merge_intervals(
    intervals: Iterable[tuple[Timestamp, Timestamp]], tolerance: float = 0
) -> list[Interval]:
    """Join intervals that overlap or lie at most `tolerance` seconds apart, in order."""
    starts: list[Timestamp] = []
    ends: list[Timestamp] = []
    for start, end in sorted(intervals):
        if not ends or start - ends[-1] > tolerance:
            starts.append(start)
            ends.append(end)
        elif end > ends[-1]:
            ends[-1] = end
    return list(map(Interval, starts, ends))


def iterate_runs(indexes: Iterable[int]) -> Iterator[range]:
    """Group ascending `indexes` into ranges of consecutive values."""
    start = stop = 0
    for index in indexes:
        if index != stop:
            if start < stop:
                yield range(start, stop)
            start = index
        stop = index + 1
    if start < stop:
        yield range(start, stop)


class DayGrid:
    """`day_count` consecutive local days from `start_date`, addressed by index."""

    def __init__(self, start_date: date, day_count: int, time_zone: tzinfo) -> None:
        self.start_date = start_date
        self.day_count = day_count
        self.time_zone = time_zone
        self.end_date = start_date + timedelta(days=day_count - 1)
        self.interval = get_date_interval(start_date, self.end_date, time_zone)

    @cached_property
    def dates(self) -> list[date]:
        """The date of each day, followed by the day after `end_date`."""
        first_ordinal = self.start_date.toordinal()
        return [date.fromordinal(first_ordinal + index) for index in range(self.day_count + 1)]

    @cached_property
    def boundaries(self) -> list[Timestamp]:
        return [get_day_timestamp(day, self.time_zone) for day in self.dates]

    @classmethod
    def from_interval(cls, interval: Interval, time_zone: tzinfo) -> "DayGrid":
        """Return the days from the date of `interval.start` through that of `interval.end`."""
        start_date, end_date = (get_local_date(time, time_zone) for time in interval)
        return cls(start_date, (end_date - start_date).days + 1, time_zone)

    def extend(self, days_before: int, days_after: int) -> "DayGrid":
        return DayGrid(
            self.start_date - timedelta(days=days_before),
            days_before + self.day_count + days_after,
            self.time_zone,
        )

    def get_day_indexes(self, start: Timestamp, end: Timestamp) -> range:
        """Return the indexes of the days that overlap the interval from `start` to `end`."""
        return range(
            bisect_right(self.boundaries, start, 1) - 1,
            bisect_left(self.boundaries, end, 0, self.day_count),
        )

    def get_whole_day_indexes(self, start: Timestamp, end: Timestamp) -> range:
        """Return the indexes of the days that lie entirely between `start` and `end`."""
        return range(bisect_left(self.boundaries, start), bisect_right(self.boundaries, end) - 1)
