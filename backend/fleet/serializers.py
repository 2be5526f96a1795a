from typing import Any

from core.errors import InvalidInputError
from core.serializers import RECORD_FIELDS, RecordSerializer
from fleet.models import Vessel


class VesselSerializer(RecordSerializer[Vessel]):
    class Meta:
        model = Vessel
        fields = [
            *RECORD_FIELDS,
            "name",
            "registration_no",
            "phone",
            "min_crew",
            "min_captains",
            "requires_adn",
            "bunker_reminder_days",
            "last_bunker_at",
            "archived",
        ]
        read_only_fields = ["archived"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        vessel = self.instance if isinstance(self.instance, Vessel) else Vessel()
        if attrs.get("min_captains", vessel.min_captains) > attrs.get("min_crew", vessel.min_crew):
            raise InvalidInputError(
                "captains_exceed_crew", "minCaptains exceeds minCrew.", attr="min_captains"
            )
        return attrs
