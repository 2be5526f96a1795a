"""Checks a pair of local times against the distance and time zones of a route."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from tickets.reader.airports import estimate_flight_duration, load_airports

FIXED_TOLERANCE = timedelta(minutes=25)
RELATIVE_TOLERANCE = 0.18
MAX_PLAUSIBLE_ERROR = 1.4
DAY = timedelta(days=1)


@dataclass(frozen=True)
class DurationFit:
    # Days from the local departure date to the local arrival date.
    day_offset: int
    # The difference from the expected duration, in tolerances: up to 1 is normal.
    error: float

    @property
    def is_plausible(self) -> bool:
        return self.error <= MAX_PLAUSIBLE_ERROR


@lru_cache(maxsize=4096)
def fit_duration(
    from_code: str, to_code: str, departure_date: date, departure: time, arrival: time
) -> DurationFit:
    origin, destination = load_airports()[from_code], load_airports()[to_code]
    departure_at = datetime.combine(departure_date, departure, ZoneInfo(origin.time_zone))
    arrival_at = datetime.combine(departure_date, arrival, ZoneInfo(destination.time_zone))
    same_day_duration = timedelta(seconds=arrival_at.timestamp() - departure_at.timestamp())
    day_offset = -(same_day_duration // DAY)
    expected = estimate_flight_duration(origin, destination)
    difference = abs(same_day_duration + day_offset * DAY - expected)
    return DurationFit(day_offset, difference / (FIXED_TOLERANCE + RELATIVE_TOLERANCE * expected))
