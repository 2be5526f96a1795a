"""Creates the assignments of a rotation, and edits them from one onwards."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any, TypedDict
from uuid import UUID, uuid4

from accounts.models import User
from fleet.models import Vessel
from planning.models import Assignment, RoleOnBoard
from planning.reads.conflicts import ConflictPayload
from planning.rules.rotation import expand_rotation, shift_local_time
from planning.services.assignments import (
    copy_assignment,
    find_conflicts,
    lock_plan,
    save_assignments,
)


@dataclass(frozen=True)
class Rotation:
    vessel: Vessel
    user: User
    role_on_board: RoleOnBoard
    start: datetime
    weeks_on: int
    weeks_off: int
    until_date: date
    # On board during the weeks that `user` is off.
    partner: User | None = None
    # Leave out conflicting periods instead of refusing the rotation.
    skip_conflicts: bool = False


class RotationPeriodPayload(TypedDict):
    user_id: UUID
    user_name: str
    start: datetime
    end: datetime
    conflict: ConflictPayload | None


class RotationPreviewPayload(TypedDict):
    conflict_count: int
    periods: list[RotationPeriodPayload]


def preview_rotation(actor: User, rotation: Rotation) -> RotationPreviewPayload:
    assignments = _build_assignments(actor, rotation)
    conflicts = find_conflicts(assignments, actor.company)
    return {
        "conflict_count": sum(conflict is not None for conflict in conflicts),
        "periods": [
            {
                "user_id": item.user_id,
                "user_name": item.user.name,
                "start": item.start,
                "end": item.end,
                "conflict": conflict,
            }
            for item, conflict in zip(assignments, conflicts, strict=True)
        ],
    }


def create_rotation(actor: User, rotation: Rotation) -> UUID:
    """Save the assignments of `rotation` atomically and return their `rotation_id`."""
    lock_plan()
    rotation_id = uuid4()
    assignments = _build_assignments(actor, rotation, rotation_id)
    if rotation.skip_conflicts:
        conflicts = find_conflicts(assignments, actor.company)
        assignments = [
            item for item, found in zip(assignments, conflicts, strict=True) if not found
        ]
    save_assignments(actor, created=assignments)
    return rotation_id


def list_following(assignment: Assignment) -> list[Assignment]:
    """Return `assignment` and the same person's later assignments of its rotation."""
    if assignment.rotation_id is None:
        return [assignment]
    later = Assignment.objects.filter(
        user_id=assignment.user_id, rotation_id=assignment.rotation_id, end__gt=assignment.end
    )
    return [assignment, *later.select_related("user", "vessel")]


def update_following(actor: User, assignment: Assignment, values: Mapping[str, Any]) -> None:
    """Apply the changed `values` from `assignment` onwards; times move by the same amount."""
    changes = {name: value for name, value in values.items() if getattr(assignment, name) != value}

    def edit_assignment(item: Assignment) -> Assignment:
        times = {
            name: shift_local_time(
                getattr(item, name),
                getattr(assignment, name),
                changes[name],
                actor.company.zone_info,
            )
            for name in changes.keys() & {"start", "end"}
        }
        return copy_assignment(item, **changes | times)

    save_assignments(actor, updated=[edit_assignment(item) for item in list_following(assignment)])


def _build_assignments(
    actor: User, rotation: Rotation, rotation_id: UUID | None = None
) -> list[Assignment]:
    periods = expand_rotation(
        rotation.start,
        rotation.weeks_on,
        rotation.weeks_off,
        rotation.until_date,
        actor.company.zone_info,
    )
    return [
        Assignment(
            vessel=rotation.vessel,
            user=user,
            role_on_board=rotation.role_on_board,
            start=period.start,
            end=period.end,
            rotation_id=rotation_id,
        )
        for period in periods
        if (user := rotation.partner if period.is_partner else rotation.user)
    ]
