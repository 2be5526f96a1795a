import django_filters
from django.db.models import QuerySet

from tasks.models import IS_UNFINISHED, Task, TaskStatus, build_overdue_condition


class TaskFilter(django_filters.FilterSet):  # type: ignore[misc]
    vessel_id = django_filters.UUIDFilter()
    user_id = django_filters.UUIDFilter(field_name="assignee_id", label="The assignee.")
    status = django_filters.ChoiceFilter(choices=TaskStatus.choices)
    is_unfinished = django_filters.BooleanFilter(method="filter_unfinished")
    is_overdue = django_filters.BooleanFilter(method="filter_overdue")

    def filter_unfinished(self, tasks: QuerySet[Task], name: str, value: bool) -> QuerySet[Task]:
        return tasks.filter(IS_UNFINISHED if value else ~IS_UNFINISHED)

    def filter_overdue(self, tasks: QuerySet[Task], name: str, value: bool) -> QuerySet[Task]:
        is_overdue = build_overdue_condition(self.request.user.company.get_today())
        return tasks.filter(is_overdue if value else ~is_overdue)
