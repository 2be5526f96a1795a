"""Serializer fields that several resources use."""

import re
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import Any, TypeVar

from django.db import models
from django.utils import timezone
from rest_framework import serializers

ModelT = TypeVar("ModelT", bound=models.Model)

MAX_CLOCK_SKEW = timedelta(minutes=5)
SUPPORTED_YEARS = range(1970, 2101)
YEAR_ERROR_MESSAGES = {"date_out_of_range": "The year must be between 1970 and 2100."}

# An integer with one kind of thousands separator.
GROUPED_INTEGER_PATTERN = re.compile(r"[1-9]\d{0,2}(?P<group>[.,\s])\d{3}(?:(?P=group)\d{3})*")
AMOUNT_PATTERN = re.compile(
    rf"(?P<units>\d+|{GROUPED_INTEGER_PATTERN.pattern})(?!(?P=group))[.,](?P<fraction>\d\d?)"
)


class RelatedIdField(serializers.PrimaryKeyRelatedField[ModelT]):
    """A relation by UUID. Pass the scoped manager, as in `queryset=Vessel.objects`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)


class GroupedIntegerField(serializers.IntegerField):
    """Reads the text "15.000" as 15000, where the base field reads 15."""

    def to_internal_value(self, data: Any) -> int:
        if isinstance(data, str) and GROUPED_INTEGER_PATTERN.fullmatch(data.strip()):
            data = re.sub(r"\D", "", data)
        elif isinstance(data, str) and "." in data:
            self.fail("invalid")
        return super().to_internal_value(data)


class AmountField(serializers.DecimalField):
    """Also reads "42,50", "1.234,50" and "1,234.50". The ambiguous "1.234" is refused."""

    def to_internal_value(self, data: Any) -> Decimal:
        if isinstance(data, str) and (match := AMOUNT_PATTERN.fullmatch(data.strip())):
            data = re.sub(r"\D", "", match["units"]) + "." + match["fraction"]
        return super().to_internal_value(data)


class TimestampField(serializers.DateTimeField):
    """An ISO 8601 timestamp. One without an offset is read in the company's time zone."""

    default_error_messages = {**YEAR_ERROR_MESSAGES}

    def enforce_timezone(self, value: datetime) -> datetime:
        if value.year not in SUPPORTED_YEARS:
            self.fail("date_out_of_range")
        if timezone.is_naive(value):
            value = value.replace(tzinfo=self.context["request"].user.company.zone_info)
        return super().enforce_timezone(value)


class EntryTimeField(TimestampField):
    """When a value was entered on a device: in the past, allowing for MAX_CLOCK_SKEW."""

    default_error_messages = {"time_in_future": "The time is more than 5 minutes in the future."}

    def to_internal_value(self, value: datetime | str) -> datetime:
        entry_time = super().to_internal_value(value)
        if entry_time > timezone.now() + MAX_CLOCK_SKEW:
            self.fail("time_in_future")
        return entry_time


class CalendarDateField(serializers.DateField):
    default_error_messages = {**YEAR_ERROR_MESSAGES}

    def to_internal_value(self, value: date | str) -> date:
        parsed_date = super().to_internal_value(value)
        if parsed_date.year not in SUPPORTED_YEARS:
            self.fail("date_out_of_range")
        return parsed_date
