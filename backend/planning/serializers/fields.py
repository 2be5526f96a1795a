"""Fields and checks that several planning serializers share."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from rest_framework import serializers

from accounts.models import User
from core.fields import RelatedIdField
from fleet.models import Vessel

MAX_PERIOD = timedelta(days=1100)


def build_vessel_field() -> RelatedIdField[Vessel]:
    return RelatedIdField(source="vessel", queryset=Vessel.objects)


def build_user_field(source: str = "user", **options: Any) -> RelatedIdField[User]:
    return RelatedIdField(source=source, queryset=User.objects, **options)


def validate_period(
    values: Mapping[str, Any], instance: object, start_name: str, end_name: str, minimum: timedelta
) -> None:
    """Check the length of a period whose bounds are in `values` or, if not sent, on `instance`."""
    start, end = (values.get(name) or getattr(instance, name) for name in (start_name, end_name))
    if end - start < minimum:
        message, code = f"{end_name} must be after {start_name}.", "end_before_start"
    elif end - start > MAX_PERIOD:
        message, code = f"The period exceeds {MAX_PERIOD.days} days.", "period_too_long"
    else:
        return
    raise serializers.ValidationError({end_name: message}, code)


class TimePeriodValidation(serializers.Serializer[Any]):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_period(attrs, self.instance, "start", "end", timedelta.resolution)
        return attrs


class DatePeriodValidation(serializers.Serializer[Any]):
    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_period(attrs, self.instance, "start_date", "end_date", timedelta(0))
        return attrs
