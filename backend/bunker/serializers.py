import re
from datetime import datetime, time
from typing import Any

from rest_framework import serializers

from bunker.models import MAX_COUNTER_READING, MAX_LEVEL_LITRES, BunkerReading
from core.fields import EntryTimeField, GroupedIntegerField, RelatedIdField, TimestampField
from core.serializers import RECORD_FIELDS, RecordSerializer
from fleet.models import Vessel

CALENDAR_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")


class PeriodEndField(TimestampField):
    """A timestamp, or a calendar date that stands for the end of that day."""

    def to_internal_value(self, value: datetime | str) -> datetime:
        if isinstance(value, str) and CALENDAR_DATE_PATTERN.fullmatch(value):
            value = f"{value}T{time.max}"
        return super().to_internal_value(value)


class BunkerReadingSerializer(RecordSerializer[BunkerReading]):
    client_id = serializers.CharField(max_length=100, required=False)
    vessel_id = RelatedIdField[Vessel](source="vessel", queryset=Vessel.objects)
    user_id = serializers.UUIDField(read_only=True)
    level_litres = GroupedIntegerField(min_value=0, max_value=MAX_LEVEL_LITRES)
    counter_reading = GroupedIntegerField(
        min_value=0, max_value=MAX_COUNTER_READING, allow_null=True, required=False
    )
    taken_at = EntryTimeField(required=False)

    class Meta:
        model = BunkerReading
        fields = [
            *RECORD_FIELDS,
            "vessel_id",
            "user_id",
            "level_litres",
            "counter_reading",
            "taken_at",
            "is_back_dated",
        ]

    def validate_vessel_id(self, vessel: Vessel) -> Vessel:
        if self.instance and self.instance.vessel_id != vessel.id:
            raise serializers.ValidationError(
                "A reading cannot move to another vessel.", "immutable"
            )
        return vessel


class PeriodSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, Any]:
        # "from" is a Python keyword, so it cannot be declared as an attribute.
        return {"from": TimestampField(required=False), "to": PeriodEndField(required=False)}

    def validate(self, attrs: dict[str, datetime]) -> dict[str, datetime]:
        if "from" in attrs and "to" in attrs and attrs["to"] < attrs["from"]:
            raise serializers.ValidationError({"to": "to precedes from."}, "end_before_start")
        return attrs
