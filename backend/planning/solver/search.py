"""Large neighbourhood search: re-optimise part of the plan with CP-SAT, and repeat.

The part grows while it can be solved to optimality. A small problem therefore ends as one model
with a proven optimum, and a large one has a good plan whenever the time runs out.
"""

import time
from collections.abc import Callable
from math import ceil

from planning.solver.greedy import GreedyPlanner
from planning.solver.model import Solution
from planning.solver.neighbourhood import Neighbourhood, NeighbourhoodSelector
from planning.solver.problem import Problem, Proposal, Score

STEP_TIME_LIMIT_SECONDS = 0.5
INITIAL_SIZE = 2
GROWTH_FACTOR = 1.4


class Search:
    """`report_progress` receives the best score so far, often, and returns False to cancel."""

    def __init__(
        self,
        problem: Problem,
        time_limit: float,
        report_progress: Callable[[Score], bool] = lambda _score: True,
    ) -> None:
        self._problem = problem
        self._deadline = time.monotonic() + time_limit
        self._report_progress = report_progress
        self._proposals: list[Proposal] = []
        self._score = problem.compute_score([])

    def run(self) -> Solution:
        start_time = time.monotonic()
        self._fill_greedily()
        greedy_seconds = time.monotonic() - start_time
        is_optimal = self._improve_plan(until=self._deadline - greedy_seconds)
        # A move can free someone for a gap outside its neighbourhood.
        self._fill_greedily()
        return Solution(self._proposals, is_optimal)

    def _should_stop(self) -> bool:
        return time.monotonic() >= self._deadline or not self._report_progress(self._score)

    def _keep_if_better(self, proposals: list[Proposal]) -> None:
        score = self._problem.compute_score(proposals)
        if score >= self._score:
            self._proposals, self._score = proposals, score

    def _fill_greedily(self) -> None:
        planner = GreedyPlanner(self._problem, self._proposals, self._should_stop)
        planner.fill_whole_gaps()
        planner.fill_parts()
        self._keep_if_better(planner.proposals)

    def _improve_plan(self, until: float) -> bool:
        """Return whether the plan was proven optimal before the monotonic time `until`."""
        selector = NeighbourhoodSelector(self._problem)
        size = float(INITIAL_SIZE)
        while time.monotonic() < until and not self._should_stop():
            neighbourhood = selector.select_neighbourhood(self._proposals, ceil(size))
            is_optimal = self._optimize_neighbourhood(neighbourhood, until)
            if is_optimal and neighbourhood.is_complete:
                return True
            size = size * GROWTH_FACTOR if is_optimal else max(size / GROWTH_FACTOR**2, 1)
        return False

    def _optimize_neighbourhood(self, neighbourhood: Neighbourhood, until: float) -> bool:
        """Improve the plan within `neighbourhood`. Return whether each step proved its optimum."""
        model, released, kept, is_complete = neighbourhood

        def get_time_limit() -> float:
            remaining = max(until - time.monotonic(), 0)
            return remaining / 3 if is_complete else min(remaining, STEP_TIME_LIMIT_SECONDS)

        covered_hours = self._score.covered_hours
        solution = model.maximize_coverage(released, get_time_limit())
        self._keep_if_better(kept + solution.proposals)
        # While coverage still improves, the time is better spent on another neighbourhood.
        if solution.is_optimal and (is_complete or self._score.covered_hours == covered_hours):
            solution = model.maximize_preferences(solution.proposals, get_time_limit())
            self._keep_if_better(kept + solution.proposals)
        return solution.is_optimal
