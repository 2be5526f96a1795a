"""Saves the proposals that the planner accepts, if they still fit the plan."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from uuid import UUID

from accounts.models import User
from core.errors import ConflictError, InvalidInputError
from fleet.models import Vessel
from planning.gap_filling.extensions import merge_into_adjoining
from planning.gap_filling.loading import load_plan, load_problem
from planning.gap_filling.results import StoredProposal, get_result, restore_position
from planning.models import Assignment, GapFill, GapFillStatus
from planning.reads.rows import to_datetime, to_role_on_board
from planning.rules.intervals import Interval, subtract_intervals
from planning.services.assignments import lock_plan, save_assignments
from planning.solver.problem import Problem
from planning.solver.reservations import can_propose


def apply_proposals(actor: User, gap_fill: GapFill, indexes: Collection[int]) -> None:
    """Save the proposals at `indexes`, or none. The caller holds the row lock of `gap_fill`."""
    if gap_fill.status == GapFillStatus.APPLIED:
        return
    if gap_fill.status != GapFillStatus.DONE:
        raise ConflictError("gap_fill_not_done", "The run has no proposals to apply.")
    proposals = get_result(gap_fill)["proposals"]
    if max(indexes) >= len(proposals):
        raise InvalidInputError("invalid", "An index names no proposal.", attr="proposal_indexes")
    selected = {index: proposals[index] for index in sorted(indexes)}

    lock_plan()
    problem = load_problem(load_plan(actor.company, gap_fill.vessel_id))
    if outdated := _find_outdated(problem, selected):
        raise ConflictError(
            "proposals_outdated",
            "The plan has changed; meta.proposals lists those that no longer fit.",
            meta={
                "proposals": [{"index": index, "code": code} for index, code in outdated.items()]
            },
        )
    created, extended = merge_into_adjoining(_build_assignments(selected.values()))
    save_assignments(actor, created=created, updated=extended)
    gap_fill.status = GapFillStatus.APPLIED
    gap_fill.save()


def _find_outdated(problem: Problem, proposals: Mapping[int, StoredProposal]) -> dict[int, str]:
    """Return "person_unavailable" or "gap_closed" for each proposal that no longer fits."""
    vacant = defaultdict(list)
    for gap in problem.gaps:
        vacant[gap.vessel_id, gap.is_captain].append(gap.interval)
    proposed: dict[str, list[Interval]] = defaultdict(list)

    outdated = {}
    for index, proposal in proposals.items():
        position = restore_position(proposal)
        person = problem.people.get(proposal["user_id"])
        key = (position.vessel_id, position.is_captain)
        remaining = _subtract_from_vacancies(vacant[key], position.interval)
        if remaining is None:
            outdated[index] = "gap_closed"
        elif person is None or not can_propose(person, position, proposed[person.id]):
            outdated[index] = "person_unavailable"
        else:
            vacant[key] = remaining
            proposed[person.id].append(position.interval)
    return outdated


def _subtract_from_vacancies(
    vacancies: list[Interval], interval: Interval
) -> list[Interval] | None:
    """Return what one person in `interval` leaves of `vacancies`, or None if it does not fit."""
    uncovered, remaining = [interval], []
    for vacancy in vacancies:
        remaining += subtract_intervals(vacancy, uncovered)
        uncovered = [part for item in uncovered for part in subtract_intervals(item, [vacancy])]
    return None if uncovered else remaining


def _build_assignments(proposals: Collection[StoredProposal]) -> list[Assignment]:
    users = User.objects.in_bulk({item["user_id"] for item in proposals})
    vessels = Vessel.objects.in_bulk({item["vessel_id"] for item in proposals})
    return [
        Assignment(
            user=users[UUID(item["user_id"])],
            vessel=vessels[UUID(item["vessel_id"])],
            role_on_board=to_role_on_board(item["is_captain"]),
            start=to_datetime(item["start"]),
            end=to_datetime(item["end"]),
        )
        for item in proposals
    ]
