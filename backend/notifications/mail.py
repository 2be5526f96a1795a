from uuid import UUID

from django.conf import settings
from django.utils import translation
from django.utils.translation import gettext, ngettext

from accounts.mail import send_user_mail
from accounts.models import User
from notifications.models import Notification
from notifications.rendering import NotificationText


def send_unread_email(user_id: UUID) -> None:
    """Send one e-mail with every pushed notification that the user has not read or been mailed."""
    user = User.objects.select_related("company").get(id=user_id)
    notifications = list(
        Notification.objects.filter(user=user, email_due_at__isnull=False)
        .select_for_update(skip_locked=True)
        .order_by("created_at")
    )
    if notifications and user.email and user.active and user.notifications_enabled:
        texts = [row.render_text(user.language, user.company.zone_info) for row in notifications]
        with translation.override(user.language):
            send_user_mail(user, _build_subject(texts), *_build_paragraphs(texts))
    Notification.objects.filter(id__in=[row.id for row in notifications]).update(email_due_at=None)


def _build_subject(texts: list[NotificationText]) -> str:
    count = len(texts)
    if count == 1:
        return texts[0].title
    subject = ngettext("%(count)d unread notification", "%(count)d unread notifications", count)
    return subject % {"count": count}


def _build_paragraphs(texts: list[NotificationText]) -> list[str]:
    return [
        *(f"{text.title}\n{text.body}" for text in texts),
        gettext("Open Walboord: %(url)s") % {"url": f"{settings.PUBLIC_URL}/notifications"},
        gettext("You can turn these e-mails off under Settings, Notifications."),
    ]
