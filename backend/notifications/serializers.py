from dataclasses import asdict
from typing import Any

from rest_framework import serializers

from notifications.messages import NotificationTarget, NotificationType
from notifications.models import Notification


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    """Needs the reader's `language` and `time_zone` in its context."""

    company_id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True)
    type = serializers.ChoiceField(NotificationType.choices, read_only=True)
    target = serializers.ChoiceField(NotificationTarget.choices, read_only=True)
    title = serializers.CharField(read_only=True)
    body = serializers.CharField(read_only=True)

    class Meta:
        model = Notification
        fields = [
            "id",
            "company_id",
            "user_id",
            "type",
            "ref_id",
            "target",
            "title",
            "body",
            "read",
            "created_at",
        ]
        read_only_fields = ["ref_id"]

    def to_representation(self, instance: Notification) -> dict[str, Any]:
        text = instance.render_text(self.context["language"], self.context["time_zone"])
        return {**super().to_representation(instance), **asdict(text)}


class ReadStateSerializer(serializers.Serializer[Any]):
    read = serializers.BooleanField()


class UnreadCountSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
