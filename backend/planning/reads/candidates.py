"""Who is free in a period, and who suits a gap best."""

from datetime import tzinfo
from typing import TypedDict
from uuid import UUID

from accounts.models import Rank
from core.roles import Role
from planning.reads import queries
from planning.reads.conflicts import Commitments, ConflictPayload
from planning.reads.warnings import ReasonPayload, describe_reason
from planning.reads.workforce import Workforce
from planning.rules.eligibility import rank_candidates
from planning.rules.intervals import DayGrid, Interval

MAX_CANDIDATE_COUNT = 20


class CandidatePayload(TypedDict):
    user_id: str
    name: str
    phone: str
    role: Role
    rank: Rank | None
    reasons: list[ReasonPayload]


class CandidateListPayload(TypedDict):
    # The number of people who can fill the gap without any warning.
    eligible_count: int
    results: list[CandidatePayload]


class AvailabilityPayload(TypedDict):
    user_id: str
    name: str
    role: Role
    rank: Rank | None
    conflict: ConflictPayload | None


class AvailabilityListPayload(TypedDict):
    results: list[AvailabilityPayload]


def read_candidates(
    vessel_id: UUID, interval: Interval, is_captain: bool, time_zone: tzinfo
) -> CandidateListPayload:
    workforce = Workforce(DayGrid.from_interval(interval, time_zone), vessel_id=vessel_id)
    position = workforce.build_position(str(vessel_id), interval, is_captain)
    candidates = rank_candidates(workforce.people, position)
    return {
        "eligible_count": sum(candidate.is_eligible for candidate in candidates),
        "results": [
            {
                "user_id": person.id,
                "name": (row := workforce.rows[person.id]).name,
                "phone": row.phone,
                "role": row.role,
                "rank": row.rank,
                "reasons": [describe_reason(reason) for reason in reasons],
            }
            for person, reasons in candidates[:MAX_CANDIDATE_COUNT]
        ],
    }


def read_availability(
    interval: Interval, excluded_assignment_id: UUID | None, time_zone: tzinfo
) -> AvailabilityListPayload:
    excluded_ids = [excluded_assignment_id] if excluded_assignment_id else []
    commitments = Commitments(interval, time_zone, excluded_ids)
    return {
        "results": [
            {
                "user_id": person.id,
                "name": person.name,
                "role": person.role,
                "rank": person.rank,
                "conflict": commitments.find_overlap(person.id, person.name, [interval]),
            }
            for person in queries.query_people(active=True).get_result().values()
        ]
    }
