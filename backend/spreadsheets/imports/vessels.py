from django.utils.translation import gettext_lazy as _

from core.live import Audience, publish_event
from fleet.models import Vessel
from fleet.serializers import VesselSerializer
from spreadsheets.imports import fields as shared_fields
from spreadsheets.imports.fields import Field, parse_whole_number
from spreadsheets.imports.importer import (
    BATCH_SIZE,
    Importer,
    ImportRow,
    RowAction,
    validate_values,
)
from spreadsheets.imports.matching import load_vessel_index
from spreadsheets.vocabulary import BOOLEANS


class VesselImporter(Importer[Vessel]):
    title = _("Vessels")
    fields = (
        Field(
            "name",
            _("Name"),
            shared_fields.VESSEL_NAME_SYNONYMS,
            shared_fields.parse_vessel_name,
            is_required=True,
            example="Rijnstroom",
            width=28,
        ),
        shared_fields.REGISTRATION_NO,
        Field(
            "min_crew",
            _("Minimum crew"),
            "min. bemanning, minimale bemanning, min. Besatzung, crew, bemanning, Besatzung",
            parse_whole_number,
            is_required=True,
            example=4,
        ),
        Field(
            "min_captains",
            _("Minimum captains"),
            "min. kapiteins, min. Schiffsführer, captains, kapiteins",
            parse_whole_number,
            example=1,
        ),
        shared_fields.PHONE,
        Field(
            "requires_adn",
            _("Dangerous goods (ADN)"),
            "ADN, dangerous goods, gevaarlijke stoffen, Gefahrgut",
            vocabulary=BOOLEANS,
            example=_("No"),
        ),
        Field(
            "bunker_reminder_days",
            _("Bunker reminder in days"),
            "bunker reminder, bunkerherinnering, Bunkererinnerung",
            parse_whole_number,
            example=3,
        ),
    )

    def plan_rows(self) -> None:
        load_vessel_index().match_rows(self.rows)
        create_serializer, update_serializer = VesselSerializer(), VesselSerializer(partial=True)
        for row in self.rows:
            serializer = update_serializer if row.stored else create_serializer
            row.set_changes(validate_values(serializer, row, row.values))

    def save_rows(self, *, sends_invitations: bool) -> None:
        vessels = (Vessel(**row.changes) for row in self.list_rows(RowAction.CREATE))
        Vessel.objects.bulk_create(vessels, BATCH_SIZE)
        for row in self.rows:
            if row.stored and row.changes:
                row.stored.set_values(row.changes)
                row.stored.save(update_fields=[*row.changes, "updated_at"])
        publish_event("vessels", None, Audience.for_company(self.actor.company_id))

    def describe_row(self, row: ImportRow[Vessel]) -> list[str]:
        settings = (
            f"{self.fields_by_name[name].label}: {value}"
            for name in ("min_crew", "min_captains", "requires_adn")
            if name in row.values and (value := self.describe_values(row, name))
        )
        return [
            self.describe_values(row, "name"),
            self.describe_values(row, "registration_no", "phone"),
            " · ".join(settings),
        ]
