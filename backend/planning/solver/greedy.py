"""Builds a first plan quickly, for the search to improve."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator

from planning.rules.eligibility import Person, Position, rank_candidates
from planning.rules.intervals import Interval
from planning.solver.options import group_gaps_by_shift
from planning.solver.problem import Problem, Proposal, count_hours
from planning.solver.reservations import can_propose


class GreedyPlanner:
    """Adds to `proposals`. Each pass returns early once `should_stop` is true."""

    def __init__(
        self,
        problem: Problem,
        proposals: Iterable[Proposal] = (),
        should_stop: Callable[[], bool] = lambda: False,
    ) -> None:
        self.proposals: list[Proposal] = []
        self._problem = problem
        self._should_stop = should_stop
        self._intervals_by_user: dict[str, list[Interval]] = defaultdict(list)
        self._intervals_by_gap: dict[int, list[Interval]] = defaultdict(list)
        for proposal in proposals:
            self._add_proposal(proposal)

    def fill_whole_gaps(self) -> None:
        """Take the top eligible candidate for each empty gap: captain gaps first, then by start."""
        gaps = self._problem.gaps
        for index in sorted(
            range(len(gaps)), key=lambda i: (not gaps[i].is_captain, gaps[i].interval)
        ):
            if self._should_stop():
                return
            if self._intervals_by_gap[index]:
                continue
            if candidates := rank_candidates(self._iterate_people(gaps[index]), gaps[index]):
                self._add_proposal(Proposal(candidates[0].person.id, index, gaps[index].interval))

    def fill_parts(self) -> None:
        """Fill parts of what remains: captain gaps first, then the longest parts."""
        gaps_by_shift = group_gaps_by_shift(
            self._problem, self._problem.list_vacancies(self.proposals)
        )
        for shift in sorted(
            gaps_by_shift, key=lambda s: (not s.is_captain, -count_hours(s.interval))
        ):
            if self._should_stop():
                return
            people = self._iterate_people(Position("", *shift))
            for index in gaps_by_shift[shift]:
                if any(map(shift.interval.overlaps, self._intervals_by_gap[index])):
                    continue
                if (person := next(people, None)) is None:
                    break
                self._add_proposal(Proposal(person.id, index, shift.interval))

    def _iterate_people(self, position: Position) -> Iterator[Person]:
        for person in self._problem.people.values():
            if can_propose(person, position, self._intervals_by_user[person.id]):
                yield person

    def _add_proposal(self, proposal: Proposal) -> None:
        self.proposals.append(proposal)
        self._intervals_by_user[proposal.user_id].append(proposal.interval)
        self._intervals_by_gap[proposal.gap_index].append(proposal.interval)
