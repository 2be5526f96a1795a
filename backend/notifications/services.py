import json
from collections.abc import Iterable, Mapping
from datetime import UTC
from uuid import UUID

from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.db.models import QuerySet

from accounts.models import User
from core.job_queue import enqueue_after_commit
from core.live import Audience, publish_event
from notifications.jobs import send_pushes
from notifications.messages import TEMPLATES, Message
from notifications.models import Notification
from notifications.rendering import render_message

RESOURCE = "notifications"


def notify(
    user_ids: Iterable[UUID],
    message: Message,
    ref_id: UUID,
    params: Mapping[str, object],
    once_key: str | None = None,
) -> None:
    """Add `message` to the list of each active user, and push it after commit.

    `params` fills the placeholders of the message's template. A user who already has a
    notification with `once_key` gets no second one, also under concurrent calls.
    """
    stored_params = json.loads(json.dumps(params, cls=DjangoJSONEncoder))
    # A missing or malformed parameter must raise here, not later in the recipient's list.
    render_message(message, stored_params, settings.LANGUAGE_CODE, UTC)

    recipients = User.objects.filter(id__in=user_ids, active=True).order_by("id")
    notifications = [
        Notification(
            company_id=company_id,
            user_id=user_id,
            type=TEMPLATES[message].type,
            message=message,
            params=stored_params,
            ref_id=ref_id,
            once_key=once_key or "",
            push_pending=notifications_enabled,
        )
        for user_id, company_id, notifications_enabled in recipients.values_list(
            "id", "company_id", "notifications_enabled"
        )
    ]
    Notification.objects.bulk_create(notifications, ignore_conflicts=True)
    if once_key:
        notifications = list(Notification.objects.filter(id__in=[row.id for row in notifications]))
    if not notifications:
        return

    publish_event(RESOURCE, None, Audience.for_users(row.user_id for row in notifications))
    if any(row.push_pending for row in notifications):
        enqueue_after_commit(send_pushes, str(notifications[0].company_id))


def set_read_state(user: User, notifications: QuerySet[Notification], is_read: bool) -> None:
    """Mark `notifications` of `user` as read or unread, which cancels their push and e-mail."""
    changed = notifications.filter(read=not is_read)
    if changed.update(read=is_read, push_pending=False, email_due_at=None):
        publish_event(RESOURCE, None, Audience.for_users([user.id]))
