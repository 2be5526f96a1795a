from collections.abc import Mapping
from typing import Any

from rest_framework import serializers

from notifications.messages import TEMPLATES, Message, NotificationTarget, NotificationType
from notifications.models import Notification
from notifications.rendering import render_message


def describe_message(
    name: str, params: Mapping[str, Any], context: Mapping[str, Any]
) -> dict[str, Any]:
    """Return the fields that follow from the message. `context` is NotificationSerializer's."""
    message = Message(name)
    text = render_message(message, params, context["language"], context["time_zone"])
    return {"target": TEMPLATES[message].target, "title": text.title, "body": text.body}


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
        message_fields = describe_message(instance.message, instance.params, self.context)
        return super().to_representation(instance) | message_fields


class ReadStateSerializer(serializers.Serializer[Any]):
    read = serializers.BooleanField()


class UnreadCountSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
