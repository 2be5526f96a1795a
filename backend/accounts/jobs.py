from celery import shared_task
from django.utils import timezone

from accounts.mail import MAIL_ERRORS, send_invitation
from accounts.models import RateLimitWindow, User
from core.tenancy import company_scope


@shared_task(autoretry_for=MAIL_ERRORS, retry_backoff=30, retry_backoff_max=1800, max_retries=8)
def deliver_invitation(company_id: str, user_id: str) -> None:
    with company_scope(company_id):
        invitees = User.objects.filter(pk=user_id, active=True, email__isnull=False)
        user = invitees.select_related("company").first()
    if user:
        send_invitation(user)


@shared_task
def purge_rate_limit_windows() -> None:
    RateLimitWindow.objects.filter(expires_at__lt=timezone.now()).delete()
