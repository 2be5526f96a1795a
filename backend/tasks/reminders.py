from collections.abc import Sequence
from datetime import date, timedelta

from django.db.models import F, QuerySet
from django.utils import timezone

from accounts.models import Company
from accounts.services import list_office_user_ids
from notifications.messages import Message
from notifications.services import Notice, send_notices
from planning.presence import get_captain_ids_by_vessel
from tasks.models import IS_UNFINISHED, Task, build_overdue_condition
from tasks.services import build_task_notice


def send_task_reminders(company: Company) -> None:
    today = company.get_today()
    _send_due_reminders(today)
    _send_overdue_reminders(today)


def _send_due_reminders(today: date) -> None:
    """Tell the assignee, or else the captains, the day before the deadline.

    A deadline of `today` catches a task that was created after yesterday's run.
    """
    captain_ids_by_vessel = get_captain_ids_by_vessel(timezone.now())
    tasks = _lock_unreminded_tasks("due_reminder_deadline")
    notices = []
    for task in tasks.filter(deadline__range=(today, today + timedelta(days=1))):
        if task.assignee and task.assignee.active:
            user_ids = [task.assignee.id]
        else:
            user_ids = captain_ids_by_vessel.get(task.vessel_id, [])
        if user_ids:
            notices.append(build_task_notice(user_ids, Message.TASK_DUE, task, day=task.deadline))
    _send_reminders(notices, "due_reminder_deadline")


def _send_overdue_reminders(today: date) -> None:
    office_ids = list_office_user_ids()
    tasks = _lock_unreminded_tasks("overdue_reminder_deadline")
    notices = [
        build_task_notice(office_ids, Message.TASK_OVERDUE, task, day=task.deadline)
        for task in tasks.filter(build_overdue_condition(today))
    ]
    _send_reminders(notices, "overdue_reminder_deadline")


def _send_reminders(notices: Sequence[Notice], reminder_field: str) -> None:
    send_notices(notices)
    tasks = Task.objects.filter(pk__in=[notice.ref_id for notice in notices])
    tasks.update(**{reminder_field: F("deadline")})


def _lock_unreminded_tasks(reminder_field: str) -> QuerySet[Task]:
    """A concurrent run waits for the locks, and then no longer matches the reminded tasks."""
    return (
        Task.objects.filter(IS_UNFINISHED, vessel__archived=False)
        .exclude(**{reminder_field: F("deadline")})
        .select_related("vessel", "assignee")
        .select_for_update(of=["self"], no_key=True)
        .order_by("pk")
    )
