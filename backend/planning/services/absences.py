"""Requests, decisions, and the effect of an approved absence on assignments."""

from datetime import datetime
from typing import TypedDict
from uuid import UUID

from django.db import models

from accounts.models import User
from accounts.services import list_office_user_ids
from core.errors import ConflictError
from notifications.messages import Message
from notifications.services import notify_users
from planning.models import Absence, AbsenceStatus, Assignment, RoleOnBoard
from planning.reads.rows import to_datetime
from planning.rules.intervals import subtract_intervals
from planning.services.assignments import copy_assignment, lock_plan, save_assignments
from planning.signals import assignment_split

DECISION_MESSAGES = {
    AbsenceStatus.APPROVED: Message.ABSENCE_APPROVED,
    AbsenceStatus.DECLINED: Message.ABSENCE_DECLINED,
}


class AssignmentAction(models.TextChoices):
    """What happens to an assignment that an approved absence overlaps."""

    KEEP = "keep"
    # Keep only its first part outside the absence.
    SHORTEN = "shorten"
    # Keep its parts before and after the absence.
    SPLIT = "split"


class VacatedPositionPayload(TypedDict):
    vessel_id: UUID
    vessel_name: str
    role_on_board: RoleOnBoard
    start: datetime
    end: datetime


def reject_overlapping_absence(absence: Absence) -> None:
    """Only equal kinds conflict, since someone can fall sick during leave or training."""
    others = Absence.objects.filter(
        user_id=absence.user_id,
        kind=absence.kind,
        end_date__gte=absence.start_date,
        start_date__lte=absence.end_date,
    )
    if other := others.exclude(id=absence.id).exclude(status=AbsenceStatus.DECLINED).first():
        raise ConflictError(
            "absence_duplicate",
            "The user has an absence of this kind in this period.",
            meta={"start_date": other.start_date, "end_date": other.end_date},
        )


def announce_request(absence: Absence) -> None:
    params = {"person": absence.user.name, **_get_date_params(absence)}
    notify_users(list_office_user_ids(), Message.ABSENCE_REQUESTED, absence.user_id, params)


def decide_absence(absence: Absence, status: AbsenceStatus) -> bool:
    """Give a requested absence `status`. Return False if it has that status already."""
    if absence.status == status:
        return False
    if absence.status != AbsenceStatus.REQUESTED:
        raise ConflictError("absence_already_decided", f"The absence is {absence.status}.")
    absence.status = status
    absence.save()
    notify_users(
        [absence.user_id], DECISION_MESSAGES[status], absence.id, _get_date_params(absence)
    )
    return True


def vacate_assignments(
    actor: User, absence: Absence, action: AssignmentAction
) -> list[VacatedPositionPayload]:
    """Apply `action` to the assignments that `absence` overlaps; return the time left unfilled."""
    lock_plan()
    absent = absence.get_interval(actor.company.zone_info)
    assignments = Assignment.objects.filter(
        user_id=absence.user_id,
        end__gt=to_datetime(absent.start),
        start__lt=to_datetime(absent.end),
    )
    updated, deleted = [], []
    remainders: dict[Assignment, Assignment] = {}
    vacated: list[VacatedPositionPayload] = []
    for assignment in assignments.select_related("user", "vessel").order_by("start"):
        parts = subtract_intervals(assignment.interval, [absent])
        if action == AssignmentAction.SHORTEN:
            parts = parts[:1]
        times = [{"start": to_datetime(start), "end": to_datetime(end)} for start, end in parts]
        if times:
            updated.append(copy_assignment(assignment, **times[0]))
            if len(times) > 1:
                remainders[assignment] = _build_remainder(assignment, **times[1])
        # Deleting would withdraw its tickets unasked. An absent person is no coverage either way.
        elif not assignment.tickets.filter(status="confirmed").exists():
            deleted.append(assignment)
        vacated += [
            {
                "vessel_id": assignment.vessel_id,
                "vessel_name": assignment.vessel.name,
                "role_on_board": RoleOnBoard(assignment.role_on_board),
                "start": to_datetime(start),
                "end": to_datetime(end),
            }
            for start, end in subtract_intervals(assignment.interval, parts)
        ]
    if action != AssignmentAction.KEEP:
        save_assignments(
            actor,
            created=list(remainders.values()),
            updated=updated,
            deleted=deleted,
            origins={remainder.id: assignment for assignment, remainder in remainders.items()},
        )
        for assignment, remainder in remainders.items():
            assignment_split.send(Assignment, assignment=assignment, remainder=remainder)
    return vacated


def _build_remainder(assignment: Assignment, start: datetime, end: datetime) -> Assignment:
    return Assignment(
        vessel=assignment.vessel,
        user=assignment.user,
        role_on_board=assignment.role_on_board,
        note=assignment.note,
        rotation_id=assignment.rotation_id,
        start=start,
        end=end,
    )


def _get_date_params(absence: Absence) -> dict[str, object]:
    return {"first_day": absence.start_date, "last_day": absence.end_date}
