from datetime import timedelta
from typing import Any

from rest_framework import serializers

from core.fields import CalendarDateField, TimestampField
from core.serializers import ClientIdSerializer
from planning.models import RoleOnBoard
from planning.serializers.fields import build_user_field, build_vessel_field

MAX_WEEK_COUNT = 26
# The longest span of 18 calendar months.
MAX_HORIZON = timedelta(days=550)


class RotationSerializer(ClientIdSerializer):
    vessel_id = build_vessel_field()
    user_id = build_user_field()
    partner_id = build_user_field("partner", required=False, allow_null=True)
    role_on_board = serializers.ChoiceField(RoleOnBoard.choices)
    start = TimestampField()
    weeks_on = serializers.IntegerField(min_value=1, max_value=MAX_WEEK_COUNT)
    weeks_off = serializers.IntegerField(min_value=1, max_value=MAX_WEEK_COUNT)
    until_date = CalendarDateField()
    skip_conflicts = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        company = self.context["request"].user.company
        today = company.get_today()
        start_date = attrs["start"].astimezone(company.zone_info).date()
        if attrs["until_date"] <= start_date:
            raise serializers.ValidationError(
                {"until_date": "untilDate must be after start."}, "end_before_start"
            )
        if attrs["until_date"] > today + MAX_HORIZON:
            raise serializers.ValidationError(
                {"until_date": "untilDate is more than 18 months ahead."}, "rotation_too_long"
            )
        if start_date < today - MAX_HORIZON:
            raise serializers.ValidationError(
                {"start": "start is more than 18 months ago."}, "rotation_too_long"
            )
        if attrs.get("partner") == attrs["user"]:
            raise serializers.ValidationError(
                {"partner_id": "partnerId must differ from userId."}, "partner_is_user"
            )
        attrs.pop("client_id", None)
        return attrs
