from collections.abc import Sequence
from typing import Any, cast

from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from core.errors import ConflictError
from core.history import Snapshot
from core.models import ChangeAction
from core.parsing import parse_body, parse_query
from core.payload_schema import describe_payload
from core.roles import ALL_ROLES
from core.views import CompanyModelViewSet, CompanyView
from files.services import store_file
from files.views import StoredFileMixin, file_response_schema, serve_file
from planning.reads.rows import select_related_fields
from planning.rules.flights import Flight, is_inbound_flight, list_flight_warnings
from tickets import services
from tickets.airports import AirportListPayload, describe_airport
from tickets.filters import TicketFilter
from tickets.models import Ticket, TicketStatus
from tickets.reader.airports import search_airports
from tickets.request_serializers import (
    AirportQuerySerializer,
    ConfirmationSerializer,
    FlightCheckSerializer,
    TicketCreationSerializer,
    TicketEditSerializer,
)
from tickets.serializers import ConfirmedTicketsSerializer, FlightWarningsPayload, TicketSerializer

RELATED_FIELDS = (
    "user__name",
    "assignment__user_id",
    "assignment__start",
    "assignment__end",
    "file__name",
    "file__content_type",
)
REQUEST_SERIALIZERS = {"create": TicketCreationSerializer, "partial_update": TicketEditSerializer}


@extend_schema_view(
    create=extend_schema(responses={201: TicketSerializer}),
    partial_update=extend_schema(responses=TicketSerializer),
)
class TicketViewSet(StoredFileMixin, CompanyModelViewSet[Ticket]):
    queryset = Ticket.objects.none()
    serializer_class = TicketSerializer
    filterset_class = TicketFilter
    resource = services.RESOURCE
    records_history = True
    roles_by_action = dict.fromkeys(["list", "retrieve", "get_file"], ALL_ROLES)

    @property
    def ordering(self) -> Sequence[str]:  # type: ignore[override]
        """A draft has no arrival time for the cursor."""
        lists_drafts = self.request.query_params.get("status") == TicketStatus.DRAFT
        return ("created_at", "id") if lists_drafts else ("arrive_at", "id")

    def get_queryset(self) -> QuerySet[Ticket]:
        tickets = select_related_fields(super().get_queryset(), *RELATED_FIELDS)
        if not self.user.is_office:
            return tickets.filter(user=self.user, status=TicketStatus.CONFIRMED)
        if self.action == "list" and not self.request.query_params.get("status"):
            return tickets.filter(status=TicketStatus.CONFIRMED)
        return tickets

    def get_serializer_class(self) -> type[BaseSerializer[Any]]:
        return REQUEST_SERIALIZERS.get(self.action, TicketSerializer)

    def report_change(
        self, record: Ticket, action: ChangeAction, before: Snapshot | None = None
    ) -> None:
        """The services report confirmations and deletions, and a draft has no history."""
        if action == ChangeAction.UPDATED:
            super().report_change(record, action, before)

    def partial_update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        if self.get_object().is_draft:
            raise ConflictError("ticket_is_draft", "A draft takes its values from confirm.")
        return super().partial_update(request, *args, **kwargs)

    def perform_create(self, serializer: BaseSerializer[Ticket]) -> None:
        values = serializer.validated_data
        assignment, upload = values["assignment"], values.get("file")
        serializer.instance = draft = Ticket.objects.create(
            assignment=assignment,
            user_id=assignment.user_id,
            file=store_file(upload, keep_original=True) if upload else None,
        )
        if "leg" in values:
            services.confirm_draft(self.user, draft, [values["leg"]])

    def perform_update(self, serializer: BaseSerializer[Ticket]) -> None:
        services.update_ticket(cast(Ticket, serializer.instance), serializer.validated_data)

    def perform_destroy(self, instance: Ticket) -> None:
        services.withdraw_tickets(self.user, [instance])

    @file_response_schema
    @action(detail=True, url_path="file")
    def get_file(self, request: Request, pk: str) -> HttpResponse:
        return serve_file(request, self.get_object().file)

    @extend_schema(request=None, responses={202: TicketSerializer})
    @action(detail=True, methods=["post"])
    def extract(self, request: Request, pk: str) -> Response:
        """Start reading a draft's file. Poll the ticket for `extraction` and `suggestion`."""
        draft = self.lock_object()
        services.start_extraction(draft)
        return Response(self.get_serializer(draft).data, status=status.HTTP_202_ACCEPTED)

    @extend_schema(request=ConfirmationSerializer, responses=ConfirmedTicketsSerializer)
    @action(detail=True, methods=["post"])
    def confirm(self, request: Request, pk: str) -> Response:
        """Save one ticket for each leg, sharing the draft's file, and notify the passenger once."""
        draft = self.lock_object()
        legs = parse_body(ConfirmationSerializer, request)["legs"]
        tickets = services.confirm_draft(self.user, draft, legs)
        return Response({"results": self.get_serializer(tickets, many=True).data})

    @extend_schema(request=FlightCheckSerializer, responses=describe_payload(FlightWarningsPayload))
    @action(detail=False, methods=["post"], url_path="check")
    def check_flight(self, request: Request) -> Response:
        """The warnings that a flight would get on an assignment. It saves nothing."""
        values = parse_body(FlightCheckSerializer, request)
        assignment, depart_at = values["assignment"], values["depart_at"].timestamp()
        flight = Flight(
            str(assignment.user_id),
            values["passenger_name"],
            is_inbound_flight(depart_at, assignment.interval),
            depart_at,
            values["arrive_at"].timestamp(),
        )
        warnings = list_flight_warnings(
            flight, assignment.interval, flight.user_id, assignment.user.name
        )
        return Response(FlightWarningsPayload(warnings=warnings))


class AirportSearchView(CompanyView):
    @extend_schema(
        parameters=[AirportQuerySerializer], responses=describe_payload(AirportListPayload)
    )
    def get(self, request: Request) -> Response:
        """Up to ten airports, those with scheduled flights first. An exact code is included."""
        search = parse_query(AirportQuerySerializer, request).validated_data["search"]
        airports = [describe_airport(airport) for airport in search_airports(search)]
        return Response(AirportListPayload(results=airports))
