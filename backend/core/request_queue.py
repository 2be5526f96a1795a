import asyncio
from collections.abc import Awaitable, Callable
from typing import Any

AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]


def limit_concurrency(application: AsgiApplication, max_active_requests: int) -> AsgiApplication:
    """Let further requests wait in order of arrival.

    Django starts a thread for every request. Without a limit, a burst starves the event loop of
    the interpreter lock, which delays live events, and times out on the database pool. daphne has
    the whole body before it calls the application, so a slow upload occupies no slot.
    """
    slots = asyncio.Semaphore(max_active_requests)

    async def handle_request(scope: Any, receive: Any, send: Any) -> None:
        async with slots:
            await application(scope, receive, send)

    return handle_request
