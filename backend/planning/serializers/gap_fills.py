from typing import Any

from rest_framework import serializers

from core.fields import RelatedIdField
from core.serializers import ClientIdSerializer
from fleet.models import Vessel


class GapFillStartSerializer(ClientIdSerializer):
    vessel_id = RelatedIdField[Vessel](
        source="vessel", queryset=Vessel.objects, required=False, help_text="The fleet by default."
    )


class CoverageComparisonQuerySerializer(serializers.Serializer[Any]):
    excluded = serializers.ListField(
        child=serializers.IntegerField(min_value=0),
        required=False,
        help_text="The indexes of the proposals to leave out.",
    )


class GapFillApplicationSerializer(serializers.Serializer[Any]):
    proposal_indexes = serializers.ListField(
        child=serializers.IntegerField(min_value=0), allow_empty=False
    )
