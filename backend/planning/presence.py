"""Who is on board at a given time. Bunker readings and tasks base their permissions on this."""

from collections import defaultdict
from datetime import date, datetime
from uuid import UUID

from django.db.models import Q, QuerySet

from accounts.models import User
from core.errors import ForbiddenError
from core.roles import Role
from planning.models import Assignment, OutOfServicePeriod, RoleOnBoard

IS_CAPTAIN = Q(role_on_board=RoleOnBoard.CAPTAIN) | Q(user__role=Role.CAPTAIN)


def filter_assignments_at(time: datetime) -> QuerySet[Assignment]:
    return Assignment.objects.filter(end__gt=time, start__lte=time)


def find_assignment_at(
    user: User, time: datetime, vessel_id: UUID | None = None
) -> Assignment | None:
    """Return the assignment of `user` at `time`, provided it is on `vessel_id` if that is given."""
    assignment = filter_assignments_at(time).filter(user=user).order_by("end").first()
    if assignment is None or vessel_id not in (None, assignment.vessel_id):
        return None
    assignment.user = user
    return assignment


def require_assignment_at(user: User, time: datetime, vessel_id: UUID) -> Assignment:
    assignment = find_assignment_at(user, time, vessel_id)
    if assignment is None:
        raise ForbiddenError("not_on_board", "The user has no assignment on vesselId at that time.")
    return assignment


def is_captain(assignment: Assignment) -> bool:
    return assignment.role_on_board == RoleOnBoard.CAPTAIN or assignment.user.role == Role.CAPTAIN


def get_captain_ids_by_vessel(time: datetime) -> dict[UUID, list[UUID]]:
    """Return the active captains on board at `time`. Vessels without one have no entry."""
    assignments = filter_assignments_at(time).filter(IS_CAPTAIN, user__active=True)
    captain_ids = defaultdict(list)
    for vessel_id, user_id in assignments.values_list("vessel_id", "user_id"):
        captain_ids[vessel_id].append(user_id)
    return dict(captain_ids)


def get_user_ids_on_board(
    vessel_id: UUID, time: datetime, captains_only: bool = False
) -> list[UUID]:
    assignments = filter_assignments_at(time).filter(vessel_id=vessel_id, user__active=True)
    if captains_only:
        assignments = assignments.filter(IS_CAPTAIN)
    return list(assignments.values_list("user_id", flat=True))


def get_out_of_service_vessel_ids(day: date) -> set[UUID]:
    periods = OutOfServicePeriod.objects.filter(end_date__gte=day, start_date__lte=day)
    return set(periods.values_list("vessel_id", flat=True))
