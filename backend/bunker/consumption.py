"""Fuel consumption, calculated from level readings."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from itertools import pairwise

from msgspec import Struct

ONE_DAY = timedelta(days=1)
MAX_FORECAST_DAYS = 3650


class LevelSample(Struct, frozen=True, order=True):
    taken_at: datetime
    level_litres: int


class Interval(Struct, frozen=True):
    """The period between two consecutive readings."""

    start: datetime
    end: datetime
    consumed_litres: int

    @property
    def duration(self) -> timedelta:
        return self.end - self.start

    @property
    def is_refuel(self) -> bool:
        return self.consumed_litres < 0

    @property
    def has_rate(self) -> bool:
        return not self.is_refuel and self.end != self.start

    @property
    def litres_per_day(self) -> float | None:
        return self.consumed_litres / (self.duration / ONE_DAY) if self.has_rate else None


def build_intervals(samples: Iterable[LevelSample]) -> list[Interval]:
    """Return the intervals between `samples`, oldest first.

    Samples with equal timestamps keep their input order, so the later entry supersedes the earlier.
    """
    ordered_samples = sorted(samples, key=lambda sample: sample.taken_at)
    return [
        Interval(previous.taken_at, current.taken_at, previous.level_litres - current.level_litres)
        for previous, current in pairwise(ordered_samples)
    ]


def calculate_average_litres_per_day(intervals: Sequence[Interval]) -> float | None:
    """Return total litres over total days, for the `intervals` that have a rate."""
    rated_intervals = [interval for interval in intervals if interval.has_rate]
    if not rated_intervals:
        return None
    total_litres = sum(interval.consumed_litres for interval in rated_intervals)
    total_duration = sum((interval.duration for interval in rated_intervals), timedelta())
    return total_litres / (total_duration / ONE_DAY)


def estimate_empty_at(latest: LevelSample, litres_per_day: float | None) -> datetime | None:
    """Return when the level reaches zero, or None if not within MAX_FORECAST_DAYS."""
    if not litres_per_day:
        return None
    remaining_days = latest.level_litres / litres_per_day
    if remaining_days > MAX_FORECAST_DAYS:
        return None
    return latest.taken_at + remaining_days * ONE_DAY
