"""The CP-SAT model that chooses among options.

A variable for every person, gap and period would be far too many. So a person takes a shift, a gap
receives a shift, and each shift is taken as often as it is received. Only where the vessel affects
the score, because the person knows it, does one variable stand for both.
"""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping, Sequence
from typing import NamedTuple

from ortools.sat.python.cp_model import FEASIBLE, OPTIMAL, CpModel, CpSolver, IntVar, LinearExpr

from planning.rules.eligibility import Position
from planning.rules.intervals import Interval
from planning.rules.rest import count_work_days
from planning.solver.options import Option, Shift
from planning.solver.problem import (
    Problem,
    Proposal,
    count_hours,
    rate_familiarity,
    rate_suitability,
)

WORKER_COUNT = 2


class Choice(NamedTuple):
    """What a Boolean variable stands for: a shift of a person, of a gap, or of both."""

    shift: Shift
    user_id: str | None
    gap_index: int | None


class Solution(NamedTuple):
    proposals: list[Proposal]
    is_optimal: bool


class GapModel:
    """Solve it in two steps, since one weighted sum of five objectives would overflow."""

    def __init__(
        self,
        problem: Problem,
        gaps_by_shift: Mapping[Shift, Sequence[int]],
        options: Iterable[Option],
    ) -> None:
        self._problem = problem
        self._model = CpModel()
        self._variables: dict[Choice, IntVar] = {}
        # The intervals that each person (by id) or gap (by index) is used for.
        usages: dict[str | int, list[tuple[Interval, IntVar]]] = defaultdict(list)
        takers: dict[Shift, list[IntVar]] = defaultdict(list)

        def add_choice(choice: Choice, reservation: Interval) -> IntVar:
            variable = self._variables[choice] = self._model.new_bool_var("")
            if choice.user_id is not None:
                usages[choice.user_id].append((reservation, variable))
            if choice.gap_index is not None:
                usages[choice.gap_index].append((choice.shift.interval, variable))
            return variable

        for user_id, shift, reservation in options:
            takers[shift].append(add_choice(Choice(shift, user_id, None), reservation))
            for gap_index in gaps_by_shift[shift]:
                position = Position(problem.gaps[gap_index].vessel_id, *shift)
                if rate_familiarity(problem.people[user_id], position):
                    add_choice(Choice(shift, user_id, gap_index), reservation)
        for shift, taken in takers.items():
            received = [
                add_choice(Choice(shift, None, gap_index), shift.interval)
                for gap_index in gaps_by_shift[shift]
            ]
            self._model.add(LinearExpr.sum(taken) == LinearExpr.sum(received))
        for items in usages.values():
            self._forbid_overlaps(items)

        gaps = [problem.gaps[index] for index in usages if isinstance(index, int)]
        # Each weight exceeds the largest possible total of the objectives below it.
        self._crew_weight = sum(len(problem.list_split_times(gap.interval)) for gap in gaps) + 1
        crew_hours = sum(count_hours(gap.interval) for gap in gaps if not gap.is_captain)
        self._captain_weight = self._crew_weight * (crew_hours + 1)

    def maximize_coverage(self, current: Sequence[Proposal], time_limit: float) -> Solution:
        """Optimise captain hours, crew hours and crew changes, starting from `current`."""
        self._model.maximize(self._sum_ratings(self._rate_coverage))
        return self._solve_model(current, time_limit)

    def maximize_preferences(self, current: Sequence[Proposal], time_limit: float) -> Solution:
        """Optimise suitability and workload among the plans that cover as well as `current`."""
        coverage = sum(map(self._rate_coverage, self._list_choices(current)))
        self._model.add(self._sum_ratings(self._rate_coverage) >= coverage)
        workload, workload_limit = self._build_workload()
        self._model.maximize(
            self._sum_ratings(self._rate_suitability) * (workload_limit + 1) - workload
        )
        return self._solve_model(current, time_limit)

    def _forbid_overlaps(self, usages: Sequence[tuple[Interval, IntVar]]) -> None:
        """Two intervals overlap exactly if both contain the start of one of them."""
        starts = sorted({interval.start for interval, _ in usages})
        cliques: list[list[IntVar]] = [[] for _ in starts]
        for (start, end), variable in usages:
            for clique in cliques[bisect_left(starts, start) : bisect_left(starts, end)]:
                clique.append(variable)
        for clique in cliques:
            self._model.add_at_most_one(clique)

    def _rate_coverage(self, choice: Choice) -> int:
        """Return the weighted hours, less one for the crew change."""
        if choice.gap_index is None:
            return 0
        weight = self._captain_weight if choice.shift.is_captain else self._crew_weight
        return weight * count_hours(choice.shift.interval) - 1

    def _rate_suitability(self, choice: Choice) -> int:
        shift, user_id, gap_index = choice
        if user_id is None:
            return 0
        vessel_id = "" if gap_index is None else self._problem.gaps[gap_index].vessel_id
        return rate_suitability(self._problem.people[user_id], Position(vessel_id, *shift))

    def _build_workload(self) -> tuple[LinearExpr, int]:
        """Return the sum of each person's squared work days, and its upper limit."""
        terms = defaultdict(list)
        for choice, variable in self._variables.items():
            if choice.user_id is not None:
                terms[choice.user_id].append(count_work_days(choice.shift.interval) * variable)
        squares, limit = [], 0
        for user_id, added_days in terms.items():
            existing_days = self._problem.existing_work_days[user_id]
            max_days = existing_days + len(self._problem.change_times) + 1
            days = self._model.new_int_var(existing_days, max_days, "")
            square = self._model.new_int_var(0, max_days**2, "")
            self._model.add(days == existing_days + LinearExpr.sum(added_days))
            self._model.add_multiplication_equality(square, days, days)
            squares.append(square)
            limit += max_days**2
        return LinearExpr.sum(squares), limit

    def _sum_ratings(self, rate: Callable[[Choice], int]) -> LinearExpr:
        return LinearExpr.weighted_sum(
            list(self._variables.values()), list(map(rate, self._variables))
        )

    def _list_choices(self, proposals: Iterable[Proposal]) -> list[Choice]:
        choices = []
        for user_id, gap_index, interval in proposals:
            shift = Shift(interval, self._problem.gaps[gap_index].is_captain)
            if Choice(shift, user_id, gap_index) in self._variables:
                choices.append(Choice(shift, user_id, gap_index))
            else:
                choices += [Choice(shift, user_id, None), Choice(shift, None, gap_index)]
        return choices

    def _solve_model(self, current: Sequence[Proposal], time_limit: float) -> Solution:
        hinted = set(self._list_choices(current))
        self._model.clear_hints()  # type: ignore[no-untyped-call]
        for choice, variable in self._variables.items():
            self._model.add_hint(variable, choice in hinted)

        solver = CpSolver()
        solver.parameters.num_workers = WORKER_COUNT
        solver.parameters.max_time_in_seconds = time_limit
        # On models this small and short-lived, preprocessing costs more than it saves.
        solver.parameters.cp_model_presolve = False
        solver.parameters.cp_model_probing_level = 0
        solver.parameters.symmetry_level = 0
        status = solver.solve(self._model)
        if status not in (FEASIBLE, OPTIMAL):
            return Solution(list(current), is_optimal=False)
        chosen = [choice for choice, variable in self._variables.items() if solver.value(variable)]
        return Solution(_pair_choices(chosen), status == OPTIMAL)


def _pair_choices(choices: Sequence[Choice]) -> list[Proposal]:
    """Match each person who takes a shift with a gap that receives it."""
    receivers = defaultdict(list)
    for shift, user_id, gap_index in choices:
        if user_id is None and gap_index is not None:
            receivers[shift].append(gap_index)
    return [
        Proposal(
            user_id, receivers[shift].pop() if gap_index is None else gap_index, shift.interval
        )
        for shift, user_id, gap_index in choices
        if user_id is not None
    ]
