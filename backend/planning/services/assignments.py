"""The one write path for assignments: checks, storage, history, live event and notifications."""

from collections.abc import Mapping, Sequence
from copy import copy
from typing import Any
from uuid import UUID

from django.utils import timezone

from accounts.models import Company, User
from core.errors import ConflictError, InvalidInputError
from core.history import record_changes, take_snapshot
from core.live import publish_changes
from core.models import ChangeAction
from fleet.models import Vessel
from planning.models import Assignment
from planning.reads.conflicts import Commitments, ConflictPayload
from planning.rules.intervals import Interval, get_span, subtract_intervals
from planning.services.assignment_notifications import notify_assignees
from planning.signals import assignments_deleting

RESOURCE = "assignments"
BATCH_SIZE = 1000
EDITABLE_FIELDS = ["vessel", "user", "role_on_board", "start", "end", "note"]


def lock_plan() -> None:
    """Serialise the company's plan changes until the transaction ends. Call it before reading."""
    Company.objects.select_for_update(no_key=True).only("id").get()


def copy_assignment(assignment: Assignment, **values: Any) -> Assignment:
    edited = copy(assignment)
    edited.set_values(values)
    return edited


def save_assignments(
    actor: User,
    *,
    created: Sequence[Assignment] = (),
    updated: Sequence[Assignment] = (),
    deleted: Sequence[Assignment] = (),
    origins: Mapping[UUID, Assignment] | None = None,
) -> None:
    """Apply all changes or raise a CodedError, and notify each affected person once.

    Pass assignments with `user` and `vessel` loaded. `origins` maps the id of a created assignment
    to the stored one that it is split from, whose time does not count as added.
    """
    lock_plan()
    saved = [*created, *updated]
    if not saved and not deleted:
        return
    previous = Assignment.objects.select_related("vessel").in_bulk(item.id for item in updated)
    stored_by_id = {**previous, **(origins or {})}
    _validate_assignments(saved, stored_by_id)
    for conflict in find_conflicts(saved, actor.company, stored_by_id, deleted):
        if conflict:
            raise ConflictError(
                conflict["code"],
                f"{conflict['user_name']} is already on {conflict['vessel_name'] or 'an absence'} "
                f"from {conflict['start'].isoformat()} to {conflict['end'].isoformat()}.",
                meta=dict(conflict),
            )

    assignments_deleting.send(Assignment, actor=actor, assignments=deleted)
    record_changes(actor, RESOURCE, deleted, ChangeAction.DELETED)
    Assignment.objects.filter(id__in=[item.id for item in deleted]).delete()
    _update_assignments(actor, updated, previous)
    Assignment.objects.bulk_create(created, BATCH_SIZE)
    record_changes(actor, RESOURCE, created, ChangeAction.CREATED)

    notify_assignees(created, [(previous[item.id], item) for item in updated], deleted)
    changed = [*saved, *deleted]
    publish_changes(RESOURCE, changed, {item.user_id for item in (*changed, *previous.values())})


def find_conflicts(
    assignments: Sequence[Assignment],
    company: Company,
    previous: Mapping[UUID, Assignment] | None = None,
    deleted: Sequence[Assignment] = (),
) -> list[ConflictPayload | None]:
    """Return, for each of `assignments`, its conflict with the plan or with another of them.

    `previous` holds the stored versions of those that exist already. Only added time can conflict,
    so an assignment that was kept over an absence remains editable.
    """
    if not assignments:
        return []
    previous = previous or {}
    commitments = Commitments(
        get_span(item.interval for item in assignments),
        company.zone_info,
        excluded_ids=[*previous, *(item.id for item in deleted)],
        user_id__any=list({item.user_id for item in assignments}),
    )
    added_intervals = [_get_added_intervals(item, previous) for item in assignments]
    for item, added in zip(assignments, added_intervals, strict=True):
        for kept in subtract_intervals(item.interval, added):
            commitments.add_assignment(str(item.user_id), kept, item.vessel.name)

    conflicts = []
    for item, added in zip(assignments, added_intervals, strict=True):
        conflicts.append(commitments.find_overlap(str(item.user_id), item.user.name, added))
        commitments.add_assignment(str(item.user_id), item.interval, item.vessel.name)
    return conflicts


def validate_assignment(
    item: Assignment, previous: Mapping[UUID, Assignment], is_vessel_archived: bool
) -> None:
    """Raise InvalidInputError unless the period, vessel and user of `item` can be planned."""
    if item.end.timestamp() <= item.start.timestamp():
        raise InvalidInputError("end_before_start", "end must be after start.", attr="end")
    if is_vessel_archived:
        raise InvalidInputError("vessel_archived", "The vessel is deleted.", attr="vessel_id")
    deactivated_at = item.user.deactivated_at
    if deactivated_at and any(
        added.end > deactivated_at.timestamp() for added in _get_added_intervals(item, previous)
    ):
        raise InvalidInputError("user_inactive", "The user is deactivated.", attr="user_id")


def _get_added_intervals(
    assignment: Assignment, previous: Mapping[UUID, Assignment]
) -> list[Interval]:
    stored = previous.get(assignment.id)
    kept = [stored.interval] if stored and stored.user_id == assignment.user_id else []
    return subtract_intervals(assignment.interval, kept)


def _validate_assignments(
    assignments: Sequence[Assignment], previous: Mapping[UUID, Assignment]
) -> None:
    # The lock keeps a vessel from being archived while it gets an assignment.
    vessels = Vessel.objects.filter(id__in={item.vessel_id for item in assignments})
    archived = dict(vessels.select_for_update(no_key=True).values_list("id", "archived"))
    for item in assignments:
        validate_assignment(item, previous, archived[item.vessel_id])


def _update_assignments(
    actor: User, assignments: Sequence[Assignment], previous: Mapping[UUID, Assignment]
) -> None:
    for item in assignments:
        stored = previous[item.id]
        item.updated_at = timezone.now()
        item.acknowledged_at = None
        if (item.user_id, item.interval) != (stored.user_id, stored.interval):
            item.dismissed_warnings = []
    snapshots = {item.id: take_snapshot(previous[item.id]) for item in assignments}
    record_changes(actor, RESOURCE, assignments, ChangeAction.UPDATED, snapshots)
    # One statement, because the overlap constraint is checked at its end. It is an upsert, since
    # the CASE expressions of bulk_update take quadratic time.
    Assignment.objects.bulk_create(
        assignments,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[*EDITABLE_FIELDS, "updated_at", "acknowledged_at", "dismissed_warnings"],
    )
