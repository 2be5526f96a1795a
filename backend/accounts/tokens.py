"""Issues and resolves the per-device session tokens."""

import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone
from django_scopes import scopes_disabled

from accounts.models import DeviceToken, User

LAST_USED_RESOLUTION = timedelta(hours=1)


def issue_token(user: User, device_name: str = "") -> str:
    """Store a new token for `user` and return its key, which cannot be read again."""
    key = secrets.token_urlsafe(32)
    DeviceToken.objects.create(
        company_id=user.company_id, user=user, key_hash=_hash_key(key), device_name=device_name
    )
    return key


def find_valid_token(key: str) -> DeviceToken | None:
    """Return the token with its user and company, unless their access has ended."""
    with scopes_disabled():
        tokens = DeviceToken.objects.select_related("user__company")
        try:
            token = tokens.get(key_hash=_hash_key(key))
        except DeviceToken.DoesNotExist:
            return None
        if not (token.user.active and token.user.company.subscription_active):
            return None
        now = timezone.now()
        if now - token.last_used_at > LAST_USED_RESOLUTION:
            tokens.filter(pk=token.pk).update(last_used_at=now)
    return token


def _hash_key(key: str) -> str:
    return hashlib.sha256(key.encode(errors="replace")).hexdigest()
