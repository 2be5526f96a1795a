"""The stored form of a solution. Instants are timestamps, and people and vessels are ids."""

from collections.abc import Sequence
from typing import TypedDict

from planning.models import GapFill
from planning.reads.warnings import ReasonPayload, describe_reason
from planning.rules.eligibility import Position, ReasonCode
from planning.rules.intervals import Interval, Timestamp
from planning.solver.explanations import Explainer
from planning.solver.problem import Problem, Proposal


class ObstaclePayload(TypedDict):
    code: ReasonCode
    people_count: int


class StoredPosition(TypedDict):
    vessel_id: str
    is_captain: bool
    start: Timestamp
    end: Timestamp


class StoredProposal(StoredPosition):
    user_id: str
    reasons: list[ReasonPayload]


class StoredVacancy(StoredPosition):
    obstacles: list[ObstaclePayload]


class StoredResult(TypedDict):
    is_optimal: bool
    proposals: list[StoredProposal]
    vacancies: list[StoredVacancy]


EMPTY_RESULT = StoredResult(is_optimal=True, proposals=[], vacancies=[])


def build_result(problem: Problem, proposals: Sequence[Proposal], is_optimal: bool) -> StoredResult:
    explainer = Explainer(problem, proposals)
    return {
        "is_optimal": is_optimal,
        "proposals": [
            {
                **_store_position(problem.get_position(proposal)),
                "user_id": proposal.user_id,
                "reasons": list(map(describe_reason, explainer.list_reasons(proposal))),
            }
            for proposal in sorted(proposals, key=lambda item: (item.interval, item.gap_index))
        ],
        "vacancies": [
            {
                **_store_position(problem.get_position(vacancy)),
                "obstacles": [
                    {"code": code, "people_count": count}
                    for code, count in explainer.count_obstacles(vacancy).most_common()
                ],
            }
            for vacancy in problem.list_vacancies(proposals)
        ],
    }


def get_result(gap_fill: GapFill) -> StoredResult:
    result: StoredResult = gap_fill.result or EMPTY_RESULT
    return result


def restore_position(stored: StoredPosition) -> Position:
    interval = Interval(stored["start"], stored["end"])
    return Position(stored["vessel_id"], interval, stored["is_captain"])


def _store_position(position: Position) -> StoredPosition:
    return {
        "vessel_id": position.vessel_id,
        "is_captain": position.is_captain,
        "start": position.interval.start,
        "end": position.interval.end,
    }
