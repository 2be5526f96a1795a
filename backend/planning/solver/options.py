"""Enumerates the parts of vacancies and the people who are eligible for each."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import combinations
from typing import NamedTuple

from planning.rules.eligibility import Person, Position, is_eligible
from planning.rules.intervals import Interval, subtract_intervals
from planning.rules.rest import MAX_CONSECUTIVE_DAYS, count_work_days
from planning.solver.problem import Problem, Vacancy
from planning.solver.reservations import get_reservation


class Shift(NamedTuple):
    """A period and role. Eligibility does not depend on the vessel, so gaps share shifts."""

    interval: Interval
    is_captain: bool


class Option(NamedTuple):
    """A shift that the person is eligible for."""

    user_id: str
    shift: Shift
    reservation: Interval


def group_gaps_by_shift(problem: Problem, vacancies: Iterable[Vacancy]) -> dict[Shift, list[int]]:
    """Map every shift within `vacancies` to the indexes of the gaps that contain it, by start."""
    gap_indexes = defaultdict(list)
    for gap_index, vacant in vacancies:
        is_captain = problem.gaps[gap_index].is_captain
        for interval in map(Interval._make, combinations(problem.list_split_times(vacant), 2)):
            if count_work_days(interval) <= MAX_CONSECUTIVE_DAYS:
                gap_indexes[Shift(interval, is_captain)].append(gap_index)
    return dict(sorted(gap_indexes.items()))


class OptionFinder:
    """Remembers each eligibility check, since the search meets the same ones many times."""

    def __init__(self) -> None:
        self._reservations: dict[str, dict[Shift, Interval | None]] = defaultdict(dict)

    def iterate_options(self, person: Person, shifts: list[Shift]) -> Iterator[Option]:
        """Yield the options of `person` among `shifts`, which are sorted by start."""
        reservations = self._reservations[person.id]
        available = Interval(person.available_from, float("inf"))
        for free in subtract_intervals(available, [*person.assignments, *person.absences]):
            first, last = (bisect_left(shifts, time, key=_get_start) for time in free)
            for shift in shifts[first:last]:
                if shift.interval.end > free.end:
                    continue
                if shift not in reservations:
                    is_possible = is_eligible(person, Position("", *shift))
                    reservations[shift] = (
                        get_reservation(person, shift.interval) if is_possible else None
                    )
                if reservation := reservations[shift]:
                    yield Option(person.id, shift, reservation)


def _get_start(shift: Shift) -> float:
    return shift.interval.start
