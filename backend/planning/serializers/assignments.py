from typing import Any

from django.db import models
from rest_framework import serializers

from core.fields import TimestampField
from core.payload_schema import describe_payload
from core.serializers import RECORD_FIELDS, RecordSerializer
from planning.models import Assignment
from planning.reads.assignment_details import AssignmentDetailPayload
from planning.rules.eligibility import ReasonCode
from planning.serializers.fields import TimePeriodValidation, build_user_field, build_vessel_field


class EditScope(models.TextChoices):
    THIS = "this"
    FOLLOWING = "following"


class AssignmentSerializer(TimePeriodValidation, RecordSerializer[Assignment]):
    vessel_id = build_vessel_field()
    vessel_name = serializers.CharField(source="vessel.name", read_only=True)
    user_id = build_user_field()
    user_name = serializers.CharField(source="user.name", read_only=True)

    class Meta:
        model = Assignment
        fields = [
            *RECORD_FIELDS,
            "vessel_id",
            "vessel_name",
            "user_id",
            "user_name",
            "role_on_board",
            "start",
            "end",
            "note",
            "rotation_id",
            "acknowledged_at",
        ]


AssignmentDetailSerializer = describe_payload(AssignmentDetailPayload, extends=AssignmentSerializer)


class ScheduleSerializer(serializers.Serializer[Any]):
    results = AssignmentDetailSerializer(many=True)


class EditScopeSerializer(serializers.Serializer[Any]):
    scope = serializers.ChoiceField(EditScope.choices, default=EditScope.THIS)


class AcknowledgementSerializer(serializers.Serializer[Any]):
    updated_at = TimestampField(required=False, help_text="The version that the user has seen.")


class WarningDismissalSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField([(code.value, code.name) for code in ReasonCode])
