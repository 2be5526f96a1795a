import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone
from django_scopes import scopes_disabled

from core.tenancy import company_scope
from notifications.mail import send_unread_email
from notifications.models import Notification
from notifications.push import get_push_sender

logger = logging.getLogger(__name__)

RETRY_PERIOD = timedelta(days=1)


@shared_task
def send_pushes(company_id: str) -> None:
    """Hand each pending notification of the company to the PushSender, once."""
    sender = get_push_sender()
    with company_scope(company_id):
        pending_notifications = list(
            Notification.objects.filter(push_pending=True)
            .select_related("user")
            .select_for_update(of=["self"], skip_locked=True)
            .order_by("created_at")
        )
        for notification in pending_notifications:
            user = notification.user
            try:
                with transaction.atomic():
                    sender.send(user.id, notification.type, notification.ref_id, user.language)
            except Exception:
                # A sender may raise anything, and must not stop the other pushes.
                logger.exception("Could not push notification %s.", notification.id)
        sent_ids = [notification.id for notification in pending_notifications]
        Notification.objects.filter(id__in=sent_ids).update(push_pending=False)


@shared_task
def send_overdue_notifications() -> None:
    """Send the e-mails that are due, and the pushes whose job was lost in a broker outage."""
    now = timezone.now()
    with scopes_disabled():
        notifications = Notification.objects.filter(company__subscription_active=True)
        company_ids = set(notifications.filter(push_pending=True).values_list("company", flat=True))
        recipients = set(
            notifications.filter(email_due_at__range=(now - RETRY_PERIOD, now)).values_list(
                "company", "user"
            )
        )
    for company_id in company_ids:
        send_pushes(str(company_id))
    for company_id, user_id in recipients:
        try:
            with company_scope(company_id):
                send_unread_email(user_id)
        except OSError as error:
            # SMTP errors quote the recipient's address, so only the type is logged.
            logger.warning("Could not e-mail user %s: %s", user_id, type(error).__name__)
