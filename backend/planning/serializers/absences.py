from typing import Any, TypedDict

from rest_framework import serializers

from core.payload_schema import describe_payload
from core.serializers import RECORD_FIELDS, RecordSerializer
from planning.models import Absence
from planning.serializers.fields import DatePeriodValidation, build_user_field
from planning.services.absences import AssignmentAction, VacatedPositionPayload


class AbsenceApprovalSerializer(serializers.Serializer[Any]):
    assignment_action = serializers.ChoiceField(
        AssignmentAction.choices, required=False, write_only=True, help_text="keep by default."
    )


class AbsenceSerializer(AbsenceApprovalSerializer, DatePeriodValidation, RecordSerializer[Absence]):
    user_id = build_user_field(required=False, help_text="The signed-in user by default.")
    user_name = serializers.CharField(source="user.name", read_only=True)

    class Meta:
        model = Absence
        fields = [
            *RECORD_FIELDS,
            "user_id",
            "user_name",
            "kind",
            "status",
            "start_date",
            "end_date",
            "assignment_action",
        ]
        read_only_fields = ["status"]


class AbsenceOutcomePayload(TypedDict):
    vacated_positions: list[VacatedPositionPayload]


AbsenceOutcomeSerializer = describe_payload(AbsenceOutcomePayload, extends=AbsenceSerializer)
