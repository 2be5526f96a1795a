"""Turns a proposal to stay longer or to board earlier into an edit of the existing assignment."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from planning.models import Assignment

BoundaryKey = tuple[UUID, UUID, str, float]


def merge_into_adjoining(
    proposed: Sequence[Assignment],
) -> tuple[list[Assignment], list[Assignment]]:
    """Return the assignments to create, and the stored ones that were extended by the others.

    A stored assignment adjoins a proposed one if it has the same user, vessel and role.
    """
    stored = Assignment.objects.select_related("user", "vessel").filter(
        user_id__in={item.user_id for item in proposed},
        end__gte=min(item.start for item in proposed),
        start__lte=max(item.end for item in proposed),
    )
    by_end = {_get_boundary_key(item, item.end): item for item in stored}
    by_start = {_get_boundary_key(item, item.start): item for item in stored}

    created, extended = [], {}
    for item in proposed:
        if earlier := by_end.get(_get_boundary_key(item, item.start)):
            earlier.end = item.end
            extended[earlier.id] = earlier
        elif later := by_start.get(_get_boundary_key(item, item.end)):
            later.start = item.start
            extended[later.id] = later
        else:
            created.append(item)
    return created, list(extended.values())


def _get_boundary_key(assignment: Assignment, time: datetime) -> BoundaryKey:
    return assignment.user_id, assignment.vessel_id, assignment.role_on_board, time.timestamp()
