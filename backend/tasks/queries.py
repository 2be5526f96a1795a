from collections import Counter
from datetime import date
from typing import Any, NamedTuple

from django.db.models import Count, Q, QuerySet

from core.compiled_queries import CompiledQuery, Query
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


def query_task_counts(today: date) -> Query[TaskCounts]:
    return _select_counts(today=today).convert_with(_group_counts)


def _group_counts(rows: list[Any]) -> TaskCounts:
    counts = TaskCounts(Counter(), Counter())
    for vessel_id, unfinished_count, overdue_count in rows:
        counts.unfinished[vessel_id] = unfinished_count
        counts.overdue[vessel_id] = overdue_count
    return counts
