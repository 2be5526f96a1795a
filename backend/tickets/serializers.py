"""A ticket as the API presents it."""

from typing import Any, TypedDict

from django.db import models
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.payload_schema import describe_payload
from core.serializers import RECORD_FIELDS, RecordSerializer
from planning.rules.flights import Flight, FlightWarning, list_flight_warnings
from tickets.airports import get_city, get_time_zone
from tickets.extraction import get_extraction
from tickets.models import Extraction, Ticket
from tickets.suggestions import SuggestionPayload


class FileType(models.TextChoices):
    PDF = "pdf"
    IMAGE = "image"


class FlightWarningsPayload(TypedDict):
    warnings: list[FlightWarning]


class TicketSerializer(RecordSerializer[Ticket]):
    assignment_id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    user_name = serializers.CharField(source="user.name")
    file_url = serializers.SerializerMethodField()
    file_type = serializers.SerializerMethodField()
    file_name = serializers.SerializerMethodField()
    from_city = serializers.SerializerMethodField()
    to_city = serializers.SerializerMethodField()
    from_time_zone = serializers.SerializerMethodField()
    to_time_zone = serializers.SerializerMethodField()
    extraction = serializers.SerializerMethodField()
    suggestion = serializers.SerializerMethodField()
    warnings = serializers.SerializerMethodField(help_text="Only the office gets these.")

    class Meta:
        model = Ticket
        fields = [
            *RECORD_FIELDS,
            "assignment_id",
            "user_id",
            "user_name",
            "status",
            "file_url",
            "file_type",
            "file_name",
            "airline",
            "flight_no",
            "from_airport",
            "from_city",
            "from_time_zone",
            "to_airport",
            "to_city",
            "to_time_zone",
            "depart_at",
            "arrive_at",
            "booking_ref",
            "passenger_name",
            "is_inbound",
            "extraction",
            "suggestion",
            "warnings",
        ]

    def get_file_url(self, ticket: Ticket) -> str | None:
        return f"/api/tickets/{ticket.id}/file" if ticket.file_id else None

    @extend_schema_field(serializers.ChoiceField(FileType.choices, allow_null=True))
    def get_file_type(self, ticket: Ticket) -> str | None:
        if ticket.file is None:
            return None
        return FileType.PDF if ticket.file.is_pdf else FileType.IMAGE

    def get_file_name(self, ticket: Ticket) -> str | None:
        return ticket.file.name + ticket.file.extension if ticket.file else None

    def get_from_city(self, ticket: Ticket) -> str:
        return get_city(ticket.from_airport)

    def get_to_city(self, ticket: Ticket) -> str:
        return get_city(ticket.to_airport)

    def get_from_time_zone(self, ticket: Ticket) -> str:
        return get_time_zone(ticket.from_airport)

    def get_to_time_zone(self, ticket: Ticket) -> str:
        return get_time_zone(ticket.to_airport)

    @extend_schema_field(serializers.ChoiceField(Extraction.choices))
    def get_extraction(self, ticket: Ticket) -> str:
        return get_extraction(ticket)

    @extend_schema_field(describe_payload(SuggestionPayload)(allow_null=True))
    def get_suggestion(self, ticket: Ticket) -> Any:
        return ticket.suggestion

    @extend_schema_field(describe_payload(FlightWarningsPayload)().fields["warnings"])
    def get_warnings(self, ticket: Ticket) -> list[FlightWarning]:
        if not (ticket.depart_at and ticket.arrive_at and self.context["request"].user.is_office):
            return []
        flight = Flight(
            str(ticket.user_id),
            ticket.passenger_name,
            ticket.is_inbound,
            ticket.depart_at.timestamp(),
            ticket.arrive_at.timestamp(),
        )
        assignment = ticket.assignment
        return list_flight_warnings(
            flight, assignment.interval, str(assignment.user_id), ticket.user.name
        )


class ConfirmedTicketsSerializer(serializers.Serializer[Any]):
    results = TicketSerializer(many=True)
