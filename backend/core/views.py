"""Base views. Each runs its handler inside the signed-in user's company scope."""

from collections.abc import Mapping, Sequence
from contextlib import ExitStack
from datetime import datetime
from typing import TYPE_CHECKING, Any, ClassVar, TypeVar, cast
from uuid import UUID

from django.db import DatabaseError, transaction
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponseBase
from rest_framework import mixins, status
from rest_framework.generics import get_object_or_404
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView
from rest_framework.viewsets import GenericViewSet

from core.errors import ConflictError
from core.history import Snapshot, record_change, take_snapshot
from core.idempotency import create_once
from core.live import Audience, publish_event
from core.models import ChangeAction, CompanyOwnedModel
from core.roles import OFFICE_ONLY, Role
from core.tenancy import company_scope

if TYPE_CHECKING:
    from accounts.models import User

RecordT = TypeVar("RecordT", bound=CompanyOwnedModel)


class PublicView(APIView):
    """Needs no token and has no company scope."""

    authentication_classes = ()
    permission_classes = (AllowAny,)


class CompanyView(APIView):
    """Runs in one transaction, which any error rolls back. Only the office is allowed by default.

    `roles_by_action` overrides `roles` for a viewset action, or for a method such as "get".
    """

    http_method_names = ["get", "post", "patch", "delete", "head", "options"]
    roles: ClassVar[frozenset[Role]] = OFFICE_ONLY
    roles_by_action: ClassVar[Mapping[str, frozenset[Role]]] = {}

    @property
    def user(self) -> "User":
        return cast("User", self.request.user)

    def get_allowed_roles(self) -> frozenset[Role]:
        action = getattr(self, "action", None) or str(self.request.method).lower()
        return self.roles_by_action.get(action, self.roles)

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        self._is_scoped = False
        try:
            with ExitStack() as self._scope_stack:
                response = super().dispatch(request, *args, **kwargs)
                if self._is_scoped and getattr(response, "exception", False):
                    transaction.set_rollback(True)
        except DatabaseError as commit_error:
            return self.finalize_response(self.request, self.handle_exception(commit_error))
        return response

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        self._scope_stack.enter_context(company_scope(self.user.company_id))
        self._is_scoped = True


class CompanyViewSet(CompanyView, GenericViewSet[RecordT]):
    """A resource without actions. Set `queryset = Model.objects.none()` to name its model."""

    lookup_value_regex = "[0-9a-fA-F-]{36}"
    ordering: Sequence[str] = ("-created_at",)
    # The URL prefix; it names the resource in live events and in the history.
    resource: ClassVar[str]
    records_history: ClassVar[bool] = False

    def get_queryset(self) -> QuerySet[RecordT]:
        return self._get_company_records()

    def get_audience(self, record: RecordT) -> Audience:
        """Return who may know that `record` changed: the office and the record's user."""
        return Audience.for_office_and_users(record.company_id, [getattr(record, "user_id", None)])

    def lock_object(self) -> RecordT:
        """Like `get_object`, but lock the row until the request ends and read it afterwards."""
        locked_rows = self._get_company_records().select_for_update(no_key=True).only("pk")
        get_object_or_404(locked_rows, pk=self.kwargs["pk"])
        return self.get_object()

    def require_version(self, record: RecordT, base_version: datetime | None) -> None:
        """Raise 409 with the current record if it changed after `base_version`."""
        if base_version not in (None, record.updated_at):
            raise ConflictError(
                "stale_edit",
                "The record changed after the given updatedAt.",
                meta={"current": self.serialize_record(record.id)},
            )

    def report_change(
        self, record: RecordT, action: ChangeAction, before: Snapshot | None = None
    ) -> None:
        """Publish the live event and, with `records_history`, add the history entry."""
        publish_event(self.resource, record.id, self.get_audience(record))
        if self.records_history:
            record_change(self.user, self.resource, record, action, before)

    def serialize_record(self, record_id: UUID) -> Any:
        """Read a record afresh, with the annotations of `get_queryset`, for a response."""
        # An author may no longer see a record that was queued offline.
        record = (
            self.get_queryset().filter(pk=record_id).first()
            or self._get_company_records().filter(pk=record_id).first()
        )
        if record is None:
            raise ConflictError("record_deleted", "The record has been deleted.")
        assert self.serializer_class is not None
        return self.serializer_class(record, context=self.get_serializer_context()).data

    def _get_company_records(self) -> QuerySet[RecordT]:
        assert self.queryset is not None
        return self.queryset.model._default_manager.all()


