from datetime import date, timedelta

from django.db.models import F, QuerySet
from django.utils import timezone

from accounts.models import Company
from accounts.services import list_office_user_ids
from notifications.messages import Message
from planning.presence import get_captain_ids_by_vessel
from tasks.models import IS_UNFINISHED, Task, build_overdue_condition
from tasks.services import notify_about_task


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
    for task in tasks.filter(deadline__range=(today, today + timedelta(days=1))):
        if task.assignee and task.assignee.active:
            user_ids = [task.assignee.id]
        else:
            user_ids = list(captain_ids_by_vessel.get(task.vessel_id, []))
        if user_ids:
            notify_about_task(user_ids, Message.TASK_DUE, task, day=task.deadline)
            Task.objects.filter(pk=task.pk).update(due_reminder_deadline=task.deadline)


def _send_overdue_reminders(today: date) -> None:
    office_ids = list_office_user_ids()
    for task in _lock_unreminded_tasks("overdue_reminder_deadline").filter(
        build_overdue_condition(today)
    ):
        notify_about_task(office_ids, Message.TASK_OVERDUE, task, day=task.deadline)
        Task.objects.filter(pk=task.pk).update(overdue_reminder_deadline=task.deadline)


def _lock_unreminded_tasks(reminder_field: str) -> QuerySet[Task]:
    """A concurrent run waits for the locks, and then no longer matches the reminded tasks."""
    return (
        Task.objects.filter(IS_UNFINISHED, vessel__archived=False)
        .exclude(**{reminder_field: F("deadline")})
        .select_related("vessel", "assignee")
        .select_for_update(of=["self"], no_key=True)
        .order_by("pk")
    )
