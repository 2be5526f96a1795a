import json
from collections.abc import Collection, Mapping, Sequence
from datetime import UTC
from typing import NamedTuple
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
BATCH_SIZE = 1000


class Notice(NamedTuple):
    """A message for several users. `params` fills the placeholders of its template.

    A user who already has a notification with `once_key` gets no second one, also under concurrent
    calls.
    """

    user_ids: Collection[UUID]
    message: Message
    ref_id: UUID
    params: Mapping[str, object]
    once_key: str = ""


def notify_users(
    user_ids: Collection[UUID],
    message: Message,
    ref_id: UUID,
    params: Mapping[str, object],
    once_key: str | None = None,
) -> None:
    send_notices([Notice(user_ids, message, ref_id, params, once_key or "")])


def send_notices(notices: Sequence[Notice]) -> None:
    """Add each notice to the list of its active users, and push them after commit in one job."""
    users = User.objects.filter(
        id__in={user_id for notice in notices for user_id in notice.user_ids}, active=True
    )
    recipients = users.only("company_id", "notifications_enabled").in_bulk()
    notifications = [row for notice in notices for row in _build_notifications(notice, recipients)]
    Notification.objects.bulk_create(notifications, BATCH_SIZE, ignore_conflicts=True)
    if any(notice.once_key for notice in notices):
        notifications = list(Notification.objects.filter(id__in=[row.id for row in notifications]))
    if not notifications:
        return
    publish_event(RESOURCE, None, Audience.for_users(row.user_id for row in notifications))
    if any(row.push_pending for row in notifications):
        enqueue_after_commit(send_pushes, str(notifications[0].company_id))


def _build_notifications(notice: Notice, recipients: Mapping[UUID, User]) -> list[Notification]:
    stored_params = json.loads(json.dumps(notice.params, cls=DjangoJSONEncoder))
    # A missing or malformed parameter must raise here, not later in the recipient's list.
    render_message(notice.message, stored_params, settings.LANGUAGE_CODE, UTC)
    return [
        Notification(
            company_id=recipients[user_id].company_id,
            user_id=user_id,
            type=TEMPLATES[notice.message].type,
            message=notice.message,
            params=stored_params,
            ref_id=notice.ref_id,
            once_key=notice.once_key,
            push_pending=recipients[user_id].notifications_enabled,
        )
        # A fixed order keeps concurrent inserts of one `once_key` from deadlocking.
        for user_id in sorted({user_id for user_id in notice.user_ids if user_id in recipients})
    ]


def set_read_state(user: User, notifications: QuerySet[Notification], is_read: bool) -> None:
    """Mark `notifications` of `user` as read or unread, which cancels their push and e-mail."""
    changed = notifications.filter(read=not is_read)
    if changed.update(read=is_read, push_pending=False, email_due_at=None):
        publish_event(RESOURCE, None, Audience.for_users([user.id]))
