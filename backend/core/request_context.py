import asyncio
from contextvars import Context
from typing import Any

from core.request_queue import AsgiApplication


def isolate_context(application: AsgiApplication) -> AsgiApplication:
    """Start every request without context variables.

    A client can send its next request before a download's final message. daphne then starts it in
    the download's context, which names the download's thread. That thread ends first, so the
    request would finish on another thread and never return its connection to the database pool.
    """

    async def handle_request(scope: Any, receive: Any, send: Any) -> None:
        async def run_application() -> None:
            await application(scope, receive, send)

        await asyncio.create_task(run_application(), context=Context())

    return handle_request
