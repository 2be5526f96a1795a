"""The input, the hard constraints and the objectives of gap filling."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

from planning.rules.eligibility import Person, Position, bridges_handover
from planning.rules.intervals import SECONDS_PER_HOUR, Interval, Timestamp, subtract_intervals
from planning.rules.rest import count_work_days

# A gap is not split this close to its start or end.
MIN_PART_SECONDS = 12 * SECONDS_PER_HOUR
MAX_FAMILIARITY = 11


class Proposal(NamedTuple):
    """A person for all or part of `Problem.gaps[gap_index]`."""

    user_id: str
    gap_index: int
    interval: Interval


class Vacancy(NamedTuple):
    """A part of `Problem.gaps[gap_index]` that no proposal covers."""

    gap_index: int
    interval: Interval


class Score(NamedTuple):
    """The objectives in order of priority. A greater score is a better plan."""

    captain_hours: int
    crew_hours: int
    # Each proposal is one crew change.
    negated_crew_changes: int
    suitability: int
    negated_workload: int

    @property
    def covered_hours(self) -> int:
        return self.captain_hours + self.crew_hours


def count_hours(interval: Interval) -> int:
    """Count the clock hours that start within `interval`, or 1 if there is none."""
    return max(int(-interval.start // SECONDS_PER_HOUR - -interval.end // SECONDS_PER_HOUR), 1)


@dataclass(frozen=True)
class Problem:
    people: Mapping[str, Person]
    gaps: Sequence[Position]
    # The ascending times at which one proposal can hand over to the next: noon of each day.
    change_times: Sequence[Timestamp]

    @cached_property
    def existing_work_days(self) -> dict[str, int]:
        return {
            person.id: sum(map(count_work_days, person.assignments))
            for person in self.people.values()
        }

    def get_position(self, item: Proposal | Vacancy) -> Position:
        return self.gaps[item.gap_index]._replace(interval=item.interval)

    def list_split_times(self, interval: Interval) -> list[Timestamp]:
        """Return the times at which a proposal within `interval` can start or end."""
        first = bisect_right(self.change_times, interval.start + MIN_PART_SECONDS)
        last = bisect_left(self.change_times, interval.end - MIN_PART_SECONDS)
        return [interval.start, *self.change_times[first:last], interval.end]

    def list_vacancies(self, proposals: Iterable[Proposal]) -> list[Vacancy]:
        covered = defaultdict(list)
        for proposal in proposals:
            covered[proposal.gap_index].append(proposal.interval)
        return [
            Vacancy(index, interval)
            for index, gap in enumerate(self.gaps)
            for interval in subtract_intervals(gap.interval, covered[index])
        ]

    def compute_score(self, proposals: Collection[Proposal]) -> Score:
        hours = {True: 0, False: 0}
        suitability = 0
        work_days = dict(self.existing_work_days)
        for proposal in proposals:
            position = self.get_position(proposal)
            hours[position.is_captain] += count_hours(position.interval)
            suitability += rate_suitability(self.people[proposal.user_id], position)
            work_days[proposal.user_id] += count_work_days(position.interval)
        # For a given total, the sum of squares is smallest when the days are spread evenly.
        workload = sum(day_count**2 for day_count in work_days.values())
        return Score(hours[True], hours[False], -len(proposals), suitability, -workload)


def rate_familiarity(person: Person, position: Position) -> int:
    if bridges_handover(person, position):
        return MAX_FAMILIARITY
    return min(person.vessel_counts.get(position.vessel_id, 0), MAX_FAMILIARITY - 1)


def rate_suitability(person: Person, position: Position) -> int:
    """Rate familiarity with the vessel. A captain in a crew position rates below anyone else."""
    penalty = MAX_FAMILIARITY + 1 if person.is_captain != position.is_captain else 0
    return rate_familiarity(person, position) - penalty
