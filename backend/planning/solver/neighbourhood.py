"""Selects the part of a plan that the search re-optimises next."""

import random
from collections.abc import Iterator, Sequence
from itertools import islice
from typing import NamedTuple

from planning.solver.model import GapModel
from planning.solver.options import OptionFinder, group_gaps_by_shift
from planning.solver.problem import Problem, Proposal, Vacancy

# How many times as likely an open gap, or a person who knows the vessel, is to be drawn.
PREFERENCE_WEIGHT = 3


class Neighbourhood(NamedTuple):
    model: GapModel
    released: list[Proposal]
    kept: list[Proposal]
    # True if the model contains the whole problem.
    is_complete: bool


class NeighbourhoodSelector:
    def __init__(self, problem: Problem) -> None:
        self._problem = problem
        self._random = random.Random(0)
        self._option_finder = OptionFinder()

    def select_neighbourhood(self, proposals: Sequence[Proposal], size: int) -> Neighbourhood:
        """Draw `size` gaps, the people on them and `size` others, and release their proposals."""
        problem = self._problem
        gap_indexes = self._draw_gaps(proposals, size)
        user_ids = {item.user_id for item in proposals if item.gap_index in gap_indexes}
        other_ids = self._iterate_eligible_user_ids(gap_indexes, excluded_ids=set(user_ids))
        user_ids.update(islice(other_ids, size))
        is_complete = size >= len(problem.gaps) and next(other_ids, None) is None

        released = [item for item in proposals if item.user_id in user_ids]
        kept = [item for item in proposals if item.user_id not in user_ids]
        gap_indexes.update(item.gap_index for item in released)
        vacancies = [item for item in problem.list_vacancies(kept) if item.gap_index in gap_indexes]
        gaps_by_shift = group_gaps_by_shift(problem, vacancies)
        shifts = list(gaps_by_shift)
        options = (
            option
            for user_id in sorted(user_ids)
            for option in self._option_finder.iterate_options(problem.people[user_id], shifts)
        )
        return Neighbourhood(GapModel(problem, gaps_by_shift, options), released, kept, is_complete)

    def _draw_gaps(self, proposals: Sequence[Proposal], count: int) -> set[int]:
        open_indexes = {vacancy.gap_index for vacancy in self._problem.list_vacancies(proposals)}
        indexes = range(len(self._problem.gaps))
        return set(sorted(indexes, key=lambda index: self._draw_key(index in open_indexes))[:count])

    def _iterate_eligible_user_ids(
        self, gap_indexes: set[int], excluded_ids: set[str]
    ) -> Iterator[str]:
        """Yield, in random order, the people who can take a part of one of the gaps."""
        problem = self._problem
        vacancies = [Vacancy(index, problem.gaps[index].interval) for index in gap_indexes]
        shifts = list(group_gaps_by_shift(problem, vacancies))
        vessel_ids = {problem.gaps[index].vessel_id for index in gap_indexes}
        people = sorted(
            (person for person in problem.people.values() if person.id not in excluded_ids),
            key=lambda person: self._draw_key(not vessel_ids.isdisjoint(person.vessel_counts)),
        )
        for person in people:
            if any(self._option_finder.iterate_options(person, shifts)):
                yield person.id

    def _draw_key(self, is_preferred: bool) -> float:
        """Sorting by exponential variates samples by weight without replacement."""
        return self._random.expovariate(PREFERENCE_WEIGHT if is_preferred else 1)
