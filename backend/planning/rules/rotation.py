"""Expansion of a weeks-on, weeks-off pattern into periods on board."""

from datetime import date, datetime, time, timedelta, tzinfo
from itertools import cycle
from typing import NamedTuple

# For a crew change that names no time. The assignment form proposes the same.
DEFAULT_CHANGE_TIME = time(12)


class RotationPeriod(NamedTuple):
    start: datetime
    end: datetime
    # True for the weeks off, which the partner of an alternating pair spends on board.
    is_partner: bool


def expand_rotation(
    start: datetime, weeks_on: int, weeks_off: int, until_date: date, time_zone: tzinfo
) -> list[RotationPeriod]:
    """Return alternating periods from `start`. The last ends on `until_date` at the change time.

    Arithmetic on datetimes in `time_zone` keeps the local time across daylight saving.
    """
    period_start = start.astimezone(time_zone)
    last_end = datetime.combine(until_date, period_start.time(), time_zone)
    phases = cycle([(weeks_on, False), (weeks_off, True)])
    periods = []
    while period_start < last_end:
        week_count, is_partner = next(phases)
        period_end = min(period_start + timedelta(weeks=week_count), last_end)
        periods.append(RotationPeriod(period_start, period_end, is_partner))
        period_start = period_end
    return periods


def shift_local_time(value: datetime, old: datetime, new: datetime, time_zone: tzinfo) -> datetime:
    """Move `value` by the wall-clock difference between `old` and `new` in `time_zone`."""
    return value.astimezone(time_zone) + (new.astimezone(time_zone) - old.astimezone(time_zone))
