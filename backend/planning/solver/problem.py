"""The input, the hard constraints and the objectives of gap filling."""

from bisect import bisect_left, bisect_right
from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

from planning.rules.eligibility import Person, Position
from planning.rules.intervals import SECONDS_PER_HOUR, Interval, Timestamp, subtract_intervals
from planning.rules.rest import count_work_days

# A gap is not split this close to its start or end.
MIN_PART_SECONDS = 12 * SECONDS_PER_HOUR
MAX_FAMILIARITY = 10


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
    # (user id, vessel id, time) of every start and end of an existing assignment.
    existing_changes: Collection[tuple[str, str, Timestamp]] = frozenset()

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

    def count_crew_changes(self, user_id: str | None, vessel_id: str, interval: Interval) -> int:
        """Return 0 for a person who stays longer on the vessel or boards earlier, otherwise 1."""
        return int(
            all((user_id, vessel_id, time) not in self.existing_changes for time in interval)
        )

    def knows_vessel(self, user_id: str, vessel_id: str, interval: Interval) -> bool:
        """Return whether the proposal scores better on this vessel than on an unknown one."""
        is_familiar = vessel_id in self.people[user_id].vessel_counts
        return is_familiar or not self.count_crew_changes(user_id, vessel_id, interval)

    def compute_score(self, proposals: Iterable[Proposal]) -> Score:
        hours = {True: 0, False: 0}
        crew_changes = suitability = 0
        work_days = dict(self.existing_work_days)
        for user_id, gap_index, interval in proposals:
            gap = self.gaps[gap_index]
            hours[gap.is_captain] += count_hours(interval)
            crew_changes += self.count_crew_changes(user_id, gap.vessel_id, interval)
            suitability += rate_suitability(self.people[user_id], gap.vessel_id, gap.is_captain)
            work_days[user_id] += count_work_days(interval)
        # For a given total, the sum of squares is smallest when the days are spread evenly.
        workload = sum(day_count**2 for day_count in work_days.values())
        return Score(hours[True], hours[False], -crew_changes, suitability, -workload)


def rate_suitability(person: Person, vessel_id: str | None, is_captain: bool) -> int:
    """Rate familiarity with the vessel. A captain in a crew position rates below any other."""
    familiarity = min(person.vessel_counts.get(vessel_id, 0), MAX_FAMILIARITY) if vessel_id else 0
    return familiarity - (MAX_FAMILIARITY + 1) * (person.is_captain != is_captain)
