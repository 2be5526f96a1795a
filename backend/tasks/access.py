"""The office manages every task. On board, everyone reads and reports, and the captain updates.

An assignee also reads the task and comments on it while ashore.
"""

from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from accounts.models import User
from core.errors import ForbiddenError
from planning.presence import find_assignment_at, get_user_ids_on_board, is_captain
from tasks.models import Task


def filter_visible_tasks(tasks: QuerySet[Task], user: User) -> QuerySet[Task]:
    if user.is_office:
        return tasks
    is_visible = Q(assignee=user)
    if assignment := find_assignment_at(user, timezone.now()):
        is_visible |= Q(vessel_id=assignment.vessel_id)
    return tasks.filter(is_visible)


def get_reader_ids(task: Task) -> set[UUID]:
    """Return the users who may read `task` without being in the office."""
    user_ids = set(get_user_ids_on_board(task.vessel_id, timezone.now()))
    return user_ids | {task.assignee_id} if task.assignee_id else user_ids


def check_update_permission(user: User, task: Task) -> None:
    if user.is_office:
        return
    assignment = find_assignment_at(user, timezone.now(), task.vessel_id)
    if not (assignment and is_captain(assignment)):
        raise ForbiddenError("not_captain", "Only the captain and the office may update a task.")


def check_comment_permission(user: User, task: Task) -> None:
    """The reporter and the assignee may also comment, so that they can answer a question."""
    if user.id not in (task.created_by_id, task.assignee_id):
        check_update_permission(user, task)
