"""The input of the coverage rules: what a vessel requires and who is on board."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from operator import itemgetter

from msgspec import Struct

from planning.rules.intervals import SECONDS_PER_HOUR, Interval, Timestamp

EMPTY_INTERVAL = Interval(0, 0)
LONGEST_DAY_SECONDS = 25 * SECONDS_PER_HOUR


class Presence(Struct, frozen=True, order=True, gc=False):
    """An assignment, or the part of it in which the person is neither absent nor deactivated."""

    start: Timestamp
    end: Timestamp
    user_id: str
    is_captain: bool
    vessel_id: str


@dataclass(slots=True)
class Crewing:
    min_crew: int
    min_captains: int = 1
    requires_adn: bool = False
    # Sorted by start.
    presences: Sequence[Presence] = ()
    out_of_service: Sequence[Interval] = ()
    # The end of the last valid day of each holder's ADN certificate, by user id.
    adn_expiries: Mapping[str, Timestamp] = field(default_factory=dict)
    # From today's start to now. Nobody can be planned for a shortage that ended within it.
    elapsed_today: Interval = EMPTY_INTERVAL


class Shortage(Struct, frozen=True):
    """An interval in which the same people are on board, and too few."""

    start: Timestamp
    end: Timestamp
    # The people and the captains below the vessel's minimum. Either can be zero or less.
    missing_person_count: int
    missing_captain_count: int


def find_shortages(crewing: Crewing, window: Interval, report_interval: Interval) -> list[Shortage]:
    """Return the shortages within `window` at exact times, in order.

    Shortages influence each other's warnings only through a day that they share. So those beyond
    a fully crewed day, seen from `report_interval`, are left out.
    """
    events = [(window.end, 0, 0)]
    for item in crewing.presences:
        events += ((item.start, 1, item.is_captain), (item.end, -1, -item.is_captain))
    events.sort(key=itemgetter(0))

    shortages = []
    missing_person_count, missing_captain_count = crewing.min_crew, crewing.min_captains
    previous_time, end = window
    report_start, report_end = report_interval
    for time, person_change, captain_change in events:
        if previous_time < time <= end:
            if missing_person_count > 0 or missing_captain_count > 0:
                shortages.append(
                    Shortage(previous_time, time, missing_person_count, missing_captain_count)
                )
            elif time - previous_time >= LONGEST_DAY_SECONDS:
                if previous_time < report_start:
                    shortages.clear()
                if time > report_end:
                    break
            previous_time = time
        missing_person_count -= person_change
        missing_captain_count -= captain_change
    return shortages
