from collections.abc import Sequence
from datetime import timedelta
from typing import Any, cast

from django.db.models import F, QuerySet
from django.http import Http404
from django.utils import timezone
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from accounts.models import User
from core.history import Snapshot
from core.live import publish_event
from core.models import ChangeAction
from core.parsing import parse_body, parse_query
from core.payload_schema import describe_payload
from core.roles import ALL_ROLES
from core.sql_functions import select_name
from core.views import ColumnListMixin, CompanyModelViewSet, CompanyView
from fleet.models import Vessel
from planning.filters import AssignmentFilter
from planning.models import Assignment
from planning.reads.assignment_details import (
    ShipmateListPayload,
    describe_assignments,
    list_shipmates,
)
from planning.reads.rows import select_related_fields
from planning.reads.warnings import list_warning_reasons
from planning.serializers.assignments import (
    AcknowledgementSerializer,
    AssignmentDetailSerializer,
    AssignmentSerializer,
    EditScope,
    EditScopeSerializer,
    ScheduleSerializer,
    WarningDismissalSerializer,
)
from planning.services.assignments import RESOURCE, copy_assignment, lock_plan, save_assignments
from planning.services.rotations import list_following, update_following

RELATED_FIELDS = (
    "vessel__name",
    "user__name",
    "user__email",
    "user__phone",
    "user__travels_by_air",
    "user__deactivated_at",
)


def serialize_with_details(assignments: Sequence[Assignment], user: User) -> list[dict[str, Any]]:
    records = AssignmentSerializer(assignments, many=True).data
    details = describe_assignments(assignments, user.company.zone_info)
    return [{**record, **detail} for record, detail in zip(records, details, strict=True)]


@extend_schema_view(
    partial_update=extend_schema(parameters=[EditScopeSerializer]),
    destroy=extend_schema(parameters=[EditScopeSerializer]),
)
class AssignmentViewSet(ColumnListMixin[Assignment], CompanyModelViewSet[Assignment]):
    queryset = Assignment.objects.none()
    resource = RESOURCE
    serializer_class = AssignmentSerializer
    filterset_class = AssignmentFilter
    ordering = ("start", "id")
    auxiliary_columns = ("unindexed_start",)
    roles_by_action = dict.fromkeys(["list", "retrieve", "get_shipmates", "acknowledge"], ALL_ROLES)

    def get_queryset(self) -> QuerySet[Assignment]:
        assignments = super().get_queryset()
        if not self.user.is_office:
            assignments = assignments.filter(user=self.user)
        if self.action != "list":
            return select_related_fields(assignments, *RELATED_FIELDS)
        return assignments.annotate(
            vessel_name=select_name(Vessel, "vessel_id"),
            user_name=select_name(User, "user_id"),
            unindexed_start=F("start") + timedelta(0),
        )

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        """Ordered by start; with `isFinished=true`, the latest comes first."""
        if request.query_params.get("is_finished") == "true":
            self.ordering = ("-end", "id")
        elif "from" in request.query_params or "is_finished" in request.query_params:
            # PostgreSQL would read the index on `start` from the beginning of the history.
            self.ordering = ("unindexed_start", "id")
        return super().list(request, *args, **kwargs)

    @extend_schema(responses=AssignmentDetailSerializer)
    def retrieve(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        assignment = self.get_object()
        [payload] = serialize_with_details([assignment], self.user)
        if self.user.is_office:
            payload["warnings"] = list_warning_reasons(assignment, self.user.company.zone_info)
        return Response(payload)

    def lock_object(self) -> Assignment:
        lock_plan()
        return self.get_object()

    def report_change(
        self, record: Assignment, action: ChangeAction, before: Snapshot | None = None
    ) -> None:
        """Do nothing: `save_assignments` reports every change."""

    def perform_create(self, serializer: BaseSerializer[Assignment]) -> None:
        serializer.instance = Assignment(**serializer.validated_data)
        save_assignments(self.user, created=[serializer.instance])

    def perform_update(self, serializer: BaseSerializer[Assignment]) -> None:
        assignment = cast(Assignment, serializer.instance)
        if self._includes_following():
            update_following(self.user, assignment, serializer.validated_data)
        else:
            edited = copy_assignment(assignment, **serializer.validated_data)
            save_assignments(self.user, updated=[edited])

    def perform_destroy(self, instance: Assignment) -> None:
        deleted = list_following(instance) if self._includes_following() else [instance]
        save_assignments(self.user, deleted=deleted)

    @extend_schema(responses=describe_payload(ShipmateListPayload))
    @action(detail=True, url_path="shipmates")
    def get_shipmates(self, request: Request, pk: str) -> Response:
        return Response(ShipmateListPayload(results=list_shipmates(self.get_object())))

    @extend_schema(request=AcknowledgementSerializer)
    @action(detail=True, methods=["post"])
    def acknowledge(self, request: Request, pk: str) -> Response:
        """Record that the assigned person has seen the assignment. It keeps its `updatedAt`."""
        seen_version = parse_body(AcknowledgementSerializer, request).get("updated_at")
        assignment = self.lock_object()
        if assignment.user_id != self.user.id:
            raise Http404
        self.require_version(assignment, seen_version)
        if assignment.acknowledged_at is None:
            assignment.acknowledged_at = timezone.now()
            self._save_field(assignment, "acknowledged_at")
        return Response(self.serialize_record(assignment.id))

    @extend_schema(request=WarningDismissalSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="dismiss-warning")
    def dismiss_warning(self, request: Request, pk: str) -> Response:
        """Hide the warnings with `code` until the assignment's person or times change."""
        code = parse_body(WarningDismissalSerializer, request)["code"]
        assignment = self.lock_object()
        assignment.dismissed_warnings = sorted({*assignment.dismissed_warnings, code})
        self._save_field(assignment, "dismissed_warnings")
        return Response(status=status.HTTP_204_NO_CONTENT)

    def _save_field(self, assignment: Assignment, field_name: str) -> None:
        assignment.save(update_fields=[field_name])
        publish_event(self.resource, assignment.id, self.get_audience(assignment))

    def _includes_following(self) -> bool:
        scope = parse_query(EditScopeSerializer, self.request).validated_data["scope"]
        return bool(scope == EditScope.FOLLOWING)


class ScheduleView(CompanyView):
    roles = ALL_ROLES

    @extend_schema(responses=ScheduleSerializer)
    def get(self, request: Request) -> Response:
        """The signed-in user's current and future assignments, in order."""
        assignments = Assignment.objects.filter(user=self.user, end__gt=timezone.now())
        ordered = list(select_related_fields(assignments, *RELATED_FIELDS).order_by("end"))
        return Response({"results": serialize_with_details(ordered, self.user)})
