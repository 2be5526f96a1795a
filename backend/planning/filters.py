from datetime import date, timedelta
from typing import Any

from django.db.models import QuerySet
from django.utils import timezone
from django_filters import rest_framework as filters

from core.fields import SUPPORTED_YEARS
from planning.models import AbsenceStatus
from planning.rules.intervals import get_day_start
from planning.serializers.certificates import CertificateStatus, get_expiry_ranges


class PeriodFilter(filters.FilterSet):  # type: ignore[misc]
    """`from` and `to` select the records that overlap those days; `isFinished` splits at now."""

    to = filters.DateFilter(method="filter_to")
    is_finished = filters.BooleanFilter(method="filter_is_finished")

    @classmethod
    def get_filters(cls) -> dict[str, Any]:
        # `from` is a keyword, so it cannot be declared as an attribute.
        return {"from": filters.DateFilter(method="filter_from"), **super().get_filters()}


class AssignmentFilter(PeriodFilter):
    vessel_id = filters.UUIDFilter()
    user_id = filters.UUIDFilter()

    def filter_from(self, queryset: QuerySet[Any], name: str, value: date) -> QuerySet[Any]:
        return queryset.filter(end__gt=get_day_start(value, self.request.user.company.zone_info))

    def filter_to(self, queryset: QuerySet[Any], name: str, value: date) -> QuerySet[Any]:
        next_day = min(value, date(SUPPORTED_YEARS.stop, 1, 1)) + timedelta(days=1)
        return queryset.filter(
            start__lt=get_day_start(next_day, self.request.user.company.zone_info)
        )

    def filter_is_finished(self, queryset: QuerySet[Any], name: str, value: bool) -> QuerySet[Any]:
        now = timezone.now()
        return queryset.filter(end__lte=now) if value else queryset.filter(end__gt=now)


class DatePeriodFilter(PeriodFilter):
    def filter_from(self, queryset: QuerySet[Any], name: str, value: date) -> QuerySet[Any]:
        return queryset.filter(end_date__gte=value)

    def filter_to(self, queryset: QuerySet[Any], name: str, value: date) -> QuerySet[Any]:
        return queryset.filter(start_date__lte=value)

    def filter_is_finished(self, queryset: QuerySet[Any], name: str, value: bool) -> QuerySet[Any]:
        today = self.request.user.company.get_today()
        return (
            queryset.filter(end_date__lt=today) if value else queryset.filter(end_date__gte=today)
        )


class AbsenceFilter(DatePeriodFilter):
    user_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=AbsenceStatus.choices)


class OutOfServicePeriodFilter(DatePeriodFilter):
    vessel_id = filters.UUIDFilter()


class CertificateFilter(filters.FilterSet):  # type: ignore[misc]
    user_id = filters.UUIDFilter()
    status = filters.ChoiceFilter(choices=CertificateStatus.choices, method="filter_status")

    def filter_status(self, queryset: QuerySet[Any], name: str, value: str) -> QuerySet[Any]:
        expiry_ranges = get_expiry_ranges(self.request.user.company.get_today())
        return queryset.filter(expires_on__range=expiry_ranges[CertificateStatus(value)])
