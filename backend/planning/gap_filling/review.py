"""What the planner sees of a run."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import replace
from datetime import date, datetime
from typing import TypedDict
from uuid import UUID

from django.utils import timezone

from accounts.models import Company
from planning.gap_filling.lifecycle import get_status
from planning.gap_filling.loading import load_plan
from planning.gap_filling.results import ObstaclePayload, StoredPosition, get_result
from planning.models import GapFill, GapFillStatus, RoleOnBoard
from planning.reads import queries, rows
from planning.reads.warnings import ReasonPayload
from planning.rules.coverage import (
    CoverageKind,
    CoverageRange,
    compute_coverage,
    list_coverage_ranges,
)
from planning.rules.crewing import Presence

CREW_WARNINGS = {CoverageKind.UNDERSTAFFED, CoverageKind.NO_CAPTAIN, CoverageKind.HANDOVER_GAP}


class PositionPayload(TypedDict):
    vessel_id: str
    role_on_board: RoleOnBoard
    start: datetime
    end: datetime


class ProposalPayload(PositionPayload):
    index: int
    user_id: str
    user_name: str
    reasons: list[ReasonPayload]


class OpenGapPayload(PositionPayload):
    # Everyone who could hold the role, by what keeps them from the gap's first day.
    obstacles: list[ObstaclePayload]


class GapFillPayload(TypedDict):
    id: UUID
    status: GapFillStatus
    # The share of the time limit that has passed.
    progress: float
    covered_share: float
    is_optimal: bool
    proposals: list[ProposalPayload]
    open_gaps: list[OpenGapPayload]


class VesselComparisonPayload(TypedDict):
    id: str
    name: str
    before: list[CoverageRange]
    after: list[CoverageRange]


class CoverageComparisonPayload(TypedDict):
    start_date: date
    day_count: int
    # Days with a crew warning, summed over the vessels.
    warning_days_before: int
    warning_days_after: int
    vessels: list[VesselComparisonPayload]


def describe_gap_fill(gap_fill: GapFill) -> GapFillPayload:
    result = get_result(gap_fill)
    people = queries.query_people(
        id__any=[item["user_id"] for item in result["proposals"]]
    ).get_result()
    elapsed = timezone.now() - (gap_fill.started_at or timezone.now())
    return {
        "id": gap_fill.id,
        "status": get_status(gap_fill),
        "progress": min(max(elapsed.total_seconds() / gap_fill.time_limit_seconds, 0), 1),
        "covered_share": gap_fill.covered_share,
        "is_optimal": result["is_optimal"],
        "proposals": [
            {
                **_describe_position(item),
                "index": index,
                "user_id": item["user_id"],
                "user_name": people[item["user_id"]].name,
                "reasons": item["reasons"],
            }
            for index, item in enumerate(result["proposals"])
        ],
        "open_gaps": [
            {**_describe_position(item), "obstacles": item["obstacles"]}
            for item in result["vacancies"]
        ],
    }


def compare_coverage(
    company: Company, gap_fill: GapFill, excluded_indexes: Collection[int]
) -> CoverageComparisonPayload:
    """Compare the current plan with the one that the proposals, less the excluded, would give."""
    result = get_result(gap_fill)
    plan = load_plan(company, gap_fill.vessel_id)
    vessel_ids = {item["vessel_id"] for item in (*result["proposals"], *result["vacancies"])}
    added = defaultdict(list)
    for index, item in enumerate(result["proposals"]):
        if index not in excluded_indexes:
            added[item["vessel_id"]].append(
                Presence(
                    item["start"],
                    item["end"],
                    item["user_id"],
                    item["is_captain"],
                    item["vessel_id"],
                )
            )

    def list_ranges(vessel_id: str, presences: Iterable[Presence]) -> list[CoverageRange]:
        crewing = plan.crewings[vessel_id]
        crewing = replace(crewing, presences=sorted([*crewing.presences, *presences]))
        return list_coverage_ranges(compute_coverage(crewing, plan.grid), plan.window)

    vessels: list[VesselComparisonPayload] = [
        {
            "id": vessel.id,
            "name": vessel.name,
            "before": plan.list_coverage_ranges(vessel.id),
            "after": list_ranges(vessel.id, added[vessel.id]),
        }
        for vessel in plan.vessels
        if vessel.id in vessel_ids
    ]
    return {
        "start_date": plan.window.start_date,
        "day_count": plan.window.day_count,
        "warning_days_before": sum(_count_warning_days(vessel["before"]) for vessel in vessels),
        "warning_days_after": sum(_count_warning_days(vessel["after"]) for vessel in vessels),
        "vessels": vessels,
    }


def _count_warning_days(ranges: Iterable[CoverageRange]) -> int:
    return len(
        {
            ordinal
            for item in ranges
            if item.kind in CREW_WARNINGS
            for ordinal in range(item.start_date.toordinal(), item.end_date.toordinal() + 1)
        }
    )


def _describe_position(position: StoredPosition) -> PositionPayload:
    return {
        "vessel_id": position["vessel_id"],
        "role_on_board": rows.to_role_on_board(position["is_captain"]),
        "start": rows.to_datetime(position["start"]),
        "end": rows.to_datetime(position["end"]),
    }
