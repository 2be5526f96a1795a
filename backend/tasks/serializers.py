from typing import Any
from uuid import UUID

from rest_framework import serializers

from accounts.models import User
from core.fields import EntryTimeField, RelatedIdField
from core.serializers import RECORD_FIELDS, ClientIdSerializer, RecordSerializer
from files.serializers import UploadField
from fleet.models import Vessel
from tasks.models import Task, TaskEvent
from tasks.services import validate_photo_count


def build_photo_urls(task_id: UUID, photo_ids: list[UUID]) -> list[str]:
    return [f"/api/tasks/{task_id}/photos/{photo_id}" for photo_id in photo_ids]


class PhotoUploadsField(serializers.ListField):
    child = UploadField()

    def run_child_validation(self, data: Any) -> Any:
        # Counting first spares decoding the images of a request that is refused anyway.
        validate_photo_count(len(data))
        return super().run_child_validation(data)


class TaskSerializer(RecordSerializer[Task]):
    """Reads the annotations of `TaskViewSet.get_queryset`."""

    vessel_id = RelatedIdField[Vessel](source="vessel", queryset=Vessel.objects)
    vessel_name = serializers.CharField(read_only=True)
    assignee_id = RelatedIdField[User](
        source="assignee", queryset=User.objects, allow_null=True, required=False
    )
    assignee_name = serializers.CharField(read_only=True, allow_null=True)
    created_by = serializers.UUIDField(source="created_by_id", read_only=True)
    created_by_name = serializers.CharField(read_only=True)
    is_overdue = serializers.BooleanField(read_only=True)
    photos = serializers.SerializerMethodField(help_text="The path of each photo.")

    class Meta:
        model = Task
        fields = [
            *RECORD_FIELDS,
            "vessel_id",
            "vessel_name",
            "title",
            "description",
            "photos",
            "deadline",
            "assignee_id",
            "assignee_name",
            "status",
            "is_overdue",
            "created_by",
            "created_by_name",
            "reported_at",
        ]
        read_only_fields = ["reported_at"]

    def get_photos(self, task: Any) -> list[str]:
        return build_photo_urls(task.id, task.photo_ids)

    def validate_vessel_id(self, vessel: Vessel) -> Vessel:
        if vessel.archived:
            raise serializers.ValidationError("The vessel is archived.", "vessel_archived")
        return vessel

    def validate_assignee_id(self, assignee: User | None) -> User | None:
        is_unchanged = self.instance and self.instance.assignee == assignee
        if assignee and not assignee.active and not is_unchanged:
            raise serializers.ValidationError("The assignee is deactivated.", "user_inactive")
        return assignee


class NewTaskSerializer(TaskSerializer):
    photos = PhotoUploadsField(required=False)  # type: ignore[assignment]
    reported_at = EntryTimeField(required=False)


class NewTaskPhotosSerializer(ClientIdSerializer):
    photos = PhotoUploadsField(allow_empty=False)


class TaskEventSerializer(RecordSerializer[TaskEvent]):
    user_name = serializers.CharField(source="user.name", read_only=True)

    class Meta:
        model = TaskEvent
        fields = ["id", "client_id", "created_at", "user_name", "text", "status"]
        read_only_fields = ["status"]
        extra_kwargs = {"text": {"required": True, "allow_blank": False}}


class TaskHistorySerializer(serializers.Serializer[Any]):
    events = TaskEventSerializer(many=True)
