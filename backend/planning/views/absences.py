from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from core.errors import ConflictError, ForbiddenError
from core.models import ChangeAction
from core.parsing import parse_body
from core.roles import ALL_ROLES
from core.views import CompanyModelViewSet
from planning.filters import AbsenceFilter
from planning.models import Absence, AbsenceKind, AbsenceStatus
from planning.reads.rows import select_related_fields
from planning.serializers.absences import (
    AbsenceApprovalSerializer,
    AbsenceOutcomeSerializer,
    AbsenceSerializer,
)
from planning.services.absences import (
    AssignmentAction,
    VacatedPositionPayload,
    announce_request,
    decide_absence,
    reject_overlapping_absence,
    vacate_assignments,
)
from planning.services.assignments import lock_plan


@extend_schema_view(
    create=extend_schema(
        description="An absence from the office is approved; others can only request own leave.",
        responses={201: AbsenceOutcomeSerializer},
    ),
    partial_update=extend_schema(responses=AbsenceOutcomeSerializer),
)
class AbsenceViewSet(CompanyModelViewSet[Absence]):
    queryset = Absence.objects.none()
    resource = "absences"
    serializer_class = AbsenceSerializer
    filterset_class = AbsenceFilter
    ordering = ("start_date", "id")
    roles_by_action = dict.fromkeys(["list", "retrieve", "create", "destroy"], ALL_ROLES)

    vacated_positions: Sequence[VacatedPositionPayload] = ()

    def get_queryset(self) -> QuerySet[Absence]:
        absences = select_related_fields(super().get_queryset(), "user__name")
        return absences if self.user.is_office else absences.filter(user=self.user)

    def lock_object(self) -> Absence:
        lock_plan()
        return self.get_object()

    def serialize_record(self, record_id: UUID) -> Any:
        return {**super().serialize_record(record_id), "vacated_positions": self.vacated_positions}

    def perform_create(self, serializer: BaseSerializer[Absence]) -> None:
        lock_plan()
        user = serializer.validated_data.get("user", self.user)
        if self.user.is_office:
            self._save_absence(serializer, user=user, status=AbsenceStatus.APPROVED)
        elif user == self.user and serializer.validated_data["kind"] == AbsenceKind.LEAVE:
            announce_request(
                self._save_absence(serializer, user=user, status=AbsenceStatus.REQUESTED)
            )
        else:
            raise ForbiddenError("absence_not_requestable", "Only own leave can be requested.")

    def perform_update(self, serializer: BaseSerializer[Absence]) -> None:
        self._save_absence(serializer)

    def perform_destroy(self, instance: Absence) -> None:
        if not self.user.is_office and instance.status != AbsenceStatus.REQUESTED:
            raise ConflictError("absence_already_decided", f"The absence is {instance.status}.")
        instance.delete()

    @extend_schema(request=AbsenceApprovalSerializer, responses=AbsenceOutcomeSerializer)
    @action(detail=True, methods=["post"])
    def approve(self, request: Request, pk: str) -> Response:
        values = parse_body(AbsenceApprovalSerializer, request)
        absence = self.lock_object()
        if decide_absence(absence, AbsenceStatus.APPROVED):
            self._vacate_assignments(absence, values.get("assignment_action"))
            self.report_change(absence, ChangeAction.UPDATED)
        return Response(self.serialize_record(absence.id))

    @extend_schema(request=None, responses=AbsenceOutcomeSerializer)
    @action(detail=True, methods=["post"])
    def decline(self, request: Request, pk: str) -> Response:
        absence = self.lock_object()
        if decide_absence(absence, AbsenceStatus.DECLINED):
            self.report_change(absence, ChangeAction.UPDATED)
        return Response(self.serialize_record(absence.id))

    def _save_absence(self, serializer: BaseSerializer[Absence], **values: Any) -> Absence:
        assignment_action = serializer.validated_data.pop("assignment_action", None)
        absence = serializer.save(**values)
        reject_overlapping_absence(absence)
        if absence.status == AbsenceStatus.APPROVED:
            self._vacate_assignments(absence, assignment_action)
        return absence

    def _vacate_assignments(self, absence: Absence, action_name: str | None) -> None:
        assignment_action = AssignmentAction(action_name or AssignmentAction.KEEP)
        self.vacated_positions = vacate_assignments(self.user, absence, assignment_action)
