import gc
import os
from typing import Any, cast

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.urls import path

from core.request_context import isolate_context
from core.request_queue import limit_concurrency

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# A large read allocates tens of thousands of acyclic rows. At the default threshold of 700, the
# garbage collections that they trigger took a third of its time.
gc.set_threshold(20_000)

http_application = limit_concurrency(
    isolate_context(get_asgi_application()), settings.MAX_ACTIVE_REQUESTS
)

# The consumer imports models, which get_asgi_application() must load first.
from notifications.consumers import LiveConsumer  # noqa: E402

# The stubs of path() know only HTTP views.
websocket_routes: list[Any] = [path("api/live", cast(Any, LiveConsumer.as_asgi()))]

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_routes)}
)
