"""The websocket that carries live events and pushes. docs/expenses.md describes its protocol."""

import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from django.db import DatabaseError
from redis import RedisError

from accounts.models import DeviceToken
from accounts.tokens import find_valid_token
from core.live import Audience

TOKEN_TIMEOUT_SECONDS = 10
ACCESS_CHECK_INTERVAL_SECONDS = 60

CLOSE_BAD_MESSAGE = 4400
CLOSE_UNAUTHORIZED = 4401
CLOSE_TOKEN_TIMEOUT = 4408
CLOSE_RECONNECT = 4503


class LiveConsumer(AsyncJsonWebsocketConsumer):
    token_key: str | None = None
    access_monitor: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.access_monitor = asyncio.create_task(self._monitor_access())

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        try:
            await super().__call__(*args, **kwargs)
        except (RedisError, OSError, DatabaseError):
            await self.close(CLOSE_RECONNECT)
        finally:
            if self.access_monitor:
                self.access_monitor.cancel()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        try:
            content = json.loads(text_data or "")
        except (ValueError, RecursionError):
            content = None
        match content:
            case {"token": str(token_key)} if self.token_key is None:
                self.token_key = token_key
                if await self._check_access():
                    await self.send_json({"kind": "ready"})
            case {"kind": "ping"}:
                await self.send_json({"kind": "pong"})
            case _:
                await self.close(CLOSE_BAD_MESSAGE)

    async def live_event(self, message: dict[str, Any]) -> None:
        await self.send_json(
            {"kind": "change", "resource": message["resource"], "id": message["id"]}
        )

    async def live_push(self, message: dict[str, Any]) -> None:
        await self.send_json({"kind": "push", "notification": message["notification"]})

    async def live_close(self, message: dict[str, Any]) -> None:
        if await self._check_access():
            await self.close(CLOSE_RECONNECT)

    async def _monitor_access(self) -> None:
        """Close a socket that sends no token, or whose close message was lost."""
        await asyncio.sleep(TOKEN_TIMEOUT_SECONDS)
        if self.token_key is None:
            await self.close(CLOSE_TOKEN_TIMEOUT)
            return
        try:
            while await self._check_access():
                await asyncio.sleep(ACCESS_CHECK_INTERVAL_SECONDS)
        except (RedisError, OSError, DatabaseError):
            await self.close(CLOSE_RECONNECT)

    async def _check_access(self) -> bool:
        """Join the token's groups, which also renews their expiry, or close the socket."""
        token = await database_sync_to_async(find_valid_token)(self.token_key or "")
        if token is None:
            await self.close(CLOSE_UNAUTHORIZED)
            return False
        groups = _get_audience(token).groups
        if self.groups and groups != set(self.groups):
            await self.close(CLOSE_RECONNECT)
            return False
        # The base class leaves `self.groups` on disconnect.
        self.groups = list(groups)
        for group in groups:
            await self.channel_layer.group_add(group, self.channel_name)
        return True


def _get_audience(token: DeviceToken) -> Audience:
    audience = (
        Audience.for_company(token.company_id)
        | Audience.for_users([token.user_id])
        | Audience.for_token(token.id)
    )
    return audience | Audience.for_office(token.company_id) if token.user.is_office else audience
