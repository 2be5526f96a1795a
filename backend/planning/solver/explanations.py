"""Why each person was proposed, and why a vacancy stays open."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import replace

from planning.rules.eligibility import (
    Person,
    Reason,
    ReasonCode,
    describe_candidate,
    iterate_violations,
)
from planning.rules.intervals import Interval
from planning.solver.problem import Problem, Proposal, Vacancy


class Explainer:
    def __init__(self, problem: Problem, proposals: Sequence[Proposal]) -> None:
        self._problem = problem
        self._proposed: dict[str, list[Interval]] = defaultdict(list)
        for proposal in proposals:
            self._proposed[proposal.user_id].append(proposal.interval)
        self._planned_people = [self._get_person(user_id) for user_id in problem.people]

    def list_reasons(self, proposal: Proposal) -> list[Reason]:
        person = self._get_person(proposal.user_id, excluded=proposal.interval)
        return describe_candidate(person, self._problem.get_position(proposal)).reasons

    def count_obstacles(self, vacancy: Vacancy) -> Counter[ReasonCode]:
        """Count the people of the role by what keeps them from the first day of `vacancy`."""
        first_day = Interval(*self._problem.list_split_times(vacancy.interval)[:2])
        position = self._problem.get_position(vacancy)._replace(interval=first_day)
        # Someone who breaks no rule here is held back by the rest around another proposal.
        default = Reason(ReasonCode.SHORT_REST_BEFORE)
        return Counter(
            next(iterate_violations(person, position), default).code
            for person in self._planned_people
            if person.is_captain or not position.is_captain
        )

    def _get_person(self, user_id: str, excluded: Interval | None = None) -> Person:
        """Return the person with their proposals, except `excluded`, as assignments."""
        person = self._problem.people[user_id]
        proposed = [interval for interval in self._proposed[user_id] if interval != excluded]
        return replace(person, assignments=[*person.assignments, *proposed])
