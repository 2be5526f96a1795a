"""Tells open websockets, after commit, that a record changed or that access has ended."""

import asyncio
import logging
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import TYPE_CHECKING, Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis import RedisError

if TYPE_CHECKING:
    from core.models import CompanyOwnedModel

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 3


@dataclass(frozen=True)
class Audience:
    """A set of channel-layer groups. Combine two with `|`."""

    groups: frozenset[str]

    def __or__(self, other: "Audience") -> "Audience":
        return Audience(self.groups | other.groups)

    @classmethod
    def for_company(cls, company_id: UUID) -> "Audience":
        return cls(frozenset({f"company.{company_id}"}))

    @classmethod
    def for_office(cls, company_id: UUID) -> "Audience":
        return cls(frozenset({f"office.{company_id}"}))

    @classmethod
    def for_users(cls, user_ids: Iterable[UUID | None]) -> "Audience":
        return cls(frozenset(f"user.{user_id}" for user_id in user_ids if user_id))

    @classmethod
    def for_office_and_users(cls, company_id: UUID, user_ids: Iterable[UUID | None]) -> "Audience":
        return cls.for_office(company_id) | cls.for_users(user_ids)

    @classmethod
    def for_token(cls, token_id: UUID) -> "Audience":
        return cls(frozenset({f"token.{token_id}"}))


def publish_event(resource: str, record_id: UUID | None, audience: Audience) -> None:
    """Send `{resource, id}`. A `record_id` of None stands for several records."""
    event_id = str(record_id) if record_id else None
    send_after_commit(audience, {"type": "live.event", "resource": resource, "id": event_id})


def publish_changes(
    resource: str, records: Sequence["CompanyOwnedModel"], user_ids: Iterable[UUID]
) -> None:
    """Send one event about `records`, which must not be empty, to the office and `user_ids`."""
    audience = Audience.for_office_and_users(records[0].company_id, user_ids)
    publish_event(resource, records[0].id if len(records) == 1 else None, audience)


def close_sockets(audience: Audience) -> None:
    send_after_commit(audience, {"type": "live.close"})


def send_after_commit(audience: Audience, message: dict[str, Any]) -> None:
    """Send `message` once the transaction commits. A failure is logged and never raised."""

    def send_message() -> None:
        try:
            async_to_sync(_send_to_groups)(audience.groups, message)
        except (RedisError, OSError) as error:
            logger.warning("Dropped a %s message: %s", message["type"], type(error).__name__)

    transaction.on_commit(send_message, robust=True)


async def _send_to_groups(groups: frozenset[str], message: dict[str, Any]) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None, "CHANNEL_LAYERS has no default layer."
    for group in groups:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await channel_layer.group_send(group, message)
