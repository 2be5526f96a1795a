from collections import Counter
from datetime import date
from typing import Any, NamedTuple

from django.db.models import Count, Q, QuerySet

from core.compiled_queries import CompiledQuery
from tasks.models import IS_UNFINISHED, Task


class TaskCounts(NamedTuple):
    """Counts by vessel id, as text."""

    unfinished: Counter[str]
    overdue: Counter[str]


@CompiledQuery
def _select_counts(today: date) -> QuerySet[Task, Any]:
    return (
        Task.objects.filter(IS_UNFINISHED)
        .values_list("vessel_id")
        .annotate(unfinished=Count("*"), overdue=Count("deadline", filter=Q(deadline__lt=today)))
    )


def count_tasks_by_vessel(today: date) -> TaskCounts:
    counts = TaskCounts(Counter(), Counter())
    for vessel_id, unfinished_count, overdue_count in _select_counts(today=today).get_result():
        counts.unfinished[str(vessel_id)] = unfinished_count
        counts.overdue[str(vessel_id)] = overdue_count
    return counts
