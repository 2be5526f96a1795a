import asyncio

from core.request_queue import limit_concurrency


async def test_requests_above_the_limit_wait_in_order():
    events = []

    async def application(scope, receive, send):
        events.append(f"start {scope}")
        await asyncio.sleep(0)
        events.append(f"end {scope}")

    limited_application = limit_concurrency(application, max_active_requests=2)
    await asyncio.gather(*(limited_application(name, None, None) for name in "abc"))

    assert events == ["start a", "start b", "end a", "end b", "start c", "end c"]
