from typing import TypedDict
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.idempotency import create_once
from core.parsing import parse_body
from core.payload_schema import describe_payload
from core.views import CompanyView
from planning.models import Assignment
from planning.serializers.rotations import RotationSerializer
from planning.services.rotations import (
    Rotation,
    RotationPreviewPayload,
    create_rotation,
    preview_rotation,
)


class SavedRotationPayload(TypedDict):
    id: UUID
    assignment_count: int


class RotationPreviewView(CompanyView):
    @extend_schema(request=RotationSerializer, responses=describe_payload(RotationPreviewPayload))
    def post(self, request: Request) -> Response:
        """The periods that the rotation would create, with their conflicts. It saves nothing."""
        rotation = Rotation(**parse_body(RotationSerializer, request))
        return Response(preview_rotation(self.user, rotation))


class RotationCreateView(CompanyView):
    @extend_schema(
        request=RotationSerializer, responses={201: describe_payload(SavedRotationPayload)}
    )
    def post(self, request: Request) -> Response:
        def create_record() -> UUID:
            return create_rotation(self.user, Rotation(**parse_body(RotationSerializer, request)))

        rotation_id, status_code = create_once(request, self.user, "rotations", create_record)
        assignment_count = Assignment.objects.filter(rotation_id=rotation_id).count()
        return Response(
            SavedRotationPayload(id=rotation_id, assignment_count=assignment_count),
            status=status_code,
        )
