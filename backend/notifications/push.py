"""Push without a vendor: the websocket at once, and an e-mail if it stays unread."""

# The PushSender interface names a parameter `type`.
# ruff: noqa: A002

import json
from datetime import timedelta
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from core.live import Audience, send_after_commit
from core.rendering import CamelCaseRenderer
from notifications.models import Notification
from notifications.serializers import NotificationSerializer

EMAIL_DELAY = timedelta(minutes=10)


class PushSender(Protocol):
    def send(self, user_id: UUID, type: str, ref_id: UUID, language: str) -> None:
        """Deliver a push. Runs in a job, inside the user's company scope."""


class WebsocketPushSender:
    def send(self, user_id: UUID, type: str, ref_id: UUID, language: str) -> None:
        notifications = Notification.objects.filter(
            user_id=user_id, type=type, ref_id=ref_id, push_pending=True
        )
        for notification in notifications.select_related("company").order_by("created_at"):
            context = {"language": language, "time_zone": notification.company.zone_info}
            data = NotificationSerializer(notification, context=context).data
            # The channel layer carries only JSON values, and `data` holds a datetime.
            payload = json.loads(CamelCaseRenderer().render(data))
            send_after_commit(
                Audience.for_users([user_id]), {"type": "live.push", "notification": payload}
            )
        notifications.update(push_pending=False, email_due_at=timezone.now() + EMAIL_DELAY)


def get_push_sender() -> PushSender:
    sender: PushSender = import_string(settings.PUSH_SENDER)()
    return sender
