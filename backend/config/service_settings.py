"""Turns the address of each backing service into Django settings."""

from typing import Any

import environ

DATABASE_TIMEOUT_SECONDS = 5
# redis-py closes an idle websocket unless this exceeds the layer's 5-second blocking read.
CHANNEL_SOCKET_TIMEOUT_SECONDS = 15
# All sockets of a process share one queue in Redis, which drops messages above its capacity.
CHANNEL_CAPACITY = 10_000


def build_databases(database_url: str, pool_size: int) -> dict[str, Any]:
    database = environ.Env.db_url_config(database_url)
    database["CONN_HEALTH_CHECKS"] = True
    database["OPTIONS"] = {
        "connect_timeout": DATABASE_TIMEOUT_SECONDS,
        "pool": {
            "min_size": 1,
            "max_size": pool_size,
            "timeout": DATABASE_TIMEOUT_SECONDS,
            # The default backs off for minutes, which would outlast the end of an outage.
            "reconnect_timeout": DATABASE_TIMEOUT_SECONDS,
        },
        **database.get("OPTIONS", {}),
    }
    return {"default": database}


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    host = {"address": redis_url, "socket_timeout": CHANNEL_SOCKET_TIMEOUT_SECONDS}
    config = {"hosts": [host], "capacity": CHANNEL_CAPACITY}
    return {"default": {"BACKEND": "channels_redis.core.RedisChannelLayer", "CONFIG": config}}


def build_email_settings(email_url: str) -> dict[str, Any]:
    return dict(environ.Env.email_url_config(email_url))
