"""The input of the coverage rules: what a vessel requires and who is on board."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from operator import itemgetter

from msgspec import Struct

from planning.rules.intervals import Interval, Timestamp

EMPTY_INTERVAL = Interval(0, 0)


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
    """An interval in which the number of vacant positions is constant and positive."""

    start: Timestamp
    end: Timestamp
    captain_count: int
    crew_count: int


def count_vacancies(crewing: Crewing, person_count: int, captain_count: int) -> tuple[int, int]:
    """Return the vacant captain and crew positions. A captain also counts towards `min_crew`."""
    missing_captains = max(crewing.min_captains - captain_count, 0)
    return missing_captains, max(crewing.min_crew - person_count - missing_captains, 0)


def find_shortages(crewing: Crewing, window: Interval, focus: Interval) -> list[Shortage]:
    """Return the shortages within `window` at exact times, in order.

    Those are left out that a fully crewed period separates from `focus`.
    """
    events = [(window.end, 0, 0)]
    for item in crewing.presences:
        events += ((item.start, 1, item.is_captain), (item.end, -1, -item.is_captain))
    events.sort(key=itemgetter(0))

    shortages = []
    person_count = captain_count = 0
    previous_time = window.start
    for time, person_change, captain_change in events:
        if previous_time < time <= window.end:
            if person_count < crewing.min_crew or captain_count < crewing.min_captains:
                vacancies = count_vacancies(crewing, person_count, captain_count)
                shortages.append(Shortage(previous_time, time, *vacancies))
            else:
                if previous_time < focus.start:
                    shortages.clear()
                if time > focus.end:
                    break
            previous_time = time
        person_count += person_change
        captain_count += captain_change
    return shortages
