import os
from typing import Any, cast

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

http_application = get_asgi_application()

# The consumer imports models, which get_asgi_application() must load first.
from notifications.consumers import LiveConsumer  # noqa: E402

# The stubs of path() know only HTTP views.
websocket_routes: list[Any] = [path("api/live", cast(Any, LiveConsumer.as_asgi()))]

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_routes)}
)
