"""Query parameters of the planning reads."""

from typing import Any

from rest_framework import serializers

from core.fields import CalendarDateField, TimestampField
from planning.models import RoleOnBoard
from planning.reads.plan import COVERAGE_DAY_COUNT
from planning.rules.intervals import DayGrid, Interval
from planning.serializers.fields import TimePeriodValidation

MAX_WINDOW_DAYS = 400


class WindowSerializer(serializers.Serializer[Any]):
    days = serializers.IntegerField(
        min_value=1, max_value=MAX_WINDOW_DAYS, default=COVERAGE_DAY_COUNT
    )

    def get_fields(self) -> dict[str, Any]:
        # `from` is a keyword, so it cannot be declared as an attribute.
        start_date = CalendarDateField(required=False, help_text="Today by default.")
        return {"from": start_date, **super().get_fields()}

    def get_window(self) -> DayGrid:
        company = self.context["request"].user.company
        start_date = self.validated_data.get("from") or company.get_today()
        return DayGrid(start_date, self.validated_data["days"], company.zone_info)


class CrewChangeQuerySerializer(WindowSerializer):
    vessel_id = serializers.UUIDField(required=False)


class PeriodQuerySerializer(TimePeriodValidation):
    start = TimestampField()
    end = TimestampField()

    def get_interval(self) -> Interval:
        values = self.validated_data
        return Interval(values["start"].timestamp(), values["end"].timestamp())


class AvailabilityQuerySerializer(PeriodQuerySerializer):
    exclude_assignment_id = serializers.UUIDField(required=False)


class CandidateQuerySerializer(PeriodQuerySerializer):
    role_on_board = serializers.ChoiceField(RoleOnBoard.choices)
