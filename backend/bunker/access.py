"""The office reaches every vessel's readings, and a captain those of the current vessel."""

from datetime import datetime

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from core.errors import ForbiddenError
from core.roles import Role
from fleet.models import Vessel
from planning.presence import find_assignment_at, is_captain, require_assignment_at


def get_readable_vessels(user: User) -> QuerySet[Vessel]:
    if user.is_office:
        return Vessel.objects.all()
    assignment = find_assignment_at(user, timezone.now())
    if assignment and is_captain(assignment):
        return Vessel.objects.filter(pk=assignment.vessel_id)
    if user.role == Role.CAPTAIN:
        return Vessel.objects.none()
    raise _build_not_captain_error()


def check_entry_permission(user: User, vessel: Vessel, taken_at: datetime) -> None:
    """Judge by `taken_at`, so that a queued reading still arrives after the captain has left."""
    if user.is_office:
        return
    if not is_captain(require_assignment_at(user, taken_at, vessel.id)):
        raise _build_not_captain_error()


def _build_not_captain_error() -> ForbiddenError:
    return ForbiddenError("not_captain", "Only the captain and the office may use bunker readings.")
