"""The office manages every task. On board, everyone reads and reports, and the captain updates."""

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from core.errors import ForbiddenError
from planning.presence import find_assignment_at, is_captain
from tasks.models import Task


def filter_visible_tasks(tasks: QuerySet[Task], user: User) -> QuerySet[Task]:
    if user.is_office:
        return tasks
    assignment = find_assignment_at(user, timezone.now())
    return tasks.filter(vessel_id=assignment.vessel_id) if assignment else tasks.none()


def check_update_permission(user: User) -> None:
    """Check the role only; `filter_visible_tasks` has confined `user` to the current vessel."""
    if user.is_office:
        return
    assignment = find_assignment_at(user, timezone.now())
    if not (assignment and is_captain(assignment)):
        raise ForbiddenError("not_captain", "Only the captain and the office may update a task.")


def check_comment_permission(user: User, task: Task) -> None:
    """The reporter and the assignee may also comment, so that they can answer a question."""
    if user.id not in (task.created_by_id, task.assignee_id):
        check_update_permission(user)
