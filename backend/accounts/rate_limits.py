from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from accounts.models import RateLimitWindow

WINDOW_LENGTH = timedelta(hours=1)


def enforce_rate_limit(limit_name: str, identity: str) -> None:
    """Count a request by `identity`; raise 429 above `HOURLY_RATE_LIMITS[limit_name]`."""
    now = timezone.now()
    key = salted_hmac(limit_name, identity, algorithm="sha256").hexdigest()
    with transaction.atomic():
        window, _ = RateLimitWindow.objects.select_for_update().get_or_create(
            key=key, defaults={"expires_at": now}
        )
        if window.expires_at <= now:
            window.request_count, window.expires_at = 0, now + WINDOW_LENGTH
        if window.request_count >= settings.HOURLY_RATE_LIMITS[limit_name]:
            raise Throttled(wait=(window.expires_at - now).total_seconds())
        window.request_count += 1
        window.save()
