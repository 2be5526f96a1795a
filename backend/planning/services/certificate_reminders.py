from datetime import timedelta

from django.db.models import Exists, OuterRef

from accounts.models import Company
from accounts.services import list_office_user_ids
from notifications.messages import Message
from notifications.services import Notice, send_notices
from planning.models import Certificate

REMINDER_DAYS = (7, 30, 90)


def send_certificate_reminders(company: Company) -> None:
    """Tell the holder and the office once as each of `REMINDER_DAYS` is reached."""
    today = company.get_today()
    renewals = Certificate.objects.filter(
        user_id=OuterRef("user_id"),
        kind=OuterRef("kind"),
        name=OuterRef("name"),
        expires_on__gt=OuterRef("expires_on"),
    )
    certificates = Certificate.objects.filter(
        ~Exists(renewals),
        expires_on__range=(today, today + timedelta(days=max(REMINDER_DAYS))),
        user__active=True,
    )
    office_ids = set(list_office_user_ids())
    notices = []
    for certificate in certificates.select_related("user"):
        remaining_days = (certificate.expires_on - today).days
        threshold = min(days for days in REMINDER_DAYS if days >= remaining_days)
        once_key = f"certificate:{certificate.id}:{certificate.expires_on}:{threshold}"
        params = {
            "certificate": certificate.name or certificate.kind,
            "day": certificate.expires_on,
        }
        holder = certificate.user
        notices += [
            Notice([holder.id], Message.CERTIFICATE_EXPIRING, certificate.id, params, once_key),
            Notice(
                office_ids - {holder.id},
                Message.CREW_CERTIFICATE_EXPIRING,
                holder.id,
                {"person": holder.name, **params},
                once_key,
            ),
        ]
    send_notices(notices)
