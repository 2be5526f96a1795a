from uuid import UUID

import django_filters
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from bunker.access import check_entry_permission, get_readable_vessels
from bunker.models import BunkerReading
from bunker.serializers import (
    BunkerReadingSerializer,
    PeriodSerializer,
)
from bunker.services import delete_reading, save_reading
from bunker.summaries import (
    BunkerSummaryPayload,
    FleetBunkerStatusPayload,
    build_summary,
    list_statuses,
)
from core.live import Audience
from core.parsing import parse_body, parse_query
from core.payload_schema import describe_payload
from core.roles import ALL_ROLES
from core.serializers import ClientIdSerializer
from core.views import CompanyModelViewSet, CompanyView
from planning.presence import get_user_ids_on_board


class BunkerReadingFilter(django_filters.FilterSet):  # type: ignore[misc]
    vessel_id = django_filters.UUIDFilter()
    user_id = django_filters.UUIDFilter()


class BunkerReadingViewSet(CompanyModelViewSet[BunkerReading]):
    queryset = BunkerReading.objects.none()
    resource = "bunker-readings"
    serializer_class = BunkerReadingSerializer
    filterset_class = BunkerReadingFilter
    ordering = ("-taken_at", "-created_at")
    roles_by_action = dict.fromkeys(["list", "retrieve", "create"], ALL_ROLES)

    def get_queryset(self) -> QuerySet[BunkerReading]:
        readings = super().get_queryset()
        # `check_entry_permission` judges a create, since its author may be ashore by now.
        if self.user.is_office or self.action == "create":
            return readings
        return readings.filter(vessel__in=get_readable_vessels(self.user))

    def get_audience(self, record: BunkerReading) -> Audience:
        captain_ids = get_user_ids_on_board(record.vessel_id, timezone.now(), captains_only=True)
        return Audience.for_office_and_users(record.company_id, captain_ids)

    def perform_create(self, serializer: BaseSerializer[BunkerReading]) -> None:
        client_id = parse_body(ClientIdSerializer, self.request).get("client_id", "")
        reading = BunkerReading(user=self.user, client_id=client_id, **serializer.validated_data)
        check_entry_permission(self.user, reading.vessel, reading.taken_at)
        save_reading(reading)
        serializer.instance = reading

    def perform_update(self, serializer: BaseSerializer[BunkerReading]) -> None:
        save_reading(serializer.save())

    def perform_destroy(self, instance: BunkerReading) -> None:
        delete_reading(instance)


class BunkerSummaryView(CompanyView):
    roles = ALL_ROLES

    @extend_schema(parameters=[PeriodSerializer], responses=describe_payload(BunkerSummaryPayload))
    def get(self, request: Request, pk: UUID) -> Response:
        """Readings and consumption, oldest first. The default period is the last 90 days."""
        vessel = get_object_or_404(get_readable_vessels(self.user).only("pk"), pk=pk)
        period = parse_query(PeriodSerializer, request).validated_data
        return Response(build_summary(vessel, period.get("from"), period.get("to")))


class BunkerStatusView(CompanyView):
    roles = ALL_ROLES

    @extend_schema(responses=describe_payload(FleetBunkerStatusPayload))
    def get(self, request: Request) -> Response:
        """The latest level and 30-day consumption of each vessel that the user may read."""
        vessels = get_readable_vessels(self.user).filter(archived=False).order_by("name")
        return Response({"vessels": list_statuses(vessels, self.user.company.get_today())})
