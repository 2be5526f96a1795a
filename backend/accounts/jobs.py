import logging
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused

from celery import shared_task
from django.utils import timezone
from django_scopes import scopes_disabled

from accounts.mail import MAIL_ERRORS, send_invitation
from accounts.models import PendingInvitation, RateLimitWindow
from core.tenancy import company_scope

logger = logging.getLogger(__name__)

INVITATION_RETRY_PERIOD = timedelta(days=3)
MESSAGE_REJECTIONS = (SMTPRecipientsRefused, SMTPDataError)
MIN_PERMANENT_SMTP_CODE = 500


@shared_task
def deliver_invitation(company_id: str, user_id: str) -> bool:
    """Send the user's pending invitation, once. Return False if the mail server is unreachable."""
    with company_scope(company_id):
        invitation = (
            PendingInvitation.objects.filter(user_id=user_id)
            .select_related("user__company")
            .select_for_update(of=["self"], skip_locked=True)
            .first()
        )
        if invitation is None:
            return True
        try:
            if invitation.user.can_sign_in:
                send_invitation(invitation.user)
        except MAIL_ERRORS as error:
            # SMTP errors quote the recipient's address, so only the type is logged.
            logger.warning("Could not invite user %s: %s", user_id, type(error).__name__)
            if not _should_retry(invitation, error):
                invitation.delete()
            return isinstance(error, MESSAGE_REJECTIONS)
        invitation.delete()
        return True


def _should_retry(invitation: PendingInvitation, error: OSError) -> bool:
    is_address_refused = isinstance(error, SMTPRecipientsRefused) and all(
        code >= MIN_PERMANENT_SMTP_CODE for code, _ in error.recipients.values()
    )
    has_expired = timezone.now() >= invitation.updated_at + INVITATION_RETRY_PERIOD
    return not (is_address_refused or has_expired)


@shared_task
def deliver_pending_invitations() -> None:
    """Send the invitations whose job was lost in a broker outage, or whose mail failed."""
    with scopes_disabled():
        invitations = PendingInvitation.objects.filter(company__subscription_active=True)
        invitees = list(invitations.order_by("created_at").values_list("company", "user"))
    for company_id, user_id in invitees:
        # An EMAIL_TIMEOUT for each invitation would block the worker that also sends the pushes.
        if not deliver_invitation(str(company_id), str(user_id)):
            return


@shared_task
def purge_rate_limit_windows() -> None:
    RateLimitWindow.objects.filter(expires_at__lt=timezone.now()).delete()
