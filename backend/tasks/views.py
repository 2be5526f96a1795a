from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet, Value
from django.db.models.functions import Coalesce
from django.http import HttpResponse
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.generics import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from accounts.models import User
from core.errors import ForbiddenError
from core.idempotency import create_once
from core.live import Audience
from core.models import ChangeAction
from core.parsing import parse_body
from core.roles import ALL_ROLES, OFFICE_ONLY
from core.sql_functions import select_name
from core.views import ColumnListMixin, CompanyModelViewSet
from files.views import StoredFileMixin, file_response_schema, serve_file
from fleet.models import Vessel
from planning.presence import require_assignment_at
from tasks import services
from tasks.access import (
    check_comment_permission,
    check_update_permission,
    filter_visible_tasks,
    get_reader_ids,
)
from tasks.filters import TaskFilter
from tasks.models import Task, TaskPhoto, TaskStatus, build_overdue_condition
from tasks.serializers import (
    NewTaskPhotosSerializer,
    NewTaskSerializer,
    TaskEventSerializer,
    TaskHistorySerializer,
    TaskSerializer,
    build_photo_urls,
)


@extend_schema_view(create=extend_schema(responses={201: TaskSerializer}))
class TaskViewSet(StoredFileMixin, ColumnListMixin[Task], CompanyModelViewSet[Task]):
    queryset = Task.objects.none()
    resource = "tasks"
    serializer_class = TaskSerializer
    filterset_class = TaskFilter
    roles = ALL_ROLES
    roles_by_action = {"destroy": OFFICE_ONLY}
    non_column_fields = ("photos",)
    auxiliary_columns = ("photo_ids", "sort_date")

    @property
    def ordering(self) -> Sequence[str]:  # type: ignore[override]
        """Unfinished tasks start with the nearest deadline, other lists with the newest."""
        params = self.request.query_params
        lists_unfinished = (
            "true" in (params.get("is_unfinished"), params.get("is_overdue"))
            or params.get("status", TaskStatus.DONE) != TaskStatus.DONE
        )
        return ("sort_date", "-created_at") if lists_unfinished else ("-created_at",)

    def get_serializer_class(self) -> type[TaskSerializer]:
        return NewTaskSerializer if self.action == "create" else TaskSerializer

    def get_queryset(self) -> QuerySet[Task]:
        photos = TaskPhoto.objects.filter(task=OuterRef("pk")).order_by("created_at")
        tasks = (
            super()
            .get_queryset()
            .annotate(
                vessel_name=select_name(Vessel, "vessel_id"),
                assignee_name=select_name(User, "assignee_id"),
                created_by_name=select_name(User, "created_by_id"),
                photo_ids=ArraySubquery(photos.values("id")),
                is_overdue=build_overdue_condition(self.user.company.get_today()),
                sort_date=Coalesce("deadline", Value(date.max)),
            )
        )
        # `perform_create` judges a create, since the author of a queued report may be ashore.
        if self.action == "create":
            return tasks
        archived_vessels = Vessel.objects.filter(archived=True)
        return filter_visible_tasks(tasks.exclude(vessel__in=archived_vessels), self.user)

    def compute_fields(self, row: dict[str, Any]) -> dict[str, Any]:
        return {"photos": build_photo_urls(row["id"], row["photo_ids"])}

    def get_audience(self, record: Task) -> Audience:
        return Audience.for_office_and_users(record.company_id, get_reader_ids(record))

    def perform_create(self, serializer: BaseSerializer[Task]) -> None:
        uploads = serializer.validated_data.pop("photos", [])
        task = Task(created_by=self.user, **serializer.validated_data)
        if not self.user.is_office:
            require_assignment_at(self.user, task.reported_at, task.vessel_id)
            # A work item always starts open and unplanned.
            task.status, task.deadline, task.assignee = TaskStatus.OPEN, None, None
        services.create_task(task, uploads)
        serializer.instance = task

    def check_object_permissions(self, request: Request, obj: Task) -> None:
        if self.action in ("partial_update", "add_photos", "delete_photo"):
            check_update_permission(self.user, obj)
        elif self.action == "add_comment":
            check_comment_permission(self.user, obj)

    def perform_update(self, serializer: BaseSerializer[Task]) -> None:
        task = serializer.instance
        assert task is not None
        changes_vessel = serializer.validated_data.get("vessel", task.vessel) != task.vessel
        if changes_vessel and not self.user.is_office:
            raise ForbiddenError(
                "office_only", "Only the office may move a task.", attr="vessel_id"
            )
        previous_status, previous_assignee_id = task.status, task.assignee_id
        services.follow_up_edit(self.user, serializer.save(), previous_status, previous_assignee_id)

    @extend_schema(responses=TaskHistorySerializer)
    @action(detail=True, url_path="events")
    def list_events(self, request: Request, pk: str) -> Response:
        """The comments and status changes of a task, oldest first."""
        events = self.get_object().events.select_related("user").order_by("created_at")
        return Response(TaskHistorySerializer({"events": events}).data)

    @extend_schema(request=TaskEventSerializer, responses={201: TaskEventSerializer})
    @action(detail=True, methods=["post"], url_path="comments")
    def add_comment(self, request: Request, pk: str) -> Response:
        task = self.get_object()

        def create_comment() -> UUID:
            text = parse_body(TaskEventSerializer, request)["text"]
            self.report_change(task, ChangeAction.UPDATED)
            return services.add_comment(self.user, task, text).id

        comment_id, status_code = create_once(request, self.user, "task-comments", create_comment)
        return Response(
            TaskEventSerializer(get_object_or_404(task.events.all(), pk=comment_id)).data,
            status=status_code,
        )

    @extend_schema(request=NewTaskPhotosSerializer, responses=TaskSerializer)
    @action(detail=True, methods=["post"], url_path="photos")
    def add_photos(self, request: Request, pk: str) -> Response:
        task = self.lock_object()

        def store_photos() -> UUID:
            services.add_photos(task, parse_body(NewTaskPhotosSerializer, request)["photos"])
            self.report_change(task, ChangeAction.UPDATED)
            return task.id

        create_once(request, self.user, "task-photos", store_photos)
        return Response(self.serialize_record(task.id))

    @file_response_schema
    @action(detail=True, url_path="photos/(?P<photo>[0-9a-fA-F-]{36})", url_name="photo")
    def get_photo(self, request: Request, pk: str, photo: UUID) -> HttpResponse:
        photos = self.get_object().task_photos.select_related("file")
        return serve_file(request, get_object_or_404(photos, pk=photo).file)

    @extend_schema(responses={204: None})
    @get_photo.mapping.delete
    def delete_photo(self, request: Request, pk: str, photo: UUID) -> Response:
        task = self.lock_object()
        get_object_or_404(task.task_photos.all(), pk=photo).delete()
        self.report_change(task, ChangeAction.UPDATED)
        return Response(status=status.HTTP_204_NO_CONTENT)
