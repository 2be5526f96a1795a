"""Changes to people and their access. Each function runs inside the company's scope."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.utils import timezone

from accounts.jobs import deliver_invitation
from accounts.models import Company, DeviceToken, PendingInvitation, User
from core.errors import ConflictError
from core.job_queue import enqueue_after_commit
from core.live import Audience, close_sockets
from core.roles import Role


def list_office_user_ids() -> list[UUID]:
    return list(User.objects.filter(role=Role.OFFICE, active=True).values_list("id", flat=True))


def invite_user(user: User) -> None:
    if user.can_sign_in:
        PendingInvitation.objects.update_or_create(user=user)
        enqueue_after_commit(deliver_invitation, str(user.company_id), str(user.id))


def update_user(user: User, values: Mapping[str, Any], *, sends_invitation: bool = True) -> None:
    """Save `values`, and end or offer access as the new address, role and state require."""
    was_administrator = _can_administer(user)
    previous_email, previous_role, was_active = user.email, user.role, user.active
    user.set_values(values)

    if was_administrator and not _can_administer(user):
        _require_other_administrator(user)
    if user.active != was_active:
        user.deactivated_at = None if user.active else timezone.now()
    user.save()

    if not user.active or user.email != previous_email:
        sign_out_everywhere(user)
    elif user.role != previous_role:
        # A socket joins the office's group when it connects, so it has to reconnect.
        close_sockets(Audience.for_users([user.id]))
    if sends_invitation and (user.email != previous_email or not was_active):
        invite_user(user)


def sign_out_device(token: DeviceToken) -> None:
    close_sockets(Audience.for_token(token.id))
    token.delete()


def remove_push_token(user: User, push_token: str) -> None:
    user.push_tokens = [token for token in user.push_tokens if token != push_token]
    user.save(update_fields=["push_tokens"])


def sign_out_everywhere(user: User) -> None:
    user.device_tokens.all().delete()
    user.sign_in_codes.all().delete()
    # A lost phone also holds the secret URL of the calendar feed.
    if hasattr(user, "calendar_feed"):
        user.calendar_feed.delete()
    user.push_tokens = []
    user.save(update_fields=["push_tokens"])
    close_sockets(Audience.for_users([user.id]))


def _can_administer(user: User) -> bool:
    return user.is_office and user.can_sign_in


def _require_other_administrator(user: User) -> None:
    # The lock keeps two office users from demoting each other at the same time.
    Company.objects.select_for_update(no_key=True).get()
    administrators = User.objects.filter(active=True, role=Role.OFFICE, email__isnull=False)
    if not administrators.exclude(pk=user.pk).exists():
        raise ConflictError("last_office_user", "One office user must be able to sign in.")