class CreateMixin(mixins.CreateModelMixin, CompanyViewSet[RecordT]):
    """POST. A repeated `clientId` returns the first record with 200."""

    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        record_id, status_code = create_once(request, self.user, self.resource, self._create_record)
        return Response(self.serialize_record(record_id), status=status_code)

    def _create_record(self) -> UUID:
        serializer = self.get_serializer(data=self.request.data)
        serializer.is_valid(raise_exception=True)
        _pop_request_metadata(serializer)
        self.perform_create(serializer)
        record = cast(RecordT, serializer.instance)
        self.report_change(record, ChangeAction.CREATED)
        return record.id


class UpdateMixin(mixins.UpdateModelMixin, CompanyViewSet[RecordT]):
    """PATCH. An edit that changes nothing has no side effects; an outdated one gets 409."""

    def update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        record = self.lock_object()
        serializer = self.get_serializer(record, data=request.data, partial=True)
        serializer.is_valid(raise_exception=True)
        base_version = _pop_request_metadata(serializer)
        if not _has_changes(record, serializer.validated_data):
            return Response(self.serialize_record(record.id))
        self.require_version(record, base_version)

        before, audience_before = take_snapshot(record), self.get_audience(record)
        self.perform_update(serializer)
        self.report_change(record, ChangeAction.UPDATED, before)
        former_audience = Audience(audience_before.groups - self.get_audience(record).groups)
        if former_audience.groups:
            publish_event(self.resource, record.id, former_audience)
        return Response(self.serialize_record(record.id))


class DestroyMixin(mixins.DestroyModelMixin, CompanyViewSet[RecordT]):
    def destroy(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        record = self.lock_object()
        self.report_change(record, ChangeAction.DELETED)
        self.perform_destroy(record)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ReadMixin(mixins.ListModelMixin, mixins.RetrieveModelMixin, CompanyViewSet[RecordT]):
    pass


class ColumnListMixin(ReadMixin[RecordT]):
    """Lists plain rows, which is several times faster than the serializer, with the same fields."""

    # Fields of the serializer that are neither columns nor annotations.
    non_column_fields: ClassVar[Sequence[str]] = ()
    # Annotations that `compute_fields` or the page cursor needs, and that are not fields.
    auxiliary_columns: ClassVar[Sequence[str]] = ()

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        field_names = cast(Any, self.serializer_class).Meta.fields
        columns = [
            name for name in field_names if name not in ("client_id", *self.non_column_fields)
        ]
        rows = self.filter_queryset(self.get_queryset()).values(*columns, *self.auxiliary_columns)
        page = cast(Sequence[dict[str, Any]], self.paginate_queryset(rows))
        return self.get_paginated_response([self._represent_row(row) for row in page])

    def compute_fields(self, row: dict[str, Any]) -> dict[str, Any]:
        """Return the readable `non_column_fields` of `row`."""
        return {}

    def _represent_row(self, row: dict[str, Any]) -> dict[str, Any]:
        """Return a copy, because the paginator builds the next cursor from `row` afterwards."""
        item = row | self.compute_fields(row)
        for name in self.auxiliary_columns:
            del item[name]
        return item


class CompanyModelViewSet(
    ReadMixin[RecordT], CreateMixin[RecordT], UpdateMixin[RecordT], DestroyMixin[RecordT]
):
    """List, retrieve, create, edit and delete. Customise with DRF's `perform_*` hooks."""


def _pop_request_metadata(serializer: BaseSerializer[Any]) -> Any:
    """Remove the values that describe the request itself, and return its `updated_at`."""
    serializer.validated_data.pop("client_id", None)
    return serializer.validated_data.pop("updated_at", None)


def _has_changes(record: CompanyOwnedModel, values: Mapping[str, Any]) -> bool:
    return any(
        not hasattr(record, name) or getattr(record, name) != value
        for name, value in values.items()
    )
