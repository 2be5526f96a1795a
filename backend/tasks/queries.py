from collections import Counter
from datetime import date
from typing import NamedTuple

from django.db.models import Count, Q

from tasks.models import IS_UNFINISHED, Task


class TaskCounts(NamedTuple):
    """Counts by vessel id, as text."""

    unfinished: Counter[str]
    overdue: Counter[str]


def count_tasks_by_vessel(today: date) -> TaskCounts:
    rows = (
        Task.objects.filter(IS_UNFINISHED)
        .values_list("vessel_id")
        .annotate(unfinished=Count("*"), overdue=Count("deadline", filter=Q(deadline__lt=today)))
    )
    counts = TaskCounts(Counter(), Counter())
    for vessel_id, unfinished_count, overdue_count in rows:
        counts.unfinished[str(vessel_id)] = unfinished_count
        counts.overdue[str(vessel_id)] = overdue_count
    return counts
