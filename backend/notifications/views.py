from typing import Any

from django.db.models import QuerySet
from django_filters import rest_framework as filters
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from core.parsing import parse_body
from core.roles import ALL_ROLES
from core.views import ColumnListMixin
from notifications import services
from notifications.models import Notification
from notifications.serializers import (
    NotificationSerializer,
    ReadStateSerializer,
    UnreadCountSerializer,
    describe_message,
)


class NotificationFilter(filters.FilterSet):  # type: ignore[misc]
    user_id = filters.UUIDFilter()
    read = filters.BooleanFilter()


class NotificationViewSet(ColumnListMixin[Notification]):
    queryset = Notification.objects.none()
    serializer_class = NotificationSerializer
    resource = services.RESOURCE
    roles = ALL_ROLES
    filterset_class = NotificationFilter
    non_column_fields = ("target", "title", "body")
    auxiliary_columns = ("message", "params")

    def get_queryset(self) -> QuerySet[Notification]:
        return super().get_queryset().filter(user=self.user)

    def get_serializer_context(self) -> dict[str, Any]:
        if getattr(self, "swagger_fake_view", False):
            return {}
        return {"language": self.user.language, "time_zone": self.user.company.zone_info}

    def compute_fields(self, row: dict[str, Any]) -> dict[str, Any]:
        return describe_message(row["message"], row["params"], self.get_serializer_context())

    @extend_schema(request=ReadStateSerializer)
    def partial_update(self, request: Request, pk: str) -> Response:
        """Mark the notification as read or unread."""
        notification_id = self.get_object().pk
        is_read = parse_body(ReadStateSerializer, request)["read"]
        services.set_read_state(self.user, self.get_queryset().filter(pk=notification_id), is_read)
        return Response(self.serialize_record(notification_id))

    @extend_schema(responses=UnreadCountSerializer)
    @action(detail=False, url_path="unread-count")
    def count_unread(self, request: Request) -> Response:
        return Response({"count": self.get_queryset().filter(read=False).count()})

    @extend_schema(request=None, responses={204: None})
    @action(detail=False, methods=["post"], url_path="mark-all-read")
    def mark_all_read(self, request: Request) -> Response:
        services.set_read_state(self.user, self.get_queryset(), is_read=True)
        return Response(status=status.HTTP_204_NO_CONTENT)
