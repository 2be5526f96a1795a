from datetime import date

from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import User
from core.models import CompanyOwnedModel
from files.models import StoredFile
from fleet.models import Vessel

MAX_PHOTO_COUNT = 5


class TaskStatus(models.TextChoices):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    DONE = "done"


# The condition of the partial index; a query must repeat it to use that index.
IS_UNFINISHED = Q(status__in=[TaskStatus.OPEN, TaskStatus.IN_PROGRESS])


def build_overdue_condition(today: date) -> Q:
    return IS_UNFINISHED & Q(deadline__isnull=False, deadline__lt=today)


class Task(CompanyOwnedModel):
    vessel = models.ForeignKey(
        Vessel, on_delete=models.CASCADE, related_name="tasks", db_index=False
    )
    title = models.CharField(max_length=120)
    description = models.CharField(max_length=4000, blank=True)
    deadline = models.DateField(null=True)
    assignee = models.ForeignKey(
        User, on_delete=models.SET_NULL, related_name="assigned_tasks", null=True
    )
    status = models.CharField(max_length=11, choices=TaskStatus, default=TaskStatus.OPEN)
    created_by = models.ForeignKey(User, on_delete=models.CASCADE, related_name="created_tasks")
    reported_at = models.DateTimeField(default=timezone.now)
    # The deadline that each reminder was last sent for, so a new deadline gets new reminders.
    due_reminder_deadline = models.DateField(null=True, editable=False)
    overdue_reminder_deadline = models.DateField(null=True, editable=False)

    class Meta:
        indexes = [
            models.Index(fields=["company", "created_at"], name="task_company_created_at"),
            models.Index(fields=["vessel", "company", "created_at"], name="task_vessel_created_at"),
            models.Index(
                fields=["company", "vessel", "deadline"],
                condition=IS_UNFINISHED,
                name="task_unfinished",
            ),
        ]


class TaskPhoto(CompanyOwnedModel):
    task = models.ForeignKey(Task, on_delete=models.CASCADE, related_name="task_photos")
    file = models.ForeignKey(StoredFile, on_delete=models.PROTECT)


class TaskEvent(CompanyOwnedModel):
    """An entry in a task's follow-up: a comment if it has `text`, else a change to `status`."""

    task = models.ForeignKey(Task, on_delete=models.CASCADE, related_name="events")
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="task_events")
    text = models.CharField(max_length=2000, blank=True)
    # NULL rather than "" keeps the empty string out of the API's status enumeration.
    status = models.CharField(max_length=11, choices=TaskStatus, null=True)  # noqa: DJ001
