from typing import Any

from rest_framework import serializers

from core.fields import CalendarDateField, RelatedIdField, TimestampField
from planning.models import Assignment
from planning.serializers.fields import build_vessel_field

MAX_PARTICIPANT_COUNT = 100


def _build_assignment_list_field(source: str) -> serializers.ListField:
    child = RelatedIdField[Assignment](queryset=Assignment.objects)
    return serializers.ListField(child=child, source=source, max_length=MAX_PARTICIPANT_COUNT)


class CrewChangeMoveSerializer(serializers.Serializer[Any]):
    leaver_ids = _build_assignment_list_field("leavers")
    joiner_ids = _build_assignment_list_field("joiners")
    time = TimestampField(source="new_time", help_text="The new time of the earliest of them.")


class CrewChangeLocationSerializer(serializers.Serializer[Any]):
    vessel_id = build_vessel_field()
    date = CalendarDateField()
    location = serializers.CharField(max_length=200, allow_blank=True)
